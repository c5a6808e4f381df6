// A choir book of square notes on red staves.
import {LEAD, shade} from '../../../engine/palette.js';
import {box, range} from '../../../engine/shapes.js';
import {DEEP, FINE, points, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

const PHRASES = [
  [3, 2, 1, 2],
  [1, 0, 2, 3],
  [0, 1, 1, 3],
  [2, 3, 1, 2],
];

export function chantBook(pen, {glass = 'green'}) {
  pen.glass(slab(-146, -86, 292, 190), glass, DEEP);
  pen.glass(points('-10,80 10,80 10,128 0,118 -10,128'), 'gold', FINE);
  eachSide(pen, (side, flip) => {
    const page = side.glass('0,-82! 56,-102 132,-94! 132,86! 60,78 0,92!', 'cream', {lead: 5, tone: 0.7});
    [-70, 4].forEach((top, row) => {
      range(4).forEach(line => page.wash(box(12, top + line * 16, 110, 3), shade('ruby')));
      PHRASES[row + (flip ? 2 : 0)].forEach((line, i) => {
        const [x, y] = [20 + i * 26, top + line * 16 - 7];
        page.wash(box(x, y, 17, 17), LEAD);
        if (line < 2) page.wash(box(x + 13, y, 4, 34), LEAD);
      });
    });
  });
}
