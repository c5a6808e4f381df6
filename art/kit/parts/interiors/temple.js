// Inside the Temple in Jerusalem.
import {join, minus, rod, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, polar, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, flicker, hoop, paned, slab} from '../../shared/ornaments.js';
import {WHOLE_WINDOW, archway, brickwork, eachSide, shaft, spaced, uprights} from '../../shared/scenery.js';

/** The embroidered curtain under its cedar beam, filling the window. */
export function holyPlaceCurtain(pen, {glass = 'wine', wall = 'night'}) {
  pen.glass(WHOLE_WINDOW, wall, {cuts: spokes(400, 190, 0, 500, 20, 0.5)});
  const folds = spaced(10, 76).map(x => `${400 + x},170 ${406 + x},560 ${400 + x * 1.04},1010`);
  const cloth = pen.glass(box(0, 180, 800, 820), glass, {cuts: folds, tone: -0.15});
  spaced(9, 76, 402).forEach((x, i) =>
    spaced(7, 110, 590 + (i % 2) * 55).forEach(y => cloth.wash(star(x, y, 14, 5, 4), shade('gold', 0.5), 0.8)),
  );
  pen.glass(box(0, 160, 800, 40), 'brown', paned(...uprights(spaced(6, 152, 400))));
  beads(
    pen,
    spaced(9, 76, 400).map(x => [x, 200]),
    13,
    'gold',
  );
}

/** An arch on two columns, filling the window; earlier layers show through it. */
export function templeCourtArch(pen, {glass = 'cream', wall = 'tan'}) {
  const gap = archway(400, 1010, 560, 890);
  const above = box(0, 0, 800, 400);
  pen.glass(minus(above, gap), wall, {cuts: brickwork(0, 0, 800, 400, 56)});
  pen.glass(within(hoop(400, 400, 326, 50), above), glass, {cuts: spokes(400, 400, 260, 340, 26, 0.5)});
  [96, 704].forEach(x => shaft(pen, x, 1000, 60, 610, glass, 'gold'));
}

/** The horned golden altar, with its dish of coals. */
export function hornedIncenseAltar(pen) {
  pen.glass(box(-78, -250, 156, 240), 'gold', {tone: -0.3});
  pen.glass(slab(-52, -204, 104, 150), 'orange', FINE).wash(star(0, -130, 44, 20, 8), shade('light'));
  pen.glass(slab(-98, -34, 196, 34), 'gold', BRIGHT);
  flicker(pen, 0, -300, 0.8);
  beads(
    pen,
    spaced(4, 26).map(x => [x, -300]),
    16,
    'ruby',
    'orange',
  );
  pen.glass(symmetric('0,-296 62,-296! 48,-272 28,-260! 0,-260'), 'gold', BRIGHT);
  eachSide(pen, side => side.glass('64,-258! 86,-280 102,-318! 112,-284 98,-250!', 'gold', BRIGHT));
  pen.glass(slab(-102, -262, 204, 38), 'gold', BRIGHT).dots(
    spaced(6, 32).map(x => [x, -243]),
    7,
    shade('ruby'),
  );
}

/** A thick column of smoke, rising 460 from the origin. */
export function incenseBillow(pen, {glass = 'white'}) {
  pen.glass(
    '-20,0! -34,-70 -14,-140 -40,-230! 44,-230! 42,-140 16,-70 22,0!',
    glass,
    paned('0,4 -10,-70 14,-140 0,-234'),
  );
  [
    [-4, -410, 1.35],
    [14, -318, 1],
    [-6, -240, 0.8],
  ].forEach(([x, y, scale], i) =>
    pen
      .at(x, y, {scale, flip: i === 1})
      .glass(scallop(oval(0, 0, 50, 30), 21), glass, {lead: 5, tone: 0.6 - i * 0.3})
      .lines(['-36,16 -22,-18 16,-20 26,6 4,16 -4,0'], 6, shade('steel')),
  );
}

/** The seven-branched lampstand, its lamps `height` above the floor. The first `lit` from the right are burning. */
export function almondLampstand(pen, {lit = 7, height = 440}) {
  const top = pen.at(0, -height);
  const reaches = [58, 116, 174];
  const branches = reaches.map(reach => within(hoop(0, 20, reach + 12, 24), box(-200, 20, 400, 200)));
  top.glass(join(...branches, rod(`0,20 0,${height - 40}`, 30)), 'gold', BRIGHT);
  pen.glass(symmetric('0,-76 26,-74! 50,-40 96,-24! 104,0! 0,0'), 'gold', paned('-110,-24 110,-24'));
  beads(
    top,
    reaches.flatMap(reach => [128, 232].map(angle => polar(0, 20, reach, angle))),
    15,
    'orange',
  );
  beads(
    top,
    [...reaches, 250, 310].map(reach => [0, reach + 20]),
    20,
    'orange',
  );
  spaced(7, -58).forEach((x, i) => {
    if (i < lit) flicker(top, x, -12, 1.05);
    top.at(x, 0).glass(symmetric('0,-10 26,-10! 22,12 11,26! 0,26'), 'gold', FINE);
  });
}

/** A thin rod burning at its tip, gripped at the origin. It leans by `slant` degrees under an upright flame. */
export function lightingRod(pen, {slant = 50}) {
  const tip = polar(0, 0, 130, slant);
  pen.glass(rod([polar(0, 0, -50, slant), tip], 15), 'cream', FINE);
  flicker(pen, ...tip, 1.05);
}
