// A square of letters. Its cells are numbered row by row, and a run is a straight line of them.
import {range, wrap} from '../lists';

/** Steps `[across, down]`, clockwise from the way we read. */
export const DIRECTIONS = [
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
  [-1, 0],
  [-1, -1],
  [0, -1],
  [1, -1],
];

export const pointOf = (cell, side) => ({
  x: cell % side,
  y: Math.floor(cell / side),
});

/** The cell so many steps away, if the grid reaches that far. */
export function stepFrom(cell, direction, steps, side) {
  const x = (cell % side) + direction[0] * steps;
  const y = Math.floor(cell / side) + direction[1] * steps;
  return x >= 0 && y >= 0 && x < side && y < side ? y * side + x : undefined;
}

/** A run of `length` cells, cut short where it meets the edge. */
export const runFrom = (start, direction, length, side) =>
  range(length)
    .map(steps => stepFrom(start, direction, steps, side))
    .filter(cell => cell !== undefined);

/** The cell nearest to a point, which is measured in cells from the grid's corner. */
export function cellAt(point, side) {
  const [x, y] = [point.x, point.y].map(at =>
    Math.min(side - 1, Math.max(0, Math.floor(at))),
  );
  return y * side + x;
}

/** The straight run nearest to a stroke between two such points. */
export function runAlong(from, to, side) {
  const start = cellAt(from, side);
  const {x, y} = pointOf(start, side);
  const [across, down] = [to.x - x - 0.5, to.y - y - 0.5];
  const eighth = Math.round(Math.atan2(down, across) / (Math.PI / 4));
  const direction = DIRECTIONS[wrap(eighth, DIRECTIONS.length)];
  const [stepX, stepY] = direction;
  const steps = (across * stepX + down * stepY) / (stepX ** 2 + stepY ** 2);
  return runFrom(start, direction, Math.round(steps) + 1, side);
}

/** Each letter leads to those that can follow it, and a word's last letter `isEnd`. */
function treeOf(words) {
  const root = {};
  for (const word of words) {
    const last = [...word].reduce(
      (node, letter) => (node[letter] ??= {}),
      root,
    );
    last.isEnd = true;
  }
  return root;
}

/** Makes a search that lists every run of a grid, in any direction, spelling one of `words`. */
export function searchFor(words) {
  const tree = treeOf(words);
  return (letters, side) => {
    const runs = [];
    function follow(start, direction) {
      let node = tree[letters[start]];
      for (let length = 1; node; length++) {
        if (node.isEnd) {
          runs.push(runFrom(start, direction, length, side));
        }
        const next = stepFrom(start, direction, length, side);
        node = next !== undefined && node[letters[next]];
      }
    }
    letters.forEach((first, start) => {
      if (tree[first]) {
        DIRECTIONS.forEach(direction => follow(start, direction));
      }
    });
    return runs;
  };
}
