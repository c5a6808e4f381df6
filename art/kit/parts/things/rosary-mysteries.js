// Things that belong to the mysteries of the Rosary.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, petal, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function tallReed(pen, {glass = 'lime'}) {
  for (const blade of ['0,-70 48,-150 84,-250', '0,-140 -30,-200 -46,-280']) {
    pen.glass(petal(blade, 28), glass, FINE).lines([blade], 3, shade('forest'));
  }
  pen.glass(taper('0,230 0,-120 0,-470', 20, 10), glass, paned('-14,-70 14,-70', '-14,-200 14,-200'));
  pen.glass(rod('0,-310 0,-410', 42), 'umber', BRIGHT).lines(['-8,-308 -8,-412'], 7, shade('tan'));
}

/** A stone tomb with its lid off. Its mouth is at y -140. */
export function openSarcophagus(pen, {glass = 'silver'}) {
  pen.glass(points('-236,-122 -200,-178 200,-178 236,-122'), glass, BRIGHT);
  pen.glass(points('-204,-130 -184,-166 184,-166 204,-130'), 'black', DEEP);
  pen.glass(box(-216, -106, 432, 90), glass, paned('-72,-110 -72,-10', '72,-110 72,-10'));
  for (const x of [-144, 0, 144]) {
    pen.glass(slab(x - 54, -90, 108, 56), 'grey', {lead: 4, tone: -0.3}).wash(star(x, -62, 23, 10, 8), shade(glass, 1));
  }
  [-124, -22].forEach(y => pen.glass(slab(-238, y, 476, 22, 5), glass, BRIGHT));
}
