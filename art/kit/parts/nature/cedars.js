// The cedar of Lebanon, with its level boughs.
import {join, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, paned, points} from '../../shared/ornaments.js';
import {spaced} from '../../shared/scenery.js';

const BOUGH = symmetric('0,-40 22,-30! 42,-28 54,-16! 70,-12 84,4! 40,10 0,8');

export function lebanonCedar(pen, {glass = 'green', trunk = 'brown'}) {
  const boughs = points('-82,-104 82,-112 -62,-164 64,-172 -38,-222 40,-228 0,-278');
  pen.glass(
    join(
      taper('0,0 0,-280', 42, 14),
      rods(
        boughs.map(([x, y]) => `0,${y + 44} ${x * 0.7},${y + 24} ${x},${y}`),
        13,
      ),
    ),
    trunk,
    BRIGHT,
  );
  for (const [x, y] of boughs) {
    pen
      .at(x, y, {scale: 1.08 + y / 900})
      .glass(BOUGH, glass, paned('-90,0 0,-12 90,0'))
      .lines(
        spaced(6, 17).map(u => `${u},-14 ${u * 1.15},-26`),
        3,
        shade('lime', 0.6),
      );
  }
}
