// A blind beggar's few things: his cloak, the cloth over his eyes and his bowl.
import {LEAD} from '../../../engine/palette.js';
import {box, oval, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';
import {coin} from './treasure.js';

/** A patched cloak in mid-air, with its collar at the origin. */
export function flungCloak(pen, {glass = 'orange', patches = ['teal', 'cream', 'wine']}) {
  eachSide(pen, side => side.glass('50,0! 110,0 170,-24! 186,44! 130,72 70,84!', glass, {lead: 6, tone: -0.3}));
  pen.glass('-34,-8! 0,8 34,-8! 74,4! 84,110 136,216! 84,240 30,226 -30,246 -104,228! -76,120 -74,4!', glass, {
    cuts: ['-46,-10 -46,120 -66,250', '46,-10 54,120 90,250'],
    tone: 0.3,
    vary: 0.4,
  });
  pen.glass('-30,-6! 0,8 30,-6! 8,70 30,226! -14,242! -8,70', 'brown', {lead: 5, tone: -0.4});
  points('-52,176 58,120 130,30').forEach(([x, y], i) =>
    pen
      .at(x, y, {turn: i * 18 - 30})
      .glass(box(-19, -17, 38, 34), patches[i], FINE)
      .lines(spokes(0, 0, 11, 26, 8), 2.6, LEAD),
  );
}

/** A cloth tied over blind eyes, centred between them. */
export function eyeCloth(pen, {glass = 'cream'}) {
  ['-84,0 -130,-20 -176,-8', '-84,0 -124,22 -160,56'].forEach(end => pen.glass(taper(end, 14, 32), glass, FINE));
  pen
    .glass('-88,-22! 0,-26 72,-24! 72,18! 0,18 -86,20!', glass, BRIGHT)
    .lines(['-76,-6 -10,-12 60,-8', '-60,8 0,4 56,6'], 3, undefined, 0.4);
}

export function spiltAlmsBowl(pen, {glass = 'brown'}) {
  const tipped = pen.at(0, -40, {turn: 34});
  tipped.glass(symmetric('0,-14 66,-14! 48,24 0,40'), glass, BRIGHT).lines(['-44,12 0,26 44,12'], 3.5);
  tipped.glass(oval(0, -14, 66, 20), glass, {lead: 5, tone: -0.8});
  points('34,-40 84,-16 128,-12').forEach(spot => coin(pen.at(...spot, {scale: 0.72}), {}));
}
