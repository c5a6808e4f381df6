// Pipes that shepherds play.
import {shade} from '../../../engine/palette.js';
import {along, box, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';

export function shepherdsFlute(pen, {glass = 'tan'}) {
  pen
    .glass(symmetric('0,-170 10,-170! 17,-146! 16,36 25,64! 0,64'), glass, BRIGHT)
    .feature(box(-7, -144, 14, 11))
    .dots(along('0,-112 0,-12', 24), 6.5, shade('umber'));
  pen.glass(slab(-20, -126, 40, 12, 4), 'ruby', FINE);
}
