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
    cellAt: ({x, y}) => Math.floor(y / height) * side + Math.floor(x / width),
    boxOf(cell, inset = 0) {
      const {row, column} = placeOf(cell);
      return {
        left: column * width + inset,
        top: row * height + inset,
        width: width - 2 * inset,
        height: height - 2 * inset,
      };
    },
  };
}
