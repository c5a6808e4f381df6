// Things printed on paper or folded from it.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, range} from '../../../engine/shapes.js';
import {FINE, points, slab} from '../../shared/ornaments.js';

/** A catechism, with a question mark on its cover; the origin is the middle of its foot. */
export function questionBook(pen, {glass = 'ruby'}) {
  pen.glass(slab(-62, -184, 140, 176), 'cream', FINE);
  pen
    .glass(slab(-74, -176, 142, 176), glass, {cuts: ['-50,-190 -50,10'], tone: x => (x < -50 ? -0.6 : 0.2), vary: 0})
    .lines(['-74,-146 -50,-146', '-74,-88 -50,-88', '-74,-30 -50,-30'], 8, shade('gold'), 1);
  pen.glass(rod('-17,-122 -6,-145 22,-146 35,-122 14,-96 9,-74', 19), 'light', FINE);
  pen.glass(oval(9, -38, 13), 'light', FINE);
}

/** A paper boat with violets for passengers; the origin is the middle of its keel. */
export function violetBoat(pen, {glass = 'violet'}, drawPart) {
  [-52, 52].forEach(turn => drawPart(pen, {part: 'leaf', at: [turn * 1.3, -74], turn, glass: 'lime'}));
  const blooms = points('-70,-112 70,-112 -30,-160 34,-164');
  blooms.forEach(([x, y]) => pen.glass(rod(`${x * 0.6},-50 ${x},${y}`, 8), 'green', FINE));
  drawPart(pen, {part: 'paperBoat'});
  blooms.forEach(([x, y]) => {
    range(5).forEach(i =>
      pen
        .at(x, y, {turn: i * 72 + 36})
        .glass(oval(0, -19, 14, 18), glass, {lead: 3.5, tone: i % 2 ? 0.5 : 0.95})
        .lines(['0,-6 0,-24'], 2.5, shade('white'), 0.7),
    );
    pen.glass(oval(x, y, 8), 'gold', {lead: 3});
  });
}
