// What the crowd waved and spread on the road into Jerusalem.
import {shade} from '../../../engine/palette.js';
import {along, petal, polar, taper} from '../../../engine/shapes.js';
import {FINE, paned} from '../../shared/ornaments.js';

const RIB = '0,50 0,-80 26,-190 96,-276';

/** Bends to the right from the grip. */
export function wavingFrond(pen, {glass = 'green'}) {
  pen.glass(petal('84,-266 160,-318', 24), glass, FINE);
  along(RIB, 34)
    .slice(3)
    .reverse()
    .forEach(([x, y], i) => {
      const [length, lean] = [Math.min(104, 72 + i * 10), Math.max(0, 48 - i * 9)];
      for (const side of [-1, 1]) {
        const leaflet = `${x},${y} ${polar(x, y, length / 2, lean + side * 42)} ${polar(x, y, length, lean + side * 52)}`;
        pen.glass(petal(leaflet, 25), glass, {lead: 4, tone: 0.4 - side * 0.5});
      }
    });
  pen.glass(taper(RIB, 16, 6), 'lime', FINE);
}

/** Lies flat about the origin. */
export function strewnCloak(pen, {glass = 'ruby', trim = 'gold'}) {
  pen
    .glass(
      '-130,-40! -50,-46 40,-34 140,-42! 152,0 180,36! 80,46 -30,34 -170,44! -144,4',
      glass,
      paned('-156,-8 -40,-18 60,-4 160,-14', '-170,22 -30,8 70,22 176,12'),
    )
    .lines(
      ['-108,-46 -122,0 -142,48', '-88,-48 -100,0 -118,48', '118,-46 130,0 154,46', '98,-46 108,0 130,48'],
      11,
      shade(trim, 0.4),
      1,
    );
}
