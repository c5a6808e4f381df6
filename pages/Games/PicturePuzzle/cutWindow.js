import {PICTURE_RATIO} from '../../../components/pictures/Picture';

/** A window of at most `mostWidth`, cut `side` by `side`. Cells are whole pixels, so set pieces join without a seam. */
export function cutWindow(imageKey, side, mostWidth) {
  const width = Math.floor(mostWidth / side);
  const height = Math.floor(width * PICTURE_RATIO);
  const placeOf = cell => ({row: Math.floor(cell / side), column: cell % side});
  return {
    imageKey,
    whole: {width: width * side, height: height * side},
    placeOf,
    boxOf(cell) {
      const {row, column} = placeOf(cell);
      return {left: column * width, top: row * height, width, height};
    },
  };
}
