// Instruments for looking closely, standing on the origin.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';

export function brassMicroscope(pen, {glass = 'gold', stand = 'steel'}) {
  pen.glass(rod('14,-26 62,-66 68,-132 16,-180', 28), stand, paned('40,-100 100,-100'));
  pen.glass(symmetric('0,-34 56,-28 82,0! 0,0'), stand, BRIGHT);
  pen.glass(slab(-76, -80, 132, 16, 5), stand, FINE);
  pen.glass(box(-62, -89, 56, 9), 'white', {lead: 3});
  const tube = pen.at(-28, -100, {turn: 18});
  tube.glass(taper('0,0 0,-32', 18, 30), stand, FINE);
  tube.glass(box(-14, -164, 28, 44), glass, FINE);
  tube
    .glass(slab(-24, -130, 48, 102, 5), glass, paned('-30,-112 30,-112', '-30,-46 30,-46'))
    .lines(['-10,-106 -10,-52'], 7, shade('white', 1));
  tube.glass(slab(-22, -178, 44, 18, 5), stand, FINE);
  beads(pen, points('36,-166 58,-72'), 17, glass);
}
