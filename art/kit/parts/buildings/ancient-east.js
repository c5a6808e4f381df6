// Egypt, Babel, Babylon and the Far East.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  battlements,
  brickwork,
  eachSide,
  inTurn,
  levels,
  masonry,
  openings,
  portal,
  shaft,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';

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

function rosetteBand(pen, x, y, width, glass) {
  const band = pen.glass(box(x - width / 2, y, width, 32), glass, {lead: 5});
  spaced(Math.floor(width / 34), 34, x).forEach(u => band.wash(star(u, y + 16, 12, 6, 8), shade('light')));
}

function bronzePillar(pen) {
  pen
    .glass(box(-25, -330, 50, 330), 'ginger', paned(...levels([-110, -220])))
    .lines(uprights([-11, 0, 11]), 3, undefined, 0.35);
  pen.glass(slab(-36, -24, 72, 26), 'ginger', BRIGHT);
  pen.glass(
    symmetric('0,-424! 18,-392! 50,-412! 40,-374 24,-350! 0,-350'),
    'orange',
    paned('-18,-394 -8,-340', '18,-394 8,-340'),
  );
  pen.glass(oval(0, -338, 40, 24), 'ginger', BRIGHT);
  beads(pen, along('-40,-336 0,-328 40,-336', 20), 9, 'ruby');
}

/** Its open doorway is 150 wide, with the sill at y -60. */
export function twoPillaredTemple(pen) {
  eachSide(pen, side => {
    masonry(side, 220, -40, 110, 320, 'cream');
    battlements(side, 220, -360, 118, 'gold');
    openings(side, [226], -230, 28, 76);
  });
  pen.glass(box(-180, -520, 360, 470), 'gold', {
    cuts: brickwork(-180, -520, 360, 470, 59),
    tone: 0.4,
    vary: 0.5,
    lead: 6,
  });
  battlements(pen, 0, -548, 384, 'gold');
  rosetteBand(pen, 0, -548, 376, 'blue');
  pen
    .glass(box(-94, -400, 188, 344), 'wine', BRIGHT)
    .dots(along('-84,-60 -84,-390! 84,-390! 84,-60', 24), 4.5, shade('light'));
  pen.glass(box(-75, -380, 150, 324), 'night', {cuts: uprights([-25, 25]), tone: 0.4, lead: 4.5});
  [420, 490, 560].forEach((width, i) =>
    pen.glass(box(-width / 2, i * 22 - 60, width, 22), 'cream', paned(...uprights(spaced(2 + i, 140)))),
  );
  eachSide(pen, side => bronzePillar(side.at(136, -60)));
}

export function glazedGate(pen, {glass = 'blue'}) {
  masonry(pen, 0, 0, 460, 120, 'tan');
  battlements(pen, 0, -120, 460, 'tan');
  masonry(pen, 0, 0, 130, 170, glass);
  battlements(pen, 0, -170, 120, 'gold');
  portal(pen, 0, 0, 66, 116, {surround: 'gold'});
  eachSide(pen, side => {
    masonry(side, 94, 0, 76, 220, glass, 0.6);
    rosetteBand(side, 94, -196, 76, 'ruby');
    battlements(side, 94, -220, 88, 'gold');
  });
}

const STOREY = 100;

function unfinishedTop(pen, glass) {
  pen.glass(rods(['46,20 46,-112', '10,-92 124,-122', '46,-56 94,-112'], 10), 'brown', FINE);
  pen.glass(rod('116,-118 116,-70', 4), 'cream', {lead: 3});
  pen.glass(box(96, -72, 40, 24), glass, FINE);
  pen.glass(points('-70,24 -70,-72 -30,-72 -30,-48 -8,-48 -8,-24 32,-24 32,0 70,0 70,24'), glass, {
    ...BRIGHT,
    cuts: brickwork(-70, -72, 140, 96, 24),
  });
}

/** About 740 tall, with a ramp winding up it and a hoist on its unfinished top. */
export function babelTower(pen, {glass = ['orange', 'gold']}) {
  unfinishedTop(pen.at(0, -6 * STOREY - 16), glass[0]);
  for (const storey of range(6).reverse()) {
    const half = 300 - storey * 41;
    const floor = pen.at(0, -storey * STOREY).bent(([x, y]) => [x, y - x * 0.09]);
    const arches = spaced(Math.round(half / 32), 60);
    floor
      .glass(points(`${-half - 6},30 ${-half},${-STOREY} ${half},${-STOREY} ${half + 6},30`), inTurn(glass, storey), {
        cuts: uprights(arches.slice(1).map(x => x - 30)),
        tone: x => 0.2 - (x / half) * 0.6,
        vary: 0.25,
        lead: 6,
      })
      .wash(rods(brickwork(-half, -STOREY, half * 2, STOREY, 20), 1.6), undefined, 0.25);
    openings(floor, arches, -18, 28, 54);
    floor.glass(slab(-half - 10, -STOREY - 8, half * 2 + 20, 20), 'cream', FINE);
  }
}
