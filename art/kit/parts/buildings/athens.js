// Stones of ancient Athens, standing on the origin.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, curve, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';

const LETTERS = {
  Α: ['-8,12 0,-12! 8,12', '-5,4 5,4'],
  Γ: ['-6,12 -6,-12! 7,-12'],
  Ε: ['7,-12 -6,-12! -6,12! 7,12', '-6,0 4,0'],
  Θ: [oval(0, 0, 9, 12), '-4,0 4,0'],
  Ν: ['-7,12 -7,-12! 7,12! 7,-12'],
  Σ: ['7,-12 -7,-12! 2,0! -7,12! 7,12'],
  Τ: ['-8,-12 8,-12', '0,-12 0,12'],
  Ω: ['-9,12 -3,12! -8,-2 0,-12 8,-2 3,12! 9,12'],
};

const carved = (word, y, size) =>
  rods(
    [...word].flatMap((letter, i) =>
      LETTERS[letter].map(stroke =>
        curve(stroke).map(([u, v]) => [(u + (i - (word.length - 1) / 2) * 23) * size, y + v * size]),
      ),
    ),
    4 * size,
  );

/** The altar inscribed "To an unknown god". Flipping it would reverse the letters. */
export function unknownGodAltar(pen, {glass = 'cream', trim = 'tan'}) {
  pen
    .glass(box(-94, -230, 188, 200), glass, BRIGHT)
    .wash(carved('ΑΓΝΩΣΤΩ', -182, 1.04), shade('wine', -0.5))
    .wash(carved('ΘΕΩ', -118, 1.9), shade('wine', -0.5));
  pen.glass(slab(-106, -54, 212, 26), trim, BRIGHT);
  pen.glass(box(-118, -30, 236, 30), glass, BRIGHT);
  pen.glass('-84,-252! 0,-296! 84,-252!', glass, BRIGHT).dots([[0, -270]], 8, shade(trim, -1));
  pen.glass(slab(-112, -254, 224, 30), trim, BRIGHT).dots(along('-100,-239 100,-239', 20), 5, shade('brown'));
  for (const flip of [false, true])
    pen
      .at(0, -276, {flip})
      .glass(oval(86, 0, 23), glass, FINE)
      .lines(['70,8 78,-13 99,-6 94,11 82,4 88,-3'], 4);
}
