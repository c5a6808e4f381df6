// A picture made of little tiles.
import {shade} from '../../../engine/palette.js';
import {box, oval, symmetric} from '../../../engine/shapes.js';
import {eyes} from '../../shared/creatures.js';
import {FINE, points} from '../../shared/ornaments.js';
import {levels, spaced, uprights} from '../../shared/scenery.js';

const GRID = spaced(11, 22);
const TILED = {lead: 3, tone: 0.3, cuts: [...levels(GRID), ...uprights(GRID)]};

export function kingMosaic(pen, {glass = 'blue', border = 'gold'}) {
  pen.glass(box(-112, -134, 224, 268), border);
  pen.glass(box(-110, -132, 220, 264), (x, y) => (Math.abs(x) > 88 || Math.abs(y) > 110 ? border : glass), TILED);
  pen.glass(symmetric('0,40 54,54 78,110! 0,110'), 'ruby', TILED);
  pen.glass(symmetric('0,-50 48,-42 52,16 30,58 0,76'), 'brown', TILED);
  eyes(pen.glass(oval(0, -4, 36, 44), 'skinOlive', FINE), points('-14,-10 14,-10'), 5.5).features([
    '1,-6 4,8 -2,11',
    '-14,20 0,27 14,20',
  ]);
  pen
    .glass(symmetric('0,-100! 20,-66! 54,-92! 44,-34! 0,-34'), 'gold', FINE)
    .dots(points('-26,-49 0,-50 26,-49'), 7, shade('ruby'));
}
