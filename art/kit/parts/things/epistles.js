// What an apostle writes a letter with.
import {shade} from '../../../engine/palette.js';
import {oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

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
  [...'ΑΓΑΠΗ'].forEach((letter, i) =>
    GREEK_CAPITALS[letter].forEach(stroke =>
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
