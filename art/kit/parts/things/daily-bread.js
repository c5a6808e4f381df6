// Bread from God's hand: manna, the vessels it is gathered in, and the pieces left over from the loaves.
import {grow, minus, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, paned, points} from '../../shared/ornaments.js';
import {eachSide, spaced} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';
import {basket, loaf} from './food.js';

function flake(pen, x, y, scale = 1) {
  pen
    .at(x, y, {scale, turn: jitter(x, y) * 28})
    .glass(grow(points('-28,0 -14,-15 2,-12 16,-18 29,0 16,15 -12,17'), 6), 'white', {lead: 4, tone: 0.8})
    .lines(['-32,4 -12,19 16,17 32,2'], 10, shade('light', -0.2), 0.8)
    .dots(points('-17,-2 -8,-9 -3,3 8,-4 17,-9 16,4'), 1.6, shade('tan'));
}

/** One handful, about the origin. */
export function mannaHandful(pen) {
  for (const [x, y] of points('0,-44 -30,-16 30,-16 -52,16 52,16 0,10 -26,42 28,42')) flake(pen, x, y);
}

/** `rows` of `count` flakes, growing as they come nearer. The origin is the middle of the farthest row. */
export function mannaFrost(pen, {count = 8, rows = 4, gap = 92}) {
  for (const row of range(rows))
    for (const x of spaced(count - (row % 2), gap))
      flake(pen, x + jitter(x, row) * 20, row * 58 + jitter(row, x) * 14, 0.5 + row * 0.08);
}

export function heapedMannaJar(pen, {glass = 'gold', band = 'ruby'}) {
  mannaHandful(pen.at(0, -190, {scale: 0.74}));
  eachSide(pen, side => side.glass(rod('56,-146 100,-138 82,-88', 16), glass, BRIGHT));
  pen.glass(symmetric('0,-164 56,-164! 60,-142 88,-92 70,-30 44,0! 0,0'), glass, paned('-90,-40 0,-28 90,-40'));
  pen
    .glass('-84,-112! 0,-102 84,-112! 88,-78! 0,-66 -88,-78!', band, BRIGHT)
    .dots(along('-80,-94 0,-84 80,-94', 23), 6, shade('cream'));
  pen.glass(rod('-62,-166 0,-162 62,-166', 20), glass, BRIGHT);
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
