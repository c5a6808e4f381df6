// Temples, columns and ruins of Greece and Rome.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, curve, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, gableEnd, masonry, openings, shaft, spaced, uprights} from '../../shared/scenery.js';

const LETTERS = {
  Α: ['-8,12 0,-12! 8,12', '-5,4 5,4'],
  Γ: ['-6,12 -6,-12! 7,-12'],
  Ε: ['7,-12 -6,-12! -6,12! 7,12', '-6,0 4,0'],
  Θ: [oval(0, 0, 9, 12), '-4,0 4,0'],
  Ν: ['-7,12 -7,-12! 7,12! 7,-12'],
  Σ: ['7,-12 -7,-12! 2,0! -7,12! 7,12'],
  Τ: ['-8,-12 8,-12', '0,-12 0,12'],
  Ω: ['-9,12 -3,12! -8,-2 0,-12 8,-2 3,12! 9,12'],
};

const carved = (word, y, size) =>
  rods(
    [...word].flatMap((letter, i) =>
      LETTERS[letter].map(stroke =>
        curve(stroke).map(([u, v]) => [(u + (i - (word.length - 1) / 2) * 23) * size, y + v * size]),
      ),
    ),
    4 * size,
  );

/** The altar inscribed "To an unknown god". Flipping it would reverse the letters. */
export function unknownGodAltar(pen, {glass = 'cream', trim = 'tan'}) {
  pen
    .glass(box(-94, -230, 188, 200), glass, BRIGHT)
    .wash(carved('ΑΓΝΩΣΤΩ', -182, 1.04), shade('wine', -0.5))
    .wash(carved('ΘΕΩ', -118, 1.9), shade('wine', -0.5));
  pen.glass(slab(-106, -54, 212, 26), trim, BRIGHT);
  pen.glass(box(-118, -30, 236, 30), glass, BRIGHT);
  pen.glass('-84,-252! 0,-296! 84,-252!', glass, BRIGHT).dots([[0, -270]], 8, shade(trim, -1));
  pen.glass(slab(-112, -254, 224, 30), trim, BRIGHT).dots(along('-100,-239 100,-239', 20), 5, shade('brown'));
  for (const flip of [false, true])
    pen
      .at(0, -276, {flip})
      .glass(oval(86, 0, 23), glass, FINE)
      .lines(['70,8 78,-13 99,-6 94,11 82,4 88,-3'], 4);
}

/** Two columns under a broken lintel, and the stump of a third. */
export function ruinedColonnade(pen, {glass = 'cream'}, drawPart) {
  for (const x of [-84, 4])
    drawPart(pen, {part: 'romanColumn', at: [x, -20], scale: 0.75, height: 400, glass, trim: glass});
  pen
    .glass(points('-130,-318 -130,-368 -10,-368 6,-350 30,-354 52,-318'), glass, paned('-60,-380 -52,-310'))
    .lines(['-124,-342 -50,-342 20,-340']);
  pen.glass(points('66,-36 68,-170 84,-150 96,-160 112,-128 114,-36'), glass, paned(...uprights([82, 98])));
  pen.glass(slab(54, -42, 72, 22), glass, BRIGHT);
  pen.glass(box(-136, -22, 272, 22), 'tan', paned(...uprights([-44, 48])));
}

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

export function brokenColumn(pen, {glass = 'cream', height = 220}) {
  const top = pen.at(0, -height);
  top
    .glass(points(`-32,0 -14,20 0,12 14,42 32,36 35,${height} -35,${height}`), glass, {
      ...BRIGHT,
      cuts: ['-40,110 40,112'],
    })
    .lines(uprights(spaced(4, 14)), 3.5, undefined, 0.35);
  pen.glass(box(-50, -24, 100, 24), glass, BRIGHT);
  points('-26,-30 -6,-52 -24,-72 12,-82 28,-108').forEach(([x, y]) => pen.glass(oval(x, y, 15, 12), 'green', FINE));
}
