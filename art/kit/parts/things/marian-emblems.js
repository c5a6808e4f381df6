// The small things by which Our Lady's titles are known.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, polar, range, spokes, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, FLARED_CROSS, HEART, beads, crosslet, flicker, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {heart} from './hearts.js';

const LETTER_M = '-20,20 -18,-18! 0,8! 18,-18! 20,20';

/** Hangs from the grip. */
export function carmelScapular(pen) {
  const squares = [
    {x: -46, y: 140, badge: rod(LETTER_M, 9), size: 0.85},
    {x: 44, y: 176, badge: FLARED_CROSS, size: 0.55},
  ];
  for (const {x, y, badge, size} of squares) {
    pen.glass(
      rods(
        [-26, 26].map(corner => `0,0 ${x + corner},${y - 44}`),
        8,
      ),
      'cream',
      {lead: 3},
    );
    pen.glass(slab(x - 42, y - 50, 84, 100, 5), 'cream', BRIGHT);
    pen.glass(box(x - 34, y - 42, 68, 84), 'brown', {lead: 3, tone: -0.3});
    pen.at(x, y, {scale: size}).glass(badge, 'light', {lead: 2});
  }
}

export function sevenSorrowsHeart(pen) {
  for (const turn of [-112, -76, -40, 0, 40, 76, 112]) {
    const blade = pen.at(0, 0, {turn});
    blade.glass(points('-10,-128 10,-128 7,-20 -7,-20'), 'white', FINE);
    blade.glass(rods(['-21,-130 21,-130', '0,-130 0,-160'], 13), 'gold', FINE);
  }
  heart(pen.at(0, 6, {scale: 0.92}), {});
}

/** An oval medal large enough for a figure to stand in. */
export function greatMedal(pen, {glass = 'silver', field = 'night'}) {
  pen
    .glass(oval(0, 0, 300, 420), glass, {cuts: spokes(0, 0, 0, 460, 20, 0.5), tone: 0.3, vary: 0.5})
    .dots(along(oval(0, 0, 281, 401), 26), 7, shade('steel', -1));
  pen.glass(oval(0, 0, 262, 382), field, {cuts: spokes(0, -200, 0, 640, 22), lead: 6, vary: 0.5});
}

/** The back of the Miraculous Medal: the cross, the M, two hearts and twelve stars. */
export function medalReverse(pen) {
  pen.glass(oval(0, 0, 100, 128), 'silver', BRIGHT);
  const field = pen.glass(oval(0, 0, 88, 116), 'blue', {lead: 4, tone: -0.4});
  range(12).forEach(i => {
    const [x, y] = polar(0, 0, 1, i * 30 + 15);
    field.wash(star(x * 73, y * 100, 11, 5, 5), shade('light'));
  });
  pen.glass(rods(['0,-82 0,-18', '-21,-60 21,-60', '-42,-18 42,-18'], 12), 'gold', {lead: 3, tone: 0.6});
  pen.at(0, 0, {scale: 1.5}).glass(rod(LETTER_M, 8), 'white', {lead: 2.4});
  for (const x of [-23, 23]) {
    flicker(pen, x, 56, 0.25);
    pen.at(x, 66, {scale: 0.24}).glass(HEART, 'ruby', {tone: 0.5});
  }
}

/** Hangs by its strap from the origin. */
export function looseSandal(pen, {glass = 'gold'}) {
  pen.glass(rods(['0,0 -10,22 -10,48', '0,0 10,22 10,48'], 6), glass, {lead: 3, tone: 0.6});
  pen.glass('0,36 17,48 16,78 24,112 4,138 -21,116 -15,78 -17,48', 'cream', FINE);
  pen.glass(rods(['-17,74 22,108', '17,74 -20,108'], 9), glass, {lead: 3, tone: -0.5});
}

export function crossedOrb(pen, {glass = 'blue'}) {
  crosslet(pen, 0, -92, 0.85);
  pen.glass(oval(0, 0, 62), glass, BRIGHT);
  pen.glass(rods(['-56,0 0,10 56,0', '0,-56 0,8'], 16), 'gold', FINE);
}

/** The two long ends of a sash, hanging from its knot. */
export function sashEnds(pen, {glass = 'sky'}) {
  for (const flip of [true, false]) {
    pen
      .at(0, 0, {flip})
      .glass(taper('8,0 26,160 32,360', 34, 58), glass, {lead: 5, tone: -0.3})
      .lines(['14,30 27,160 32,330'], 7, shade(glass, 1));
  }
  pen.glass(oval(0, 0, 26, 22), glass, {lead: 5});
}

/** A round brass pot, brimming over. */
export function brimmingMilkPot(pen, {glass = 'gold'}) {
  pen
    .glass(
      symmetric('0,-176 58,-176! 40,-144 88,-92 82,-32 44,0! 0,0'),
      glass,
      paned('-100,-72 0,-60 100,-72', '-100,-44 0,-30 100,-44'),
    )
    .dots(along('-84,-56 0,-45 84,-56', 21), 6, shade('ruby'));
  pen.glass(
    '-62,-176 -34,-198 0,-204 36,-198 62,-176 48,-150 50,-112 32,-108 22,-144 8,-132 4,-88 -16,-88 -20,-140 -34,-132 -48,-146',
    'white',
    BRIGHT,
  );
}

/** The dark ribbon of Guadalupe, centred on its knot. */
export function maternityRibbon(pen, {glass = 'black'}) {
  pen.glass(taper('-104,-14 0,-4 104,-14', 24), glass, FINE);
  for (const flip of [true, false]) {
    const side = pen.at(0, 0, {flip});
    side.glass(taper('4,0 22,56 28,124', 20, 32), glass, {lead: 4});
    side.glass('0,0! 40,-12 56,10 38,28', glass, {lead: 4});
  }
  beads(pen, [[0, 2]], 14, glass);
}

/** The Rosary of the Seven Sorrows, which ends in a medal. Hangs from the grip. */
export function sorrowsChaplet(pen, {glass = 'black'}) {
  beads(
    pen,
    [...along('0,190 -52,130 -42,40 0,-4 42,40 52,130 0,190', 17), [0, 196], [0, 214]],
    9,
    glass,
    glass,
    glass,
    'gold',
  );
  pen.glass(oval(0, 254, 28, 34), 'gold', FINE);
  pen.at(0, 254, {scale: 0.2}).glass(HEART, 'ruby');
}
