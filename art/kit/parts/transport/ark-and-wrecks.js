// Noah's ark, and boats and tackle in trouble.
import {grow, join, rod, rods, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, box, oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {archway, inTurn, openings, spaced} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';
import {cabin, hull} from './boats.js';

/** The origin is the middle of the deck, and the door's sill is at 90,176. */
export function openArk(pen, {glass = 'brown', roof = 'ruby'}) {
  cabin(
    pen.bent(([x, y]) => [x * 1.45, y * 0.9]),
    {glass: roof},
  );
  openings(pen, spaced(3, 116), -36, 46, 68, {glass: 'light'});
  hull(pen, {glass, portholes: 0});
  const door = archway(90, 176, 104, 138);
  pen.glass(grow(door, 11), roof, BRIGHT);
  pen.glass(door, 'light', BRIGHT);
}

/** The origin is the middle of its top end; it widens as it runs down to the left. */
export function gangplank(pen, {glass = 'tan', run = 560, drop = 270}) {
  const far = t => [-56 - run * t, drop * 0.55 * t];
  const near = t => [56 - run * t, drop * 1.45 * t];
  const planks = range(11).map(i => {
    const [[x, y], [u, v]] = [far, near].map(edge => edge((i + 1) / 12));
    return points(`${x - 3},${y - 3} ${u + 3},${v + 3}`);
  });
  pen.glass([far(0), near(0), near(1), far(1)], glass, {cuts: planks, tone: 0.4, vary: 0.5, lead: 6});
  pen.glass(rod([near(0), near(1)], 18), 'brown', BRIGHT);
}

function halfHull(pen, glass, trim) {
  const timbers = '0,-130! 130,-138 250,-190! 226,-80 150,-4 10,10! 44,-22! -6,-44! 40,-72! -10,-92! 30,-112!';
  const rail = '-10,-118 130,-126 250,-178';
  pen.glass(timbers, glass, {
    cuts: [
      '-20,-72 130,-80 260,-130',
      '-20,-30 130,-38 250,-84',
      '110,-130 110,-78',
      '160,-88 160,-46',
      '96,-34 96,14',
    ],
    tone: 0.4,
    vary: 0.5,
  });
  pen.glass(within(rod(rail, 30), timbers), trim, FINE).dots(along(rail, 26), 5, shade('gold'));
}

/** Its stern, carved as a swan's neck, is on the left. */
export function splitGrainShip(pen, {glass = 'brown', trim = 'ruby'}, drawPart) {
  const bow = pen.at(44, 0, {turn: -9});
  drawPart(bow, {part: 'rippedSail', at: [80, -60], scale: 0.64, turn: -6, stripe: trim});
  bow.glass(join(taper('232,-150 250,-200 252,-236', 34, 22), oval(244, -244, 22)), 'gold', BRIGHT);
  halfHull(bow, glass, trim);

  const stern = pen.at(-70, 24, {turn: -19, flip: true});
  stern.glass('268,-290! 312,-262! 262,-262!', 'orange', FINE);
  stern
    .glass(
      join(taper('230,-150 232,-204 208,-252 222,-286 250,-282', 44, 26), oval(254, -278, 24, 20)),
      'white',
      BRIGHT,
    )
    .dots([[258, -283]], 4.5);
  halfHull(stern, glass, trim);
}

export function driftingPlank(pen, {glass = 'brown'}) {
  pen
    .glass('-180,-30! 176,-30! 152,-14! 190,0! 158,12! 174,30! -172,30! -152,14! -192,2! -158,-12!', glass, {
      lead: 6,
      tone: 0.8,
    })
    .lines(['-130,-12 -40,-16 50,-8', '-60,14 30,10 126,16', '60,-16 96,-12 130,-16'], 3.5)
    .dots(points('-136,14 138,0'), 5);
}

const PLANKS = ['-330,-160 0,-92 330,-160', '-330,-104 0,-46 330,-104', '-40,-140 -40,-92', '30,-92 30,-46'];

function nailedPatch(pen, glass) {
  pen
    .glass(box(-50, -17, 100, 34), glass, FINE)
    .dots(points('-38,-7 -38,7 38,-7 38,7'), 3.4)
    .lines(['-24,-3 22,-5', '-16,7 26,5'], 2);
}

export function leakyBoat(pen, {glass = 'brown', patches = 'tan'}) {
  pen
    .glass(symmetric('0,-136 180,-152 316,-210! 270,-76 170,-8 0,0'), glass, paned(...PLANKS))
    .wash(points('112,-92 136,-100 144,-120 160,-104 186,-112 176,-90 192,-74 164,-74 148,-58 138,-78'), LEAD)
    .lines(['112,-92 92,-80! 70,-86', '186,-112 208,-112! 226,-134'], 5, LEAD);
  pen.glass(rod('-316,-210 -180,-152 0,-136 180,-152 316,-210', 20), patches, BRIGHT);
  nailedPatch(pen.at(-180, -96, {turn: 36}), patches);
  nailedPatch(pen.at(-180, -96, {turn: -28}), patches);
  nailedPatch(pen.at(-20, -80, {turn: -8}), 'steel');
  ['150,-90! 196,-92 236,-52 244,-4! 216,-4! 200,-56', '148,-88! 184,-62 200,-4! 170,-4! 166,-50'].forEach(spurt =>
    pen.glass(spurt, 'sky', {lead: 4, tone: 0.9}),
  );
}

const SHOAL = [
  {glass: 'orange', fins: 'ruby'},
  {glass: 'white', fins: 'sky'},
  {glass: 'gold', fins: 'orange'},
  {glass: 'rose', fins: 'wine'},
  {glass: 'lime', fins: 'green'},
];
const NETTED = points(
  '-56,70,-14 62,72,-20 -124,138,-30 0,128,8 122,140,16 -160,212,20 -50,194,-8 62,200,-14 166,212,-34 -100,272,14 104,274,10 4,276,-6',
);

/** Hangs from two hands, at -90,0 and 90,0. */
export function burstingNet(pen, {cord = 'cream'}) {
  const bag = symmetric('0,30 90,0! 150,70 226,180 196,284 0,330');
  const mesh = spaced(8, 104).flatMap(x => [1, -1].map(way => `${x * 0.5 - way * 70},0 ${x},170 ${x + way * 130},340`));
  const mouth = '-90,0 0,30 90,0';
  pen.glass(grow(bag, 10), cord, {lead: 6});
  pen.glass(bag, 'night', {lead: 4, tone: -0.5});
  NETTED.forEach(([x, y, turn], i) => fish(pen.at(x, y, {scale: 0.62, turn, flip: i % 3 === 1}), inTurn(SHOAL, i)));
  pen.glass(within(rods(mesh, 6), grow(bag, 8)), cord, {lead: 1.6, tone: 0.4});
  pen.glass(rod(mouth, 16), cord, FINE);
  beads(pen, along(mouth, 48), 12, 'brown');
}

/** The origin is the foot of the mast, and the wind blows to the left. */
export function rippedSail(pen, {glass = 'cream', stripe = 'orange'}) {
  pen.glass(rod('0,0 0,-600', 22), 'brown', {lead: 5});
  pen.glass(
    '-130,-530! 130,-570! 104,-460 30,-370! 26,-416! -44,-340! -40,-400! -126,-336! -108,-394! -206,-360! -156,-440',
    x => inTurn([glass, stripe], Math.round((x + 22) / 66)),
    paned('66,-570 46,-480 26,-412', '0,-560 -16,-470 -41,-396', '-66,-550 -80,-460 -109,-390'),
  );
  pen.glass(rod('-146,-528 146,-572', 18), 'brown', FINE);
}
