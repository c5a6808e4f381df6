// Ripe oats, pears and the shooting stars of August.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

const OAT_GRAINS = points('-26,-420 28,-404 -46,-362 48,-344 -56,-298 58,-280');

export function oatStalk(pen, {glass = 'gold'}) {
  pen.glass(petal('0,-70 30,-160 66,-196', 20), 'lime', FINE);
  const sprays = OAT_GRAINS.map(([x, y]) => `0,${y + 16} ${x * 0.6},${y - 12} ${x},${y}`);
  pen.glass(rods(sprays, 5), glass, {lead: 2.5});
  pen.glass(taper('0,0 3,-200 0,-410', 14, 7), glass, {lead: 3.5});
  for (const [x, y] of OAT_GRAINS)
    pen
      .glass(petal(`${x},${y - 4} ${x * 1.15},${y + 56}`, 25), glass, {lead: 3.5, tone: 0.8})
      .lines([`${x * 1.04},${y + 14} ${x * 1.14},${y + 50}`], 2.5);
}

export function hangingPear(pen, {glass = 'lime'}) {
  pen.glass(rod('0,-52 6,-84', 9), 'brown', FINE);
  pen.glass(petal('4,-72 58,-84', 24), 'green', FINE);
  pen
    .glass(symmetric('0,-62 20,-50 28,-16 50,24 36,60 0,68'), glass, BRIGHT)
    .blush(oval(20, 30, 26), shade('orange'), 0.7)
    .lines(['-22,-2 -36,22 -30,44'], 7, shade('cream'))
    .dots(points('8,40 22,18 26,42'), 2.2);
}

/** The origin is the star; its tail trails up to the right. */
export function shootingStar(pen, {glass = 'light', tail = 'sky'}) {
  pen.glass('-10,-18! 60,-84 150,-128! 112,-88! 160,-92! 108,-54! 136,-46! 70,-22 14,16!', tail, {
    ...paned('0,-6 60,-56 116,-91', '4,4 56,-30 112,-56'),
    tone: 0.7,
  });
  pen.glass(star(0, 0, 44, 20, 5), glass, FINE);
}
