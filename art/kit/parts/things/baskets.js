// Baskets and sacks, with what they carry.
import {minus, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, levels, spaced} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';
import {loaf} from './bread.js';
import {apple, carrot, leafyTurnip, ripeFig} from './food.js';

export function openBreadSack(pen, {glass = 'cream', patch = 'orange'}, drawPart) {
  pen.glass(oval(0, -176, 98, 26), 'umber', DEEP);
  drawPart(pen, {part: 'loaf', at: [-52, -208], scale: 0.72, turn: 62});
  drawPart(pen, {part: 'loaf', at: [52, -212], scale: 0.72, turn: -58});
  drawPart(pen, {part: 'loaf', at: [0, -190], scale: 0.72, turn: -6});
  pen.glass(
    symmetric('0,-160 92,-170! 120,-84 104,-20 56,0 0,2'),
    glass,
    paned('-44,-170 -62,-84 -46,10', '36,-170 52,-84 40,10'),
  );
  pen.glass(rod('-92,-172 0,-156 92,-172', 32), glass, BRIGHT);
  pen
    .at(4, -90, {turn: -10})
    .glass(slab(-27, -25, 54, 50), patch, FINE)
    .lines(['-27,-8 -15,-8', '-27,9 -15,9', '27,-8 15,-8', '27,9 15,9', '0,-25 0,-13', '0,25 0,13'], 4);
}

/** Half woven, with the leaves still standing out of its rim. */
export function plaitedPalmBasket(pen, {glass = 'blond', leaves = 'lime'}) {
  const weave = range(9).flatMap(i =>
    [-1, 1].map(side => `${(i - 4) * 46 - side * 80},-150 ${(i - 4) * 46 + side * 80},10`),
  );
  for (const x of [-84, 84, -52, 52, -18, 18]) {
    const leaf = `${x},-96 ${x * 1.15},-160 ${x * 1.7},${-224 + Math.abs(x) / 4}`;
    pen.glass(petal(leaf, 30), leaves, FINE).lines([leaf], 3, shade('forest'));
  }
  pen.glass(symmetric('0,-120 112,-130! 104,-60 66,-4! 0,2'), glass, {cuts: weave, lead: 5, vary: 0.9});
  pen
    .glass(rod('-110,-130 0,-120 110,-130', 24), 'orange', BRIGHT)
    .lines(range(11).map(i => `${i * 20 - 108},-110 ${i * 20 - 92},-142`));
}

const LEMON = symmetric('0,-27 26,-20 38,-7! 47,0 38,7! 26,20 0,27');
const PORES = points('8,-8 18,0 8,8 20,-12');

export function citrusBasket(pen, {glass = 'brown'}) {
  eachSide(pen, side => side.glass(petal('50,-44 84,-66 108,-96', 32), 'green', FINE));
  points('0,-96 -36,-62 40,-62 66,-24 -66,-26 0,-26').forEach(([x, y], i) => {
    const [outline, peel] = i % 2 ? [oval(0, 0, 35), 'orange'] : [LEMON, 'gold'];
    pen
      .at(x, y, {turn: x / 2})
      .glass(outline, peel, {lead: 4.5, tone: i % 2 ? 0.1 : 0.9})
      .dots(PORES, 2.2, shade(peel, -1))
      .lines(['-24,-4 -18,-15 -6,-20'], 6, shade('white', 1));
  });
  basket(pen, {glass, holds: 'nothing'});
}

/** Seen from above, so that things can be laid inside. The origin is the middle of the opening. */
export function gatheringBasket(pen, {glass = 'brown'}) {
  const weave = range(3).flatMap(row =>
    along(oval(0, 22 + row * 17, 146 - row * 9, 82), 32 - row * 2).map(([x, y]) => {
      const slope = -x / 22;
      return `${x - 12},${y - slope} ${x + 12},${y + slope}`;
    }),
  );
  pen.glass(symmetric('0,0 150,0! 134,80 84,134 0,148'), glass, BRIGHT).lines(weave, 11, shade('tan', 0.6));
  const mouth = pen.bent(([x, y]) => [x, y * 0.6]);
  mouth
    .glass(oval(0, 0, 144), 'chestnut', {cuts: [oval(0, 22, 52), oval(0, 14, 98)], lead: 4, tone: 0.5, vary: 0.3})
    .lines(spokes(0, 22, 14, 170, 22), 4, shade('tan'), 0.45);
  pen.glass(minus(oval(0, 0, 156, 98), oval(0, 0, 138, 80)), 'tan', {lead: 5, tone: -0.2}).lines(
    along(oval(0, 0, 147, 89), 15).map(([x, y]) => `${x - 6},${y + 9} ${x + 6},${y - 9}`),
    3,
  );
}

/** Five loaves and two fish on a tray, set out so that they can be counted. */
export function boysLunch(pen) {
  pen.glass(symmetric('0,-150 104,-124 140,-26! 0,-20'), 'brown', paned(...spokes(0, 0, 0, 190, 24)));
  for (const [x, y] of points('-44,-152 44,-152 -86,-104 0,-104 86,-104'))
    loaf(
      pen.at(x, y).bent(([u, v]) => [u * 0.45, v * 0.6]),
      {},
    );
  eachSide(pen, side => fish(side.at(-64, -52, {scale: 0.6}), {}));
  pen
    .glass(symmetric('0,-26 146,-30! 122,0! 0,4'), 'brown', BRIGHT)
    .dots(along('-120,-14 0,-11 120,-14', 20), 5, shade('tan', 0.6));
}

