// Treasured things by which a saint is remembered.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval} from '../../../engine/shapes.js';
import {FINE, HEART, hoop, points} from '../../shared/ornaments.js';
import {heart} from './hearts.js';

export function threePearlHeart(pen, {glass = 'ruby'}) {
  heart(pen, {glass});
  points('-44,-14 44,-14 0,-6').forEach(([x, y]) =>
    pen
      .glass(oval(x, y, 21), 'white', {lead: 3.5, tone: -0.2})
      .lines([`${x + 15},${y - 6} ${x + 10},${y + 10} ${x - 6},${y + 15}`], 7, shade('steel'))
      .dots([[x - 6, y - 7]], 6, shade('white', 1)),
  );
}

/** Hangs on its cord from the base of the neck, which is its origin. */
export function silverHeartPendant(pen, {cord = 'blue'}) {
  pen.glass(rods(bothSides(['44,88 26,118 0,140']), 9), cord, FINE);
  pen.glass(hoop(0, 148, 15, 8), 'silver', FINE);
  pen.at(0, 194, {scale: 0.92}).glass(HEART, 'steel', {lead: 7, tone: -0.4});
  pen
    .at(0, 194, {scale: 0.72})
    .glass(HEART, 'silver', {lead: 4, tone: 0.2})
    .lines(['-34,-58 -62,-44 -62,-10'], 14, shade('white', 1), 1)
    .wash(rods(['0,-24 0,50', '-24,0 24,0'], 11), shade('black', 0.6));
}
