// Marks left in sand and snow. Each ground has its origin in the middle of its far edge.
import {grow, join, rods} from '../../../engine/cut.js';
import {oval, range} from '../../../engine/shapes.js';
import {paned, points} from '../../shared/ornaments.js';

const letterA = x => [`${x - 17},26! ${x},-26! ${x + 17},26!`, `${x - 10},10 ${x + 10},10`];
const MARIA = [
  '-116,26! -112,-26! -95,10! -78,-26! -74,26!',
  ...letterA(-40),
  '-6,26! -6,-26! 16,-22 18,-4 -4,2! 24,26!',
  '43,-26 43,26',
  ...letterA(78),
];

/** A beach with a poem to Mary traced at `poem`. */
export function writtenBeach(pen, {glass = 'tan', poem = [180, 230]}) {
  const shore = '-420,30! -240,4 -60,30 120,6 280,26 420,0! 420,420! -420,420!';
  pen.glass(grow(shore, 18), 'white', {lead: 5});
  pen.glass(shore, glass, {...paned('-430,90 -100,110 160,70 430,84'), tone: 0.8});
  const sand = pen.at(...poem, {turn: -4});
  sand.glass(rods(MARIA, 9), 'chestnut', {lead: 1});
  const verses = [58, 88].map(y =>
    range(13)
      .map(i => `${-108 + i * 16},${y + (i % 2) * 9}`)
      .join(' '),
  );
  sand.glass(rods(verses, 5), 'brown', {lead: 1});
}

/** Snow crossed by bare feet, nearest step first. */
export function troddenSnow(pen, {glass = 'steel', steps = points('-30,340 40,260 -20,170 36,90')}) {
  pen.glass('-420,10! -200,-16 100,12 420,-12! 420,420! -420,420!', 'white', {lead: 5.5, tone: 0.6});
  const sole = join(
    '-18,-30 4,-34 20,-18 16,14 10,42 -8,44 -12,26 -6,4',
    oval(-14, -48, 9, 11),
    ...points('3,-48 15,-43 25,-33').map(([x, y]) => oval(x, y, 5.5)),
  );
  steps.forEach(([x, y], i) =>
    pen.at(x, y, {flip: i % 2 === 0, turn: 8, scale: 1 - i * 0.1}).glass(sole, glass, {lead: 3, tone: -0.7}),
  );
}
