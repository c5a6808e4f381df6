// Letters, tablets and pens.
import {rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, range, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced} from '../../shared/scenery.js';

export function letter(pen, {glass = 'ruby'}) {
  pen.glass(slab(-96, -62, 192, 124), 'cream', paned('-100,64 0,-10! 100,64'));
  pen.glass(points('-94,-60 94,-60 0,18'), 'cream', FINE);
  pen.glass(scallop(oval(0, 12, 15), 7), glass, FINE).wash(star(0, 12, 12, 4, 4), shade('light'));
}

export function quill(pen, {glass = 'white'}) {
  pen
    .glass(
      '4,-20! -16,-70 -4,-120! 8,-112! 4,-140 70,-216! 78,-150 66,-108! 52,-104! 60,-90 38,-46',
      glass,
      paned('2,-10 28,-110 72,-220'),
    )
    .lines(['14,-66 -4,-92', '18,-62 44,-76', '36,-136 22,-158', '42,-132 66,-150'], 2.5);
  pen.glass(taper('8,-40 0,10 -8,74', 15, 5), 'tan', FINE);
}

export function romanWaxTablet(pen, {glass = 'tan', wax = 'wine'}) {
  pen.glass(slab(-104, -78, 208, 156), glass, paned('-110,-84 110,84', '110,-84 -110,84'));
  pen
    .glass(slab(-82, -56, 164, 112, 4), wax, {lead: 4.5, tone: -0.2})
    .feature(
      rods(
        [
          '-68,16 -49,-36! -30,16',
          '-60,0 -38,0',
          '-14,-12 10,-18 8,-32 -14,-36! -14,16! 12,11 14,-4 -14,-12',
          '66,-30 44,-34 31,-10 44,14 66,10',
        ],
        7,
      ),
      shade('light', 0.6),
    );
}

const GREEK_CAPITALS = {
  Α: ['-18,24 0,-24', '0,-24 18,24', '-13,8 13,8'],
  Γ: ['-12,26 -12,-26', '-15,-22 18,-22'],
  Π: ['-14,26 -14,-26', '-20,-22 20,-22', '14,26 14,-26'],
  Η: ['-14,26 -14,-26', '-16,0 16,0', '14,26 14,-26'],
};

/** Its large word is the Greek for love. */
export function unrolledEpistle(pen, {ink = 'ruby'}) {
  const sheet = pen.glass('-180,-84! 0,-78 180,-84! 180,84! 0,90 -180,84!', 'cream', {lead: 6, tone: 0.8});
  const scrawl = (from, y, strokes) =>
    range(strokes)
      .map(i => `${from + i * 9},${y + (i % 2) * 7}`)
      .join(' ');
  sheet.lines([scrawl(-140, -54, 11), ...[-140, -42, 56].map(x => scrawl(x, 56, 10))], 4);
  [...'ΑΓΑΠΗ'].forEach((capital, i) =>
    GREEK_CAPITALS[capital].forEach(stroke =>
      sheet.wash(
        taper(stroke, 10).map(([x, y]) => [x + i * 54 - 108, y + 6]),
        shade(ink, -0.4),
      ),
    ),
  );
  eachSide(pen, side => {
    side.glass(slab(166, -96, 46, 192, 16), 'cream', DEEP);
    side.glass(oval(189, 88, 23, 15), 'tan', FINE).lines(['176,88 190,81 200,89 188,94'], 3);
  });
}

export function reedPen(pen, {glass = 'cream'}) {
  pen
    .glass('-10,-150! 10,-128! 9,56! 0,96! -9,56!', glass, {
      ...FINE,
      cuts: ['-12,-96 12,-96', '-12,-46 12,-46'],
      vary: 0.2,
    })
    .wash(oval(0, 92, 14, 26));
}

export function clayInkpot(pen, {glass = 'teal'}) {
  pen
    .glass(symmetric('0,-74 26,-74! 24,-60! 44,-34 32,0! 0,0'), glass, BRIGHT)
    .lines(['-42,-36 0,-28 42,-36'], 8, shade('gold'));
  pen.glass(oval(0, -74, 31, 13), glass, FINE).wash(oval(0, -74, 21, 7));
}

const LETTERS = {
  I: {width: 13, strokes: ['0,-11 0,11']},
  V: {width: 25, strokes: ['-8,-11 0,11', '8,-11 0,11']},
  X: {width: 25, strokes: ['-8,-11 8,11', '8,-11 -8,11']},
};

function numeral(text, x, y, size) {
  const letters = [...text].map(character => LETTERS[character]);
  const span = some => some.reduce((sum, {width}) => sum + width, 0);
  const lines = letters.flatMap(({width, strokes}, i) => {
    const middle = span(letters.slice(0, i)) + (width - span(letters)) / 2;
    return strokes.map(stroke => points(stroke).map(([u, v]) => [x + (middle + u) * size, y + v * size]));
  });
  return rods(lines, 5.5 * size);
}

/** Three commandments for the love of God, and seven for the love of neighbour. */
export function numberedTablets(pen, {glass = 'silver'}) {
  for (const [x, numbers, gap, size] of [
    [-76, ['I', 'II', 'III'], 70, 1.7],
    [76, ['IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'], 35, 1],
  ]) {
    const stone = pen.at(x, 0).glass(symmetric('0,-150 54,-130 76,-78! 76,146! 0,146'), glass, {tone: 0.7 - x / 300});
    spaced(numbers.length, gap, -4).forEach((y, i) => stone.feature(numeral(numbers[i], 0, y, size)));
  }
}

export function pencilStub(pen, {glass = 'gold'}) {
  pen.glass(slab(-24, 50, 48, 50, 14), 'rose', BRIGHT);
  pen.glass(points('-24,-108 0,-176 24,-108'), 'cream', BRIGHT).wash(box(-20, -180, 40, 32), shade('raven'));
  pen.glass(symmetric('0,-116! 9,-106! 24,-114! 24,52! 0,52'), glass, paned('-9,-120 -9,60', '9,-120 9,60'));
  pen.glass(box(-26, 48, 52, 20), 'steel', FINE).lines(['-26,58 26,58'], 3);
}
