// Monuments of Rome, Egypt, Babylon and East Asia.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {
  brickwork,
  eachSide,
  gableEnd,
  levels,
  masonry,
  openings,
  shaft,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';

export function romanTemple(pen, {glass = 'cream', roof = 'ruby'}) {
  pen.glass(box(-90, -170, 180, 150), roof, {tone: -1, lead: 5});
  spaced(4, 56).forEach(x => shaft(pen, x, -28, 25, 138, glass));
  [0, 1].forEach(i => masonry(pen, 0, -i * 15, 236 - i * 22, 15, glass, -0.5));
  masonry(pen, 0, -166, 212, 22, glass);
  gableEnd(pen, 0, -188, 220, 60, glass, roof);
  pen.glass(oval(0, -210, 12), 'gold', {lead: 3.5});
}

export function romanColumn(pen, {glass = 'cream', trim = 'gold', height = 340}) {
  shaft(pen, 0, 0, 54, height, glass, trim);
  eachSide(pen, side =>
    side
      .at(38, 20 - height)
      .glass(oval(0, 0, 18), trim, {lead: 4.5, tone: 0.5})
      .lines(['-12,-8 6,-10 10,6 -4,8 -2,-2'], 3.5),
  );
}

export function colosseum(pen, {glass = 'tan', inside = 'chestnut'}) {
  const round = pen.bent(([x, y]) => [140 * Math.sin(x / 125), y * (1 - (x / 420) ** 2)]);
  round
    .glass('-160,0! -160,-216! -80,-216! 10,-216! 30,-184! 50,-180! 76,-132! 160,-126! 160,0!', glass, {
      cuts: [-62, -122, -180].map(y => `-170,${y} 170,${y}`),
      tone: 0.4,
      vary: 0.4,
    })
    .dots(
      spaced(4, 40, -80).map(x => [x, -198]),
      6,
      shade(inside),
    );
  [-6, -70].forEach(y => openings(round, spaced(7, 42), y, 25, 44, {glass: inside}));
  openings(round, spaced(4, 42, -63), -130, 25, 42, {glass: inside});
}

function sweptRoof(pen, glass) {
  pen.glass(symmetric('0,-52 50,-52! 82,-26 126,-26! 98,0 0,2'), glass, {
    cuts: spaced(6, 32).map(x => `${x * 0.6},-56 ${x * 1.1},8`),
    lead: 6,
    tone: 0.2,
    vary: 0.4,
  });
  [-116, 116].forEach(x => pen.glass(oval(x, -2, 7, 9), 'gold', {lead: 3}));
}

export function pagoda(pen, {glass = 'ruby', roof = 'teal'}) {
  pen.glass(taper('0,-310 0,-390', 16, 5), 'gold', {lead: 4});
  for (const [y, scale] of [
    [-256, 0.56],
    [-184, 0.68],
    [-98, 0.8],
    [0, 0.92],
  ]) {
    const storey = pen.at(0, y, {scale});
    storey.glass(box(-60, -68, 120, 68), glass, {lead: 6, tone: 0.3});
    openings(storey, spaced(3, 36), -10, 20, 40, {glass: 'light'});
    sweptRoof(storey.at(0, -64), roof);
  }
}

export function asianGate(pen, {glass = 'ruby', roof = 'teal'}) {
  [-72, 72].forEach(x => shaft(pen, x, 0, 24, 160, glass, 'gold'));
  pen.glass(box(-96, -136, 192, 18), glass, {lead: 5}).dots(along('-90,-127 90,-127', 20), 3.5, shade('gold'));
  pen.glass(box(-42, -240, 84, 40), glass, {lead: 5, cuts: uprights([-14, 14])});
  sweptRoof(pen.at(0, -158), roof);
  sweptRoof(pen.at(0, -236, {scale: 0.74}), roof);
}

export function pyramids(pen, {glass = 'gold'}) {
  for (const [x, scale] of [
    [90, 0.66],
    [-30, 1],
  ])
    pen
      .at(x, 0, {scale})
      .glass(twinCorners('0,-190 136,0'), glass, {cuts: ['0,-192 44,2'], tone: u => (u > 30 ? -1 : 0.5), vary: 0})
      .wash(rods(brickwork(-140, -190, 280, 190, 24), 2), undefined, 0.35);
}

export function ziggurat(pen, {glass = 'tan', shrine = 'blue', tiers = 4}) {
  for (const i of range(tiers)) {
    masonry(pen, 0, -i * 60, 60 + (tiers - i) * 60, 60, glass, i * 0.25 - 0.4);
    openings(pen, spaced(tiers - i + 1, 64), -i * 60 - 14, 15, 30, {glass: 'chestnut'});
  }
  masonry(pen, 0, -tiers * 60, 66, 54, shrine);
  openings(pen, [0], -tiers * 60, 26, 40, {glass: 'gold'});
  pen
    .glass(twinCorners(`15,${-tiers * 60} 30,0`), 'cream', {lead: 5})
    .lines(levels(range(tiers * 5).map(i => -i * 12)), 2.5);
}
