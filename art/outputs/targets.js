// Gives every region room for a fingertip. A slim one reaches a little beyond its outline for taps.
import {area, grow, minus, split, within} from '../engine/cut.js';
import {bounds} from '../engine/shapes.js';
import {overlaps} from '../engine/visible.js';

/** 26 px when the 800-unit page is shown 350 px wide. */
export const FINGERTIP = (26 * 800) / 350;

const REACHES = [0, 5, 10, 16, 23];

/** Keeps a point every few units, which is exact enough for a finger and far quicker to offset. */
const roughly = shape =>
  shape
    .map(ring =>
      ring.reduce(
        (kept, [x, y]) => (Math.hypot(x - kept.at(-1)[0], y - kept.at(-1)[1]) < 4 ? kept : [...kept, [x, y]]),
        [ring[0]],
      ),
    )
    .filter(ring => ring.length > 2);

export const holdsCircle = (shape, width) =>
  area(shape) > (Math.PI * width ** 2) / 4 && grow(roughly(shape), -width / 2).length > 0;

/** A point deep inside a shape. */
function heartOf(shape) {
  let [core] = split(shape).sort((a, b) => area(b) - area(a));
  for (const step of [32, 16, 8, 4, 2, 1]) {
    const smaller = grow(core, -step);
    if (smaller.length) core = smaller;
  }
  return core[0][0].map(Math.round);
}

function targetOf(shape, taken) {
  const outline = roughly(shape);
  const inside = grow(outline, -4);
  for (const reach of REACHES) {
    const target = reach ? grow(outline, reach) : outline;
    const box = bounds(target);
    const free = minus(target, ...taken.filter(other => overlaps(box, other.box)).map(other => other.target));
    const centres = within(grow(free, -FINGERTIP / 2), inside);
    if (area(centres) > 2) return {reach, target, box, centres};
  }
  return null;
}

/**
 * Takes regions from front to back, and gives each its `reach` and the point `at` which a fingertip fits.
 * One that is crowded out by those in front gets neither.
 */
export function withTargets(regions) {
  const taken = [];
  return regions.map(region => {
    const found = targetOf(region.shape, taken);
    if (!found) return region;
    taken.push(found);
    return {...region, reach: found.reach, at: heartOf(found.centres)};
  });
}
