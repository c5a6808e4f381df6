// What the saints who healed and nursed the sick hold and wear.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, points, slab} from '../../shared/ornaments.js';
import {twinCorners, uprights} from '../../shared/scenery.js';

export function remedyBox(pen, {glass = 'gold', lining = 'night'}) {
  pen.glass(twinCorners('112,-104 100,-4'), glass, BRIGHT);
  pen.glass(twinCorners('96,-90 86,-4'), lining, DEEP);
  ['lime', 'white', 'rose'].forEach((remedy, i) => {
    const phial = pen.at((i - 1) * 58, -16);
    phial.glass(slab(-10, -62, 20, 22, 4), 'tan', FINE);
    phial
      .glass(join(oval(0, 0, 26, 30), box(-11, -46, 22, 30)), remedy, FINE)
      .lines(['-10,-18 -16,-2'], 5, shade('white', 1));
  });
  pen.glass(slab(-106, -4, 212, 88), glass, paned(...uprights([-44, 44])));
  crosslet(pen, 0, 40, 0.7, 'ruby');
  beads(pen, points('-74,40 74,40'), 13, 'teal');
}

export function remedySpoon(pen, {glass = 'silver'}) {
  pen
    .glass(join(rod('0,70 0,-170', 14), oval(0, -196, 26, 38)), glass, BRIGHT)
    .wash(oval(2, -194, 15, 26), shade(glass, -1));
  crosslet(pen, 0, 88, 0.6, glass);
}

/** The cloth cross sewn on a Camillian's habit. */
export function camillianCross(pen, {glass = 'ruby'}) {
  pen.glass(join(box(-25, -104, 50, 220), box(-80, -56, 160, 50)), glass, paned(...uprights([-25, 25])));
}
