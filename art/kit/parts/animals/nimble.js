// Quick creatures that swoop and climb.
import {join, rod} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, points} from '../../shared/ornaments.js';

export function swoopingSwallow(pen, {glass = 'night'}) {
  pen.glass('-30,-12! -76,-16 -128,-32! -72,2! -122,40! -74,18 -30,14!', glass, FINE);
  pen.glass('30,8! 14,56 -52,104! -22,54 -14,10!', glass, FINE).lines(['10,30 -2,58 -26,82'], 4, shade('sky'));
  pen.glass('72,-12! 96,-4! 72,4!', 'gold', {lead: 3});
  const body = pen
    .glass('-56,0! -10,-20 30,-22 56,-28 78,-8 64,16 20,30 -20,20', glass, FINE)
    .wash('-60,4! 0,-2 46,2! 50,40! -50,40!', shade('white', 1))
    .wash('44,4! 60,0 82,-2! 70,30! 46,30!', shade('ruby', 0.5));
  ringedEyes(body, points('58,-12'), 4);
  pen
    .glass('30,-12! 20,-62 -56,-116! -24,-60 -14,-10!', glass, {lead: 4, tone: 0.9})
    .lines(['14,-24 4,-60 -28,-92', '-2,-22 -8,-48 -18,-66'], 4, shade('sky', 1));
}

/** Sits on the origin with its tail hanging behind. */
export function petMonkey(pen, {glass = 'brown'}) {
  pen.glass(rod('30,-20 66,-6 76,50 58,104 26,104 22,76 40,70', 15), glass, BRIGHT);
  pen
    .glass('0,-132 38,-106 50,-40 30,-4 -30,-4 -50,-40 -38,-106', glass, BRIGHT)
    .wash(oval(0, -62, 24, 42), shade('tan', 1));
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(rod('30,-20 56,-50 48,-8', 26), glass, DEEP);
    side.glass(oval(52, 0, 19, 11), 'tan', FINE);
    side.glass(rod('34,-104 42,-70 18,-44', 19), glass, FINE);
    side.glass(oval(13, -40, 12), 'tan', FINE);
    side.glass(oval(54, -160, 20), glass, BRIGHT).wash(oval(57, -160, 11), shade('rose', 1));
  }
  const head = pen
    .glass(join(oval(0, -160, 50, 48), '-14,-200! -6,-222! 2,-208! 14,-220! 16,-200!'), glass, BRIGHT)
    .wash(join(oval(-17, -169, 21), oval(17, -169, 21), oval(0, -140, 33, 24)), shade('cream', -0.6));
  eyes(head, points('-16,-168 16,-168'), 7)
    .dots(points('-5,-150 5,-150'), 2.5, LEAD)
    .features(['-19,-139 0,-128 19,-139'], 4);
}
