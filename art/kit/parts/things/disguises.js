// What a hunted priest wore to pass for a gentleman.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, petal} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';

export function plumedCaptainsHat(pen, {glass = 'ruby', plume = 'white'}) {
  const spine = '-40,-26 -6,-92 70,-116 140,-70';
  pen.glass('-150,-26! -70,-22 60,-14 152,4! 96,46 -10,50 -108,24', glass, {lead: 6, tone: -0.3});
  pen.glass('-72,0! -62,-72 -46,-92 0,-98 46,-88 62,-66 70,10! 0,22', glass, paned('-22,-104 -28,30', '24,-104 28,30'));
  pen.glass('-69,-28! 0,-8 68,-18! 71,10! 0,22 -73,0!', 'gold', BRIGHT);
  pen
    .glass(scallop(petal(spine, 46), 12), plume, FINE)
    .lines(
      along(spine, 22).map(([x, y]) => `${x + 4},${y - 22} ${x},${y}! ${x + 16},${y + 18}`),
      2.5,
      shade('steel', -0.6),
    )
    .wash(rod(spine, 4), shade('steel', -1));
  beads(pen, [[-38, -6]], 17, 'teal');
}
