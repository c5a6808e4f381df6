// The plaits shorn from Samson's head.
import {shade} from '../../../engine/palette.js';
import {petal, range} from '../../../engine/shapes.js';
import {FINE, slab} from '../../shared/ornaments.js';

/** Hangs from its cut end at the origin. `sway` is how far it snakes to each side. */
export function severedPlait(pen, {glass = 'chestnut', tie = 'gold', links = 9, sway = 14}) {
  const hair = pen.bent(([x, y]) => [x + Math.sin(y / 60) * sway, y]);
  const end = links * 24 + 22;
  const sheen = shade(glass, 1);
  hair
    .glass('-14,14! -32,-52! -14,-44! -6,-60! 6,-46! 30,-56! 14,14!', glass, FINE)
    .lines(['-6,6 -16,-40', '6,6 14,-42'], 4, sheen);
  hair
    .at(0, end)
    .glass('-14,-6! -28,36 -20,76! -6,56! 6,88! 28,40 14,-6!', glass, FINE)
    .lines(['-6,8 -16,54', '6,8 10,62'], 4, sheen);
  for (const i of range(links).reverse())
    hair
      .at(0, i * 24, {flip: i % 2 === 1})
      .glass(petal('-24,-8 -12,24 14,52', 34), glass, {lead: 4, tone: i % 2 ? 0.2 : 0.6})
      .lines(['-20,2 -10,24 6,42'], 4, sheen);
  hair.glass(slab(-21, end - 8, 42, 18), tie, FINE);
}
