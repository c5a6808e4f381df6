import pictureSource from '../../assets/pictures';

export {default as drawingSource} from '../../assets/drawings';
export {pictureSource};

/** A picture's twin in Spot the Difference. */
export const changedSource = imageKey =>
  require('../../assets/differences').default(imageKey);
/** Cards are small already, so they have no thumbnails. */
export const thumbnailSource = imageKey =>
  require('../../assets/thumbnails').default(imageKey) ??
  pictureSource(imageKey);
