// What Israel held and made between Egypt and Mount Sinai.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, star, symmetric, taper} from '../../../engine/shapes.js';
import {fourLegged} from '../../shared/creatures.js';
import {BRIGHT, FINE, beads, points, slab} from '../../shared/ornaments.js';
import {brickwork, spaced} from '../../shared/scenery.js';

const LETTERS = {
  I: {width: 13, strokes: ['0,-11 0,11']},
  V: {width: 25, strokes: ['-8,-11 0,11', '8,-11 0,11']},
  X: {width: 25, strokes: ['-8,-11 8,11', '8,-11 -8,11']},
};

function numeral(text, x, y, size) {
  const letters = [...text].map(letter => LETTERS[letter]);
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

/** Its tips are red from the bowl. */
export function hyssopBunch(pen) {
  for (const turn of [-24, 24, 0]) {
    const sprig = pen.at(0, 0, {turn});
    sprig.glass(rod('0,44 0,-130', 8), 'forest', FINE);
    for (const y of [-50, -78, -106])
      for (const blade of bothSides([`0,${y} 16,${y - 18} 26,${y - 44}`]))
        sprig.glass(petal(blade, 21), 'lime', {lead: 3});
    sprig.glass(petal('0,-122 0,-146 0,-172', 21), 'lime', FINE).dots([[0, -170]], 20, shade('ruby'));
  }
}

export function timbrel(pen, {glass = 'ruby'}) {
  pen.glass(oval(0, 0, 78), glass, BRIGHT);
  pen.glass(oval(0, 0, 56), 'cream', FINE).wash(star(0, 0, 34, 14, 8), shade(glass, 0.6));
  beads(pen, along(oval(0, 0, 76), 80), 15, 'gold');
}

/** The blank-eyed idol, facing right on a stone plinth. */
export function goldenCalf(pen, {plinth = 'grey', height = 300}) {
  const statue = pen.at(-10, -height - 30);
  const head = statue.at(104, -196, {turn: -4});
  const gleam = shade('light', 1);
  pen.glass(box(-124, -height, 248, height), plinth, {cuts: brickwork(-124, -height, 248, height, 60), vary: 0.5});
  pen.glass(slab(-156, -height - 32, 312, 42), 'ruby', BRIGHT).dots(
    spaced(9, 33).map(x => [x, -height - 11]),
    7,
    shade('gold'),
  );
  statue.glass(taper('-104,-166 -134,-146 -136,-76', 10, 20), 'gold', FINE);
  fourLegged(statue, '-116,-140 -90,-182 0,-178 64,-192 108,-160 100,-96 44,-76 -64,-80', 'gold', {
    hind: -80,
    fore: 74,
    height: 104,
    width: 46,
    hoof: 'orange',
  })
    .lines(['-92,-160 -40,-164 20,-160'], 13, gleam)
    .wash(star(-8, -118, 26, 7, 4), gleam);
  for (const horn of bothSides(['20,-42 46,-60 48,-92'])) head.glass(taper(horn, 24, 6), 'light', FINE);
  for (const ear of bothSides(['32,-22 60,-24 88,-12']))
    head.glass(petal(ear, 32), 'gold', FINE).lines([ear], 9, shade('orange'));
  head
    .glass(symmetric('0,-56 40,-42 46,0 34,44 0,56'), 'gold', BRIGHT)
    .features(bothSides(['10,-4 22,-15 35,-6', '10,-4 23,2 35,-6']), 4.5);
  head
    .glass(oval(0, 42, 36, 26), 'gold', {lead: 4.5, tone: 1})
    .dots(points('-13,35 13,35'), 4.5)
    .features(['-16,53 16,53']);
}
