// Grain and fruit, ripe or gathered.
import {join, rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {bothSides, oval, petal, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced, uprights} from '../../shared/scenery.js';
import {wheat} from './plants.js';

const VINE_LEAF = symmetric('0,-156 26,-128 28,-92! 56,-114 90,-108! 82,-74 58,-52! 86,-26! 44,2 0,-10');

/** Lies along the x axis. */
export function shoulderPole(pen, {glass = 'brown', length = 700, width = 26}) {
  pen.glass(rod(`${-length / 2},0 ${length / 2},0`, width), glass, paned(...uprights(spaced(4, length / 5))));
}

/** Hangs from the origin, 490 deep. */
export function giantGrapeCluster(pen, {glass = 'violet'}) {
  pen.glass(taper('0,0 4,60 0,130', 22, 30), 'brown', FINE);
  [1, 2, 3, 4, 5, 4, 3].forEach((count, row) =>
    spaced(count, 62).forEach(x => {
      const y = 448 - row * 54 - Math.abs(x) * 0.08;
      pen
        .at(x, y)
        .glass(oval(0, 0, 36, 39), glass, {lead: 6, tone: 0.4 + jitter(x, y) * 0.6})
        .lines(['-22,10 -19,-8 -5,-18'], 8, shade('white', 1), 0.75);
    }),
  );
  [-112, 112].forEach((turn, i) =>
    pen
      .at(0, 66, {turn, scale: 0.8})
      .glass(VINE_LEAF, i ? 'lime' : 'green', paned('0,0 0,-160'))
      .lines(bothSides(['0,-22 38,-66 76,-98', '0,-18 32,-28 68,-26']), 4.5, LEAD, 0.55),
  );
  spaced(3, 15).forEach(x => pen.glass(rod(`${x + 3},-16 ${x - 3},18`, 14), 'cream', FINE));
}

/** One bearded ear on its stalk, held at the origin. */
export function barleyStalk(pen, {glass = 'gold', length = 150}) {
  pen.glass(rod(`0,130 0,${-length}`, 11), glass, {lead: 3.5, tone: 0.2});
  const ear = pen.at(0, -length);
  const awns = spaced(3, 19).map(x => taper(`${x * 0.6},-60 ${x},${Math.abs(x) - 150}`, 13, 5));
  ear.glass(join(...awns), 'light', {lead: 2, tone: 0.4});
  ear
    .glass(petal('0,10 0,-48 0,-106', 44), glass, {lead: 4.5, tone: 0.6})
    .features(['0,4 0,-100', ...bothSides(range(5).map(i => `0,${-6 - i * 17} 22,${-28 - i * 17}`))], 3.5);
}

export function barleyArmful(pen, {glass = 'gold', tie = 'ruby'}) {
  spaced(5, 12).forEach(turn => barleyStalk(pen.at(0, 0, {turn}), {glass, length: 170}));
  spaced(4, 16).forEach(turn => barleyStalk(pen.at(0, 0, {turn}), {glass, length: 84}));
  pen.glass(rod('-18,0 18,0', 24), tie, FINE);
}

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

export function reapedSheaf(pen, {glass = 'gold'}) {
  [-24, 24, -12, 12, 0].forEach(turn => wheat(pen.at(0, 0, {turn}).at(0, 100, {scale: 0.85}), {glass}));
  pen.glass(rod('-18,0 18,0', 22), 'brown', FINE);
}

export function seedBasket(pen, {glass = 'brown'}) {
  pen
    .glass('-92,-30! -50,-70 0,-82 50,-70 92,-30!', 'gold', {lead: 5, tone: 0.5})
    .dots(points('-56,-50 -30,-62 -22,-46 2,-68 10,-50 34,-62 56,-48'), 4.5, shade('brown'));
  pen
    .glass(symmetric('0,-30 100,-30! 84,36 50,66! 0,68'), glass, paned('-110,4 0,14 110,4', '-110,34 0,44 110,34'))
    .lines(bothSides(['16,-26 12,66', '48,-26 36,66', '78,-26 58,60']), 4, shade('tan', 0.6));
  pen.glass(rod('-100,-30 0,-24 100,-30', 18), 'tan', {lead: 5, tone: 0.3});
}