/** A basket heaped with broken pieces. The origin is the middle of the rim. */
export function crustBasket(pen, {glass = 'brown'}) {
  for (const [x, y, turn] of points('0,-98,-10 -38,-62,-150 40,-62,-30 -70,-22,170 70,-22,10 0,-26,-80')) {
    const piece = pen.at(x, y, {turn});
    piece.glass('18,-30! -20,-28 -40,0 -20,28 18,30!', 'tan', {lead: 4.5, tone: -0.6});
    piece
      .glass(scallop(oval(17, 0, 12, 25), 7), 'cream', {lead: 4, tone: 0.6})
      .dots(points('14,-14 23,-2 13,4 19,16'), 2.6, shade('tan', -0.5));
  }
  basket(pen, {glass, holds: 'nothing'});
}

/** `count` baskets of broken pieces in a row, about the origin. */
export function crustBasketRow(pen, {count = 6, glass}) {
  spaced(count, 250).forEach(x => crustBasket(pen.at(x, 0), {glass}));
}

export function figBasket(pen, {glass = 'brown'}) {
  ripeFig(pen.at(-62, -30, {turn: -20, scale: 0.9}), {});
  ripeFig(pen.at(62, -30, {turn: 20, scale: 0.9}), {});
  ripeFig(pen.at(0, -46), {halved: true});
  basket(pen, {glass, holds: 'nothing'});
}

/** The origin is the middle of the rim. */
export function loavesAndFishBasket(pen, {glass = 'brown'}) {
  for (const [x, y] of points('-32,-78 32,-78 -58,-46 58,-46 0,-44')) loaf(pen.at(x, y, {scale: 0.5, turn: x / 4}), {});
  pen.glass(points('-96,-30 96,-30 104,4 -104,4'), glass, {lead: 4, tone: -1});
  eachSide(pen, side => fish(side.at(60, -24, {scale: 0.58, flip: true, turn: 6}), {}));
  basket(pen, {glass, holds: 'nothing'});
}

export function turnipBasket(pen, {glass = 'brown'}) {
  [-60, 60, 0].forEach(x => leafyTurnip(pen.at(x, -34, {scale: 0.66, turn: x / 4}), {}));
  basket(pen, {glass, holds: 'nothing'});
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

function leafCabbage(pen) {
  pen
    .glass(scallop(oval(0, -44, 38, 48), 15), 'lime', BRIGHT)
    .lines(['0,-30 0,-92', ...bothSides(['4,-30 22,-52 32,-76', '12,-14 34,-28 44,-44'])], 6, shade('cream', 1));
  pen
    .glass(symmetric('0,-56 14,-20 36,20 30,60 0,66'), 'white', FINE)
    .lines(bothSides(['6,-14 14,20 12,56']), 3, shade('green'));
}

function aubergine(pen) {
  pen
    .glass(symmetric('0,-70 22,-56 30,-10 40,36 0,72'), 'violet', BRIGHT)
    .lines(['14,-34 18,-4 24,26'], 8, shade('white'));
  pen.glass(rod('0,-64 4,-92', 12), 'green', FINE);
  pen.glass(star(0, -60, 28, 14, 6), 'green', FINE);
}

export function vegetableBasket(pen, {glass = 'brown'}) {
  leafCabbage(pen.at(4, -42));
  carrot(pen.at(-78, -26, {turn: -26, scale: 0.85}), {});
  carrot(pen.at(-46, -22, {turn: -12, scale: 0.85}), {});
  aubergine(pen.at(70, -24, {turn: 22, scale: 0.9}));
  basket(pen, {glass, holds: 'nothing'});
}

/** `cup` puts Joseph's silver cup in the grain. */
export function openGrainSack(pen, {glass = 'tan', cup = false}) {
  const grains = range(3).flatMap(row =>
    spaced(6 - row, 21).map(x => `${x - 4},${-180 - row * 15} ${x + 4},${-190 - row * 15}`),
  );
  pen.glass(
    symmetric('0,-170 70,-170! 96,-80 84,-8 0,2'),
    glass,
    paned('-34,-170 -50,-80 -38,8', '34,-170 50,-80 38,8'),
  );
  if (cup)
    pen
      .at(8, -206, {turn: 12})
      .glass(symmetric('0,-124 50,-124! 42,-78 11,-52! 10,-24 30,0! 0,0'), 'silver', paned(...levels([-102, -52])))
      .dots(along('-44,-113 44,-113', 22), 5, shade('blue'))
      .lines(['-28,-96 -24,-78 -10,-62'], 9, shade('white', 1));
  pen.glass(scallop('-68,-168! -40,-206 0,-220 40,-206 68,-168!', 8), 'gold', BRIGHT).lines(grains, 6, shade('brown'));
  pen.glass(rod('-72,-166 0,-156 72,-166', 30), glass, {lead: 5.5, tone: 0.9});
}

/** A basket of building stones, centred on its rim. */
export function stonePannier(pen, {glass = 'orange', stone = 'cream'}) {
  points('-64,-46 2,-48 -32,-90').forEach(([x, y]) =>
    pen
      .at(x, y, {turn: x / 12})
      .glass(slab(0, 0, 64, 52, 5), stone, BRIGHT)
      .lines(['12,14 32,12', '30,28 52,26'], 3),
  );
  pen
    .glass('-70,0! 70,0! 62,60 44,84! -44,84! -62,60', glass, paned(...levels([32, 58])))
    .lines([-44, -22, 0, 22, 44].map(x => `${x},4 ${x * 0.8},84`));
  pen.glass(rod('-70,0 70,0', 17), 'brown', BRIGHT);
}
