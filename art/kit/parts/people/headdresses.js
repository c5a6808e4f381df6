// Headdresses worn over a figure's veil. List one in `holds` on an untilted head; the origin is the base of the neck.
import {minus} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, box, range, symmetric} from '../../../engine/shapes.js';
import {slab} from '../../shared/ornaments.js';

/** The stiff, square cap of the Sisters of Our Lady of Mercy. */
export function squareCoif(pen, {glass = 'black'}) {
  const veil = symmetric(
    '0,-252 40,-252! 84,-250 106,-222 114,-130 126,-30 166,92! 116,52! 88,-20 82,-110! 80,-190! 0,-190',
  );
  pen.glass(veil, glass, {cuts: bothSides(['70,-220 104,-252']), tone: 0.1, vary: 0.3});
  pen.glass(minus(slab(-84, -226, 168, 100, 16), box(-100, -168, 200, 80)), 'white', {lead: 5, tone: 0.6}).lines(
    range(11).map(i => `${i * 14 - 70},-222 ${i * 14 - 70},-172`),
    2.5,
    shade('steel', -0.5),
  );
}
