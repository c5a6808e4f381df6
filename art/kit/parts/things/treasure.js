// Jewels, caskets and precious gifts.
import {rod, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {inTurn, uprights} from '../../shared/scenery.js';
import {coin} from './money.js';
import {scallopShell} from './travel.js';

/** Points of light to lay behind something precious. */
export function pointedLustre(pen, {glass = 'light'}) {
  pen.glass(star(0, 0, 170, 112, 14), glass, {cuts: spokes(0, 0, 0, 180, 14, 0.5), lead: 5, tone: 0.4, vary: 0.5});
}

/** An open chest, half out of the soil. */
export function unearthedChest(pen, {glass = 'ruby'}) {
  pen.glass('-128,-120! -136,-220 -90,-262 90,-262 136,-220 128,-120!', glass, {lead: 6, tone: 0.2});
  pen.glass('-106,-120! -112,-212 -80,-240 80,-240 112,-212 106,-120!', 'wine', {lead: 4.5, tone: -0.6});
  points('-22,-196 26,-192 -62,-168 66,-166 -16,-160 30,-156 -100,-136 102,-134 -54,-130 0,-126 56,-128').forEach(
    spot => coin(pen.at(...spot, {scale: 1.05}), {}),
  );
  [
    [-44, -156, 'green'],
    [50, -152, 'sky'],
  ].forEach(([x, y, gem]) => pen.glass(star(x, y, 25, 25, 3), gem, {...FINE, cuts: spokes(x, y, 0, 30, 3)}));
  pen.glass(box(-130, -120, 260, 124), glass, paned('-140,-56 140,-56'));
  [-98, 74].forEach(x => pen.glass(box(x, -120, 24, 124), 'gold', FINE).dots(points(`${x + 12},-80 ${x + 12},-44`), 4));
  pen.glass(slab(-138, -126, 276, 24), 'gold', BRIGHT);
  pen
    .glass(slab(-24, -108, 48, 56), 'gold', FINE)
    .dots([[0, -86]], 8, LEAD)
    .lines(['0,-86 0,-62'], 8, LEAD, 1);
  pen
    .glass(scallop('-170,14 -130,-10 0,4 130,-10 170,14 0,34', 18), 'chestnut', {lead: 6, tone: 0.5})
    .dots(points('-130,6 -70,18 -10,14 50,20 120,4'), 5, shade('tan'), 0.7);
}

function cutGem(pen, glass) {
  pen
    .glass(star(0, 0, 30, 30, 3), glass, FINE)
    .lines(spokes(0, 0, 14, 30, 6), 2.5)
    .wash(star(0, 0, 15, 15, 3), shade('white', 1), 0.55);
}

export function gemRing(pen, {glass = 'gold', jewel = 'ruby'}) {
  pen.glass(hoop(0, 0, 52, 19), glass, BRIGHT);
  pen.glass(oval(0, -48, 32, 18), glass, FINE);
  cutGem(pen.at(0, -70, {turn: 30}), jewel);
}

export function brimmingJewelBox(pen, {glass = 'ruby', jewels = ['green', 'rose', 'sky', 'violet', 'orange']}) {
  pen.glass(slab(-108, -118, 216, 130, 36), 'gold', BRIGHT);
  pen.glass(slab(-92, -102, 184, 110, 26), 'cream', DEEP);
  points('-34,-56 34,-58 -66,-20 0,-22 66,-20').forEach(([x, y], i) =>
    cutGem(pen.at(x, y, {turn: x, scale: 1.15}), inTurn(jewels, i)),
  );
  pen.glass(slab(-110, 0, 220, 88), glass, paned(...uprights([-66, 66])));
  pen.glass(slab(-116, -6, 232, 20), 'gold', FINE);
  beads(pen, along('-50,-4 -36,38 0,56 36,38 50,-10', 19), 10, 'white');
}

export function cofferOfGold(pen, {glass = 'ruby'}) {
  pen.glass(symmetric('0,-112 70,-104 104,-60 104,0! 0,0'), glass, {lead: 6, tone: -0.8});
  for (const [x, y] of points('0,-66 -42,-44 42,-44 0,-28 -76,-12 76,-12 -28,-4 28,-4')) coin(pen.at(x, y), {});
  pen.glass(slab(-108, 0, 216, 88), glass, BRIGHT);
  [4, 84].forEach(y => pen.glass(rod(`-106,${y} 106,${y}`, 20), 'gold', FINE));
  beads(pen, points('-62,44 0,44 62,44'), 17, 'sky', 'white');
}

export function frankincenseBowl(pen, {glass = 'gold'}) {
  for (const wisp of [
    '-30,-20 -48,-66 -30,-104 -48,-146',
    '30,-20 48,-60 34,-96 52,-130',
    '0,-20 -10,-78 12,-130 -4,-196',
  ])
    pen.glass(petal(wisp, 28), 'white', FINE);
  beads(pen, points('-18,-26 18,-26 -50,-10 50,-10 -17,-6 17,-6'), 18, 'cream', 'light');
  pen.glass(
    symmetric('0,0 82,0! 62,48 16,70! 16,86! 46,108! 0,108'),
    glass,
    paned(...bothSides(['30,-4 24,44 6,72']), '-30,72 30,72'),
  );
  pen.glass(rod('-80,2 80,2', 22), 'ruby', FINE).dots(along('-80,2 80,2', 23), 5, shade('cream'));
}

export function silverBars(pen, {glass = 'steel'}) {
  for (const [x, y] of points('-94,-16 -10,-16 74,-16 -52,-60 32,-60 -10,-104')) {
    const bar = pen.at(x, y);
    bar.glass(points('42,0 30,-44 60,-74 72,-34'), glass, {lead: 4, tone: -0.5});
    bar.glass(points('-30,-44 4,-74 60,-74 30,-44'), 'white', {lead: 4, tone: 0.6});
    bar
      .glass(points('-42,0 -30,-44 30,-44 42,0'), glass, {lead: 4, tone: 0.4})
      .wash(star(0, -22, 16, 5, 4), shade('white', 1));
  }
  pen
    .glass('-152,-22! 156,-22! 140,4 116,14! -112,14! -136,4', 'ruby', {lead: 5, tone: 0.3})
    .dots(points('-98,-4 -48,-4 2,-4 52,-4 102,-4'), 6, shade('gold'));
}

export function pearl(pen, {glass = 'rose'}) {
  scallopShell(pen.at(0, -26, {scale: 0.9}), {glass});
  pen.glass(symmetric('0,20 108,16! 70,62 0,76'), glass, paned(...bothSides(['20,16 16,80', '64,16 46,76'])));
  pen.glass(oval(0, 0, 44), 'white', BRIGHT).lines(['32,-10 20,22 -12,32'], 10, shade('sky', 0.7));
}
