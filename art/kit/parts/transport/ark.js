// Noah's ark on dry land, open for boarding.
import {grow, rod} from '../../../engine/cut.js';
import {range} from '../../../engine/shapes.js';
import {BRIGHT, points} from '../../shared/ornaments.js';
import {archway, openings, spaced} from '../../shared/scenery.js';
import {cabin, hull} from './boats.js';

/** The origin is the middle of the deck, and the door's sill is at 90,176. */
export function openArk(pen, {glass = 'brown', roof = 'ruby'}) {
  cabin(
    pen.bent(([x, y]) => [x * 1.45, y * 0.9]),
    {glass: roof},
  );
  openings(pen, spaced(3, 116), -36, 46, 68, {glass: 'light'});
  hull(pen, {glass, portholes: 0});
  const door = archway(90, 176, 104, 138);
  pen.glass(grow(door, 11), roof, BRIGHT);
  pen.glass(door, 'light', BRIGHT);
}

/** The origin is the middle of its top end; it widens as it runs down to the left. */
export function gangplank(pen, {glass = 'tan', run = 560, drop = 270}) {
  const far = t => [-56 - run * t, drop * 0.55 * t];
  const near = t => [56 - run * t, drop * 1.45 * t];
  const planks = range(11).map(i => {
    const [[x, y], [u, v]] = [far, near].map(edge => edge((i + 1) / 12));
    return points(`${x - 3},${y - 3} ${u + 3},${v + 3}`);
  });
  pen.glass([far(0), near(0), near(1), far(1)], glass, {cuts: planks, tone: 0.4, vary: 0.5, lead: 6});
  pen.glass(rod([near(0), near(1)], 18), 'brown', BRIGHT);
}
