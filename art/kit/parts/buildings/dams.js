// Walls that hold back water for the fields.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';
import {brickwork} from '../../shared/scenery.js';

export function spillingDam(pen, {glass = 'tan', water = 'sky'}) {
  pen
    .glass(oval(0, -190, 150, 56), water, BRIGHT)
    .lines(['-100,-214 -60,-208 -24,-216', '14,-224 50,-218 90,-222'], 6, shade('white', 1));
  pen.glass(points('-156,-170 156,-170 136,0 -136,0'), glass, paned(...brickwork(-156, -170, 312, 170, 43)));
  pen.glass(slab(-164, -188, 328, 24), 'cream', BRIGHT);
  pen
    .glass('-36,-194! 36,-194! 42,-100 52,0! -52,0! -42,-100', water, paned('-12,-200 -18,10', '12,-200 18,10'))
    .lines(['-26,-170 -30,-100 -34,-40', '0,-180 0,-120 0,-70', '26,-150 30,-90 34,-30'], 7, shade('white', 1));
  pen.glass(scallop(oval(0, 0, 58, 14), 16), 'white', FINE);
}
