// The harvest of the promised land: grapes that take two to carry, and barley by the armful.
import {join, rod} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {bothSides, oval, petal, range, symmetric, taper} from '../../../engine/shapes.js';
import {FINE, paned} from '../../shared/ornaments.js';
import {spaced, uprights} from '../../shared/scenery.js';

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
