// Creatures that kept company with a saint: a saddle mule, a nursed lion and an eider duck.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal} from '../../../engine/shapes.js';
import {ears, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';

/** Head and shoulders, facing right; the origin is the cheek. */
export function bridledMule(pen, {glass = 'brown', bridle = 'ruby'}) {
  pen.glass(rod('-22,-62 -70,-20 -104,50 -128,130', 38), 'umber', paned('-90,-50 -40,0', '-130,30 -70,60'));
  pen.glass('-24,-56! -74,10 -112,120 -170,170! -170,300! 30,300! 36,190 22,110 24,30!', glass, {tone: -0.2});
  pen
    .glass(rod('-108,132 -50,186 32,196', 26), bridle, BRIGHT)
    .dots(points('-90,152 -56,182 -18,194 20,196'), 6, shade('light'));
  ears(pen, ['-18,-52 -42,-110 -46,-176', '14,-56 24,-116 46,-174'], 42, glass);
  const head = pen
    .glass('-4,-74 40,-56 66,4 94,58 84,100 42,104 4,66 -42,26 -42,-42', glass, {lead: 6, tone: 0.6})
    .wash(oval(72, 88, 50, 42), shade('cream'));
  ringedEyes(head, [[14, -12]], 9)
    .dots([[76, 68]], 5)
    .lines(['42,78 56,92 78,92'], 4);
  pen.glass('-24,-70! 4,-82 32,-66! 30,-40! 12,-52! -4,-36!', 'umber', FINE);
  ['-36,-42 -20,10 18,54', '12,70 42,44 76,30'].forEach(strap => pen.glass(rod(strap, 13), bridle, FINE));
  beads(pen, [[22, 58]], 12, 'gold');
}

/** A sitting lion holding up a bandaged paw on the left. */
export function bandagedLion(pen, options, drawPart) {
  pen.glass('-60,-170! 60,-170! 92,-90 116,-40 100,0! -70,0! -76,-80', 'gold', {tone: -0.3});
  drawPart(pen, {part: 'lion', at: [0, -200], scale: 1.15});
  pen.glass('32,-50 66,-28 62,2! 0,2! -2,-28', 'gold', BRIGHT).lines(['20,-26 18,2', '42,-26 44,2'], 3.5);
  const foreleg = pen.at(-44, -62, {turn: -58});
  foreleg
    .glass('-24,0 -22,-76 -30,-108 0,-130 30,-108 22,-76 24,0 0,16', 'gold', BRIGHT)
    .lines(['-10,-128 -9,-106', '10,-128 9,-106'], 3.5);
  ['-24,-58 -46,-76 -66,-80', '-24,-58 -48,-48 -62,-34'].forEach(end => foreleg.glass(petal(end, 20), 'white', FINE));
  foreleg.glass(slab(-29, -86, 58, 58), 'white', {...FINE, cuts: ['-34,-60 34,-74', '-34,-40 34,-54']});
}

/** A drake afloat; the origin is on the waterline. */
export function eiderDuck(pen) {
  pen.glass('-108,-66! -60,-54 40,-50! 50,0! -56,0! -88,-26', 'black', BRIGHT);
  pen.glass('78,-124! 128,-88! 76,-88!', 'gold', FINE);
  const front = pen
    .glass('-76,-56! -30,-76 20,-70! 18,-112 50,-140 82,-122 82,-92 68,-76! 82,-38 60,0! 14,0! -6,-30', 'white', BRIGHT)
    .wash(oval(24, -96, 20, 20), shade('lime', 0.6))
    .wash('10,-116! 30,-150! 100,-150! 90,-104! 56,-104', shade('black', -0.6))
    .lines(['-50,-56 -16,-56 14,-44', '-24,-44 0,-38 16,-28'], 3, shade('steel', -0.5));
  ringedEyes(front, [[62, -114]], 5);
}
