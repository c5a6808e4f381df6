// Sticks cut from hedge and riverbank, each gripped at the origin.
import {rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {petal, polar, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {levels, uprights} from '../../shared/scenery.js';

export function leafingStaff(pen, {glass = 'brown', leaves = 'lime'}) {
  pen.glass(
    rods(['0,460 2,0 -3,-160 0,-300', '0,-80 30,-118', '0,-140 -28,-178', '0,-196 26,-232'], 19),
    glass,
    BRIGHT,
  );
  points('30,-118 -28,-178 26,-232 0,-300').forEach(([x, y]) =>
    [-48, 48, 0].forEach(spread => {
      const rib = `${x},${y} ${polar(x, y, 68, x * 1.4 + spread)}`;
      pen.glass(petal(rib, 34), leaves, {lead: 4, tone: spread ? -0.4 : 0.7}).lines([rib], 2.5, shade('forest'));
    }),
  );
}

export function boundReedCross(pen, {glass = 'tan'}) {
  pen.glass(rod('0,-400 0,460', 19), glass, paned(...levels(range(10).map(i => i * 80 - 360))));
  pen.glass(rod('-66,-316 66,-316', 18), glass, paned(...uprights([-42, 42])));
  pen.glass(rods(['-14,-330 14,-302', '14,-330 -14,-302'], 8), 'ruby', {lead: 3});
}

export function woolDistaff(pen, {glass = 'brown', ribbon = 'ruby'}) {
  pen.glass(rod('0,-330 0,240', 15), glass, BRIGHT);
  pen
    .glass(scallop('0,-296 28,-264 36,-200 18,-136 0,-122 -18,-136 -36,-200 -28,-264', 12), 'white', BRIGHT)
    .lines(['-14,-276 -22,-206 -8,-140', '12,-276 20,-206 8,-140'], 3, shade('grey'));
  pen.glass(rods(['-36,-254 42,-228', '-42,-196 34,-168'], 11), ribbon, FINE);
  pen.glass(rod('24,-140 42,-100 44,-40', 4), 'white', {lead: 3});
  pen.glass(petal('44,-60 44,44', 30), 'cream', FINE).lines(['30,-22 58,-14', '30,-6 58,2', '32,10 56,18']);
}
