import {pictureSource, thumbnailSource} from '../../data/Library/images';
import Bitmap from './Bitmap';

export const PICTURE_RATIO = 5 / 4;

/** A stained-glass window. Lists and grids ask for its `thumbnail`. */
export default function Picture({imageKey, width, thumbnail, style}) {
  const source = thumbnail
    ? thumbnailSource(imageKey)
    : pictureSource(imageKey);
  return (
    <Bitmap
      height={width * PICTURE_RATIO}
      source={source}
      style={style}
      width={width}
    />
  );
}
