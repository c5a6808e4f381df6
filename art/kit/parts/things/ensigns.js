// Flags and badges that show whom a person serves.
import {grow, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {BRIGHT, FINE, HEART, crosslet} from '../../shared/ornaments.js';
import {twinCorners, uprights} from '../../shared/scenery.js';

/** Mexico's colours with the cross and crown of Christ the King, gripped by the pole. */
export function cristeroFlag(pen) {
  const stripes = ['green', 'white', 'ruby'];
  pen.glass(
    '0,-330! 60,-342 140,-322 204,-332! 198,-240 206,-150! 140,-140 60,-160 0,-148!',
    x => stripes[Math.floor(x / 68)],
    {
      ...BRIGHT,
      cuts: uprights([60, 144]),
      vary: 0.1,
    },
  );
  crosslet(pen, 102, -266, 0.72);
  pen.at(102, -186).glass(twinCorners('0,-46 14,-24 32,-42 26,0 0,0'), 'gold', FINE);
  pen.glass(rod('0,-344 0,420', 17), 'tan', BRIGHT);
  crosslet(pen, 0, -368, 0.55);
}

/** The heart-shaped badge of the Passionists, with "XPI" and three nails. */
export function passionistSign(pen, {glass = 'black'}) {
  const letters = ['-42,-30 -18,4', '-18,-30 -42,4', '-4,4 -4,-26! 18,-18 -4,-8', '36,-30 36,4'];
  const nails = ['0,22 0,54', '-5,22 5,22', '-20,24 -7,48', '-24,26 -16,22', '20,24 7,48', '24,26 16,22'];
  crosslet(pen, 0, -90, 1.05, 'white');
  pen.glass(HEART, 'white', BRIGHT);
  pen
    .glass(grow(HEART, -14), glass, {lead: 3, tone: -0.3})
    .feature(rods(letters, 6.5), shade('white', 1))
    .feature(rods(nails, 4), shade('white', 1));
}
