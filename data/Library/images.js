import changedSource from '../../assets/differences';
import drawingSource from '../../assets/drawings';
import pictureSource from '../../assets/pictures';
import thumbnail from '../../assets/thumbnails';

/** `changedSource` gives a picture's twin in Spot the Difference. */
export {changedSource, drawingSource, pictureSource};

/** Cards are small already, so they have no thumbnails. */
export const thumbnailSource = imageKey =>
  thumbnail(imageKey) ?? pictureSource(imageKey);
