// Rope laid along a line, and the halter that a donkey is led by.
import {rod, rods} from '../../../engine/cut.js';
import {along} from '../../../engine/shapes.js';
import {FINE, beads} from '../../shared/ornaments.js';

/** `through` is the curve that the rope follows. */
export function laidRope(pen, {through = '-120,-40 0,30 120,-40', glass = 'tan', width = 13}) {
  pen.glass(rod(through, width), glass, FINE).lines(
    along(through, width).map(([x, y]) => `${x - 8},${y + 5} ${x + 8},${y - 5}`),
    2.5,
  );
}

/** Fits a `standingDonkey` of the same place and scale. A lead ties on at 168,-186. */
export function donkeyHalter(pen, {glass = 'ruby'}) {
  pen.glass(rods(['194,-236 176,-214 168,-186', '122,-274 128,-232 174,-212'], 9), glass, {lead: 3, tone: 0.3});
  beads(pen, [[175, -212]], 7, 'gold');
}
