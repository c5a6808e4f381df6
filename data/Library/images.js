import differences from '../../assets/differences';
import drawings from '../../assets/drawings';
import pictures from '../../assets/pictures';
import thumbnails from '../../assets/thumbnails';

export const drawingSource = name => drawings[name]?.();
export const pictureSource = imageKey => pictures[imageKey]?.();
/** A picture's twin in Spot the Difference. */
export const changedSource = imageKey => differences[imageKey]?.();
/** Cards are small already, so they have no thumbnails. */
export const thumbnailSource = imageKey =>
  (thumbnails[imageKey] ?? pictures[imageKey])?.();
