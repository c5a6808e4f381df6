import drawings from '../../assets/drawings';
import pictures from '../../assets/pictures';
import thumbnails from '../../assets/thumbnails';

export const drawingSource = name => drawings[name]?.();
export const pictureSource = imageKey => pictures[imageKey]?.();
export const thumbnailSource = imageKey => thumbnails[imageKey]?.();
