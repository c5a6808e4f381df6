// The boats of Venice.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';

export function gondola(pen, {glass = 'black', seat = 'ruby'}) {
  pen.glass(slab(-36, -78, 62, 50, 16), seat, BRIGHT);
  pen.glass(rods(['124,-104 150,-104', '122,-86 148,-86', '120,-66 124,-124 146,-128'], 11), 'silver', FINE);
  pen
    .glass('-144,-104! -100,-54 0,-40 88,-52 126,-92! 108,-26 60,0! -70,0! -120,-36', glass, BRIGHT)
    .lines(['-112,-46 0,-24 104,-44'], 7, shade('gold'), 1);
  pen.glass(rod('-56,-110 -100,10', 10), 'tan', FINE);
}
