// Bread, fruit and the baskets that carry them.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points} from '../../shared/ornaments.js';
import {fish} from '../animals/water.js';

export function bread(pen) {
  pen.glass(oval(0, 14, 70, 20), 'teal', {lead: 5, tone: 0.5});
  pen
    .glass('-50,12! -38,-18 0,-30 38,-18 50,12! 0,20', 'tan', {lead: 5})
    .lines(['-28,-12 -20,-4 -18,8', '-4,-20 4,-8 6,6', '20,-16 28,-6 30,6'], 4);
}

export function loaf(pen, {glass = 'tan'}) {
  pen
    .glass('-94,22 -70,-28 0,-48 70,-28 94,22 0,44', glass, {lead: 6, tone: -0.5})
    .lines(['-58,-28 -42,-8 -38,16', '-12,-40 4,-16 8,14', '34,-34 50,-14 52,12'], 15, shade('cream'), 1)
    .lines(['-88,22 0,38 88,22'], 12, shade('brown'), 0.5);
}

export function apple(pen, {glass = 'ruby'}) {
  pen.glass(rod('0,-30 -4,-58', 8), 'brown', FINE);
  pen.glass(petal('0,-44 20,-60 44,-60', 20), 'lime', FINE);
  pen
    .glass(symmetric('0,-30 26,-40 46,-8 24,40 0,38'), glass, BRIGHT)
    .lines(['-20,-26 -32,-10 -28,10'], 8, shade('white'));
}

export function egg(pen, {glass = 'ruby'}) {
  pen
    .glass('0,-58 34,-28 42,20 0,54 -42,20 -34,-28', glass, BRIGHT)
    .dots(along('-42,8 0,16 42,8', 14), 4, shade('gold'))
    .lines(['-8,-44 -22,-28 -26,-8'], 8, shade('white'));
}

export function pomegranate(pen) {
  pen.glass(join(oval(0, 0, 60, 56), points('-14,-48 -24,-80 -8,-68 0,-84 8,-68 24,-80 14,-48')), 'ruby', BRIGHT);
  pen
    .glass(petal('4,-42 12,0 4,46', 50), 'cream', FINE)
    .dots(points('7,-24 2,-10 19,-10 0,6 16,6 10,22'), 6.5, shade('ruby'));
}

export function carrot(pen) {
  [-28, 28, 0].forEach(x => pen.glass(petal(`0,-30 ${x / 2},-66 ${x},-100`, 22), 'green', FINE));
  pen
    .glass(symmetric('0,-44 24,-30 18,30 0,96'), 'orange', BRIGHT)
    .lines(['-22,-14 0,-12', '2,12 20,10', '-14,38 2,40']);
}

const FILLINGS = {
  vegetables: (pen, i) =>
    i < 4
      ? carrot(pen.at(0, 0, {scale: 0.7, turn: i % 2 ? 24 : -24}))
      : pen.glass(scallop(oval(0, -4, 24), 12), 'lime', paned('0,40 -14,-4 0,-44', '0,40 18,0 14,-44')),
  bread: (pen, i) => loaf(pen.at(0, 0, {scale: 0.52, turn: i % 2 ? 24 : -24}), {}),
  fruit: (pen, i) => apple(pen.at(0, 0, {scale: 0.74}), {glass: ['ruby', 'lime', 'orange'][i % 3]}),
  fish: (pen, i) => fish(pen.at(0, 0, {scale: 0.5, turn: -50, flip: i % 2 === 0}), {}),
  manna: pen => beads(pen, points('0,-14 -22,0 22,0 -14,20 14,20 0,4'), 16, 'white', 'cream'),
};

/** `holds` is bread, fruit, vegetables, fish, manna or "nothing". The origin is the middle of the rim. */
export function basket(pen, {glass = 'brown', holds = 'bread', handle}) {
  if (handle) pen.glass(rod('-96,0 -72,-104 0,-140 72,-104 96,0', 16), glass, BRIGHT);
  if (holds !== 'nothing')
    points('-30,-54 32,-54 -60,-18 60,-18 0,-18').forEach(([x, y], i) => FILLINGS[holds](pen.at(x, y), i));
  const weave = range(4).flatMap(row => range(6).map(i => [i * 38 - 114 + (row % 2) * 19, 22 + row * 18]));
  pen.glass(symmetric('0,0 106,0! 94,54 66,90! 0,92'), glass, BRIGHT).lines(
    weave.map(([x, y]) => `${x},${y} ${x + 30},${y}`),
    12,
    shade('tan', 0.6),
  );
  pen.glass(rod('-104,2 104,2', 20), glass, BRIGHT).lines(range(12).map(i => `${i * 18 - 104},10 ${i * 18 - 94},-6`));
}
