// A cock crowing, with his head thrown back. He faces right and stands on the origin.
import {join} from '../../../engine/cut.js';
import {oval, petal, taper} from '../../../engine/shapes.js';
import {birdLegs, ringedEyes} from '../../shared/creatures.js';
import {FINE, paned} from '../../shared/ornaments.js';

const TAIL = [
  '-44,-70 -96,-78 -112,-20',
  '-44,-80 -104,-116 -142,-66',
  '-44,-86 -96,-152 -146,-124',
  '-40,-90 -62,-170 -120,-182',
];
const CRY = ['112,-232 146,-268', '120,-212 170,-226', '118,-190 166,-184'];

export function crowingCock(pen, {glass = 'orange'}) {
  TAIL.forEach((line, i) => pen.glass(petal(line, 33), i % 2 ? 'lime' : 'teal', FINE));
  birdLegs(pen, 46);
  pen.glass('-62,-104! -10,-108 40,-136 68,-100 50,-52 0,-34 -46,-56', glass, paned('24,-120 34,-76 14,-30'));
  pen.glass('24,-92 2,-58 -36,-56 -68,-74! -30,-100', 'ruby', {
    ...FINE,
    cuts: ['20,-94 -20,-84 -70,-76', '22,-86 -10,-70 -50,-58'],
  });
  pen.glass(join(oval(2, -198, 14), oval(6, -218, 15), oval(24, -228, 15), oval(42, -222, 12)), 'ruby', FINE);
  pen.glass(oval(64, -160, 11, 19), 'ruby', FINE);
  ['48,-206! 92,-222! 60,-186!', '56,-192! 98,-188! 58,-172!'].forEach(half => pen.glass(half, 'gold', FINE));
  const hackles = '-14,-106! 6,-148 12,-192 36,-211 60,-192 56,-152 68,-106! 48,-116! 38,-94! 24,-112! 6,-94! 4,-112!';
  ringedEyes(pen.glass(hackles, 'light', {lead: 4.5, tone: -0.5}), [[39, -190]], 5.5).lines(
    ['24,-164 20,-140 14,-120', '40,-160 40,-138 40,-116'],
    2.5,
  );
  CRY.forEach(line => pen.glass(taper(line, 6, 15), 'light', {lead: 3, tone: 0.6}));
}
