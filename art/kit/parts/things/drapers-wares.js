// What a weaver or a cloth merchant sells.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {star} from '../../../engine/shapes.js';
import {BRIGHT} from '../../shared/ornaments.js';
import {spaced} from '../../shared/scenery.js';

/** Three folded lengths, listed from the bottom; the top one's fringed end hangs down the front. */
export function foldedCloths(pen, {glass = ['teal', 'gold', 'ruby']}) {
  glass.forEach((dye, i) => {
    const y = 44 - i * 44;
    pen
      .glass(rod(`-84,${y} 0,${y + 2} 84,${y}`, 46), dye, BRIGHT)
      .lines(
        spaced(8, 25).map(x => `${x},${y - 24} ${x},${y + 24}`),
        5,
        shade('cream'),
        0.6,
      )
      .features([`-80,${y} 0,${y + 3} 106,${y}`], 3);
  });
  pen.glass(
    rods(
      spaced(5, 16, 34).map(x => `${x},10 ${x},42`),
      11,
    ),
    'gold',
    {lead: 2.5},
  );
  pen
    .glass('-8,-69! 68,-69! 74,-40 72,18! -4,18! -2,-40', glass.at(-1), BRIGHT)
    .wash(star(35, -26, 27, 12, 8), shade('gold'));
}
