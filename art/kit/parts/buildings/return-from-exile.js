// Jerusalem after the exile: the wall going up, and the Law read from a platform.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {box, curve, oval, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {corners, eachSide, inTurn, spaced, uprights} from '../../shared/scenery.js';

const LETTERS = {
  bet: ['-7,-8 5,-8! 5,8', '-8,8 8,8'],
  he: ['-7,-8 7,-8! 7,8', '-6,0 -6,8'],
  vav: ['-3,-8 2,-8! 2,8'],
  yod: ['-3,-8 2,-8! 2,-1'],
  lamed: ['-6,-14 -6,-7! 6,-7! 0,8'],
  mem: ['-8,-8 -4,-3', '-7,8 -3,-6 3,-8 7,-3 7,8! 0,8'],
  nun: ['-2,-8 4,-8! 4,8! -4,8'],
  ayin: ['7,-8 4,4 -8,9', '-5,-8 -1,6'],
  tsadi: ['-6,-8 6,8! -7,8', '7,-8 1,0'],
  qof: ['-7,-8 7,-8! 6,1 1,7', '-6,-1 -6,14'],
  resh: ['-7,-8 2,-8 6,-3 6,8'],
  shin: ['-8,-8 -5,8! 4,8! 8,-8', '0,-8 -1,0 -5,3'],
  tav: ['-7,-8 7,-8! 7,8', '-4,-8 -4,8! -8,8'],
};

/** Deuteronomy 33:4, "Moses gave us the Law", in two columns read from the right. */
const VERSE = [
  ['tav vav resh he', 'tsadi vav he - lamed nun vav', 'mem shin he'],
  ['mem vav resh shin he', 'qof he lamed tav', 'yod ayin qof bet'],
];

function lineOfHebrew(line, middle, y) {
  const names = line.split(' ');
  return spaced(names.length, -27, middle).flatMap((x, i) =>
    (LETTERS[names[i]] ?? []).map(stroke => curve(stroke).map(([u, v]) => [x + u * 1.2, y + v * 1.7])),
  );
}

/** One squared stone, centred on the origin. */
export function dressedStone(pen, {glass = 'tan', tone = 0.4}) {
  pen
    .glass(slab(-66, -38, 132, 76, 7), glass, {lead: 6.5, tone})
    .wash(corners('-66,38 -52,24 52,24 52,-24 66,-38 66,38'), shade('brown'), 0.3)
    .lines(['-36,-4 -22,-16', '12,12 28,-2'], 3, undefined, 0.35);
}

/** Runs right from the origin. `courses` counts the stones in each, from the ground up. */
export function halfBuiltWall(pen, {courses = [4, 3, 1], glass = ['tan', 'cream', 'tan']}) {
  courses.forEach((count, row) =>
    range(count).forEach(i =>
      dressedStone(pen.at(i * 132 + (row % 2 ? 0 : 66), -38 - row * 76), {
        glass: inTurn(glass, i + row * 2),
        tone: jitter(i, row) * 0.7,
      }),
    ),
  );
}

/** Open wide, with its lower handles 250 to either side of the origin. */
export function greatLawScroll(pen) {
  const sheet = pen.glass('-240,-290! 0,-278 240,-290! 240,-66! 0,-54 -240,-66!', 'cream', {
    ...paned(...uprights([0])),
    tone: 0.7,
    vary: 0.2,
  });
  const writing = VERSE.flatMap((lines, column) =>
    lines.flatMap((line, row) => lineOfHebrew(line, 108 - column * 216, row * 60 - 228)),
  );
  sheet.wash(rods(writing, 5.5));
  eachSide(pen, side => {
    side.glass(rod('250,-346 250,50', 22), 'brown', BRIGHT);
    side.glass(slab(216, -298, 68, 240), 'cream', {...paned('262,-310 262,-50'), tone: -0.4});
    [-304, -54].forEach(y => side.glass(slab(204, y - 10, 92, 20), 'gold', FINE));
    side.glass(oval(250, -354, 19), 'gold', FINE);
  });
}

/** The origin is the middle of its deck. */
export function plankPlatform(pen, {glass = 'brown'}) {
  pen.glass(box(-180, 20, 360, 220), glass, {cuts: uprights(spaced(5, 60)), tone: -0.5, vary: 0.4});
  eachSide(pen, side => side.glass(rod('-160,40 160,220', 28), glass, BRIGHT));
  eachSide(pen, side => side.glass(box(150, 20, 40, 220), glass, BRIGHT));
  pen
    .glass(slab(-210, -6, 420, 42), 'tan', {tone: -0.4})
    .lines(['-150,10 -80,16 -10,10', '20,22 80,16 150,22'], 3, undefined, 0.5)
    .dots(corners('-172,15 172,15'), 6);
}
