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

/** The straight run nearest to a stroke, whose points are measured in cells from the grid's corner. */
export function runAlong(from, to, side) {
  const [x, y] = [from.x, from.y].map(at =>
    Math.min(side - 1, Math.max(0, Math.floor(at))),
  );
  const [across, down] = [to.x - x - 0.5, to.y - y - 0.5];
  const eighth = Math.round(Math.atan2(down, across) / (Math.PI / 4));
  const direction = DIRECTIONS[wrap(eighth, DIRECTIONS.length)];
  const [stepX, stepY] = direction;
  const steps = (across * stepX + down * stepY) / (stepX ** 2 + stepY ** 2);
  return runFrom(y * side + x, direction, Math.round(steps) + 1, side);
}

/** Makes a search that lists every run of a grid, in any direction, spelling one of `words`. */
export function searchFor(words) {
  const whole = new Set(words);
  const openings = new Set(
    words.flatMap(word =>
      range(word.length).map(end => word.slice(0, end + 1)),
    ),
  );
  return (letters, side) => {
    const runs = [];
    letters.forEach((first, start) =>
      DIRECTIONS.forEach(direction => {
        let text = first;
        while (openings.has(text)) {
          if (whole.has(text)) {
            runs.push(runFrom(start, direction, text.length, side));
          }
          const next = stepFrom(start, direction, text.length, side);
          text = next === undefined ? '' : text + letters[next];
        }
      }),
    );
    return runs;
  };
}
