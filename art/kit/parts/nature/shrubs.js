// Shrubs and wild flowers, growing up from the origin.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, polar, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {archway, eachSide, spaced, uprights} from '../../shared/scenery.js';
import {daisy, leaf} from './plants.js';

function stalks(pen, drawHead) {
  for (const [turn, scale] of [
    [-24, 0.8],
    [24, 0.76],
    [0, 1],
  ]) {
    const stem = pen.at(0, 0, {turn, scale});
    stem.glass(rod('0,0 4,-70 0,-140', 8), 'green', {lead: 3.5, tone: 0.5});
    drawHead(stem.at(0, -150));
  }
  bothSides(['0,0 36,-26 62,-66']).forEach(line => pen.glass(petal(line, 20), 'green', {lead: 4, tone: 0.3}));
}

export function cactus(pen, {glass = 'green', flower = 'rose'}) {
  const arms = ['0,-100 -50,-108 -64,-140 -64,-196', '0,-140 50,-148 62,-180 62,-226'];
  pen
    .glass(rods(arms, 36), glass, {lead: 6})
    .lines(arms, 3, undefined, 0.4)
    .dots(
      arms.flatMap(arm => along(arm, 20)),
      2.5,
      shade('light'),
    );
  pen.glass(archway(0, 0, 58, 290), glass, {cuts: uprights([-10, 10]), tone: x => 0.4 - x / 40, vary: 0, lead: 6}).dots(
    [-19, 0, 19].flatMap(x => along(`${x},${x} ${x},-280`, 28)),
    2.5,
    shade('light'),
  );
  daisy(pen.at(0, -292, {scale: 0.8}), {glass: flower});
}

export function reeds(pen, {glass = 'brown'}) {
  stalks(
    pen.bent(([x, y]) => [x, y * 1.4]),
    head =>
      head
        .glass(join(rod('0,20 0,-20', 24), rod('0,0 0,-46', 5)), glass, {lead: 4.5, tone: 0.3})
        .lines(['-4,18 -4,-20'], 4, shade(glass, 1)),
  );
}

export function bush(pen, {glass = 'green', flowers, berries}) {
  pen.glass(scallop('-76,-16! -60,-74 0,-104 60,-74 76,-16!', 17), glass, {tone: -0.7, lead: 6});
  spaced(7, 27).forEach(turn => leaf(pen.at(...polar(0, -16, 32, turn), {turn, scale: 0.85}), {glass, tone: 0.7}));
  for (const spot of points('-52,-44 0,-80 52,-44 0,-26')) {
    if (flowers) daisy(pen.at(...spot, {scale: 0.7}), {glass: flowers});
    if (berries) pen.glass(oval(...spot, 11), berries, {lead: 4, tone: 0.5});
  }
}

export function tallSunflower(pen, {glass = 'gold'}) {
  pen.glass(rod('0,0 8,-120 0,-240', 13), 'green', {lead: 4.5});
  [-60, 60, -54].forEach((turn, i) => leaf(pen.at(5, -40 - i * 42, {turn, scale: 1.15})));
  spokes(0, -250, 20, 82, 14).forEach((line, i) =>
    pen.glass(petal(line.join(' '), 26), glass, {lead: 3.5, tone: (i % 2) * 0.6}),
  );
  pen.glass(oval(0, -250, 36), 'chestnut', {lead: 4.5}).dots(
    range(30).map(i => polar(0, -250, 5.6 * Math.sqrt(i), i * 137.5)),
    2.4,
    shade('tan'),
  );
}

export function shamrocks(pen, {glass = 'green'}) {
  stalks(pen, head =>
    [-105, 105, 0].forEach(turn =>
      head
        .at(0, 0, {turn})
        .glass(symmetric('0,-36 12,-46 25,-34 0,0'), glass, {lead: 4, tone: 0.7})
        .lines(['0,-4 0,-32'], 3, shade('light')),
    ),
  );
}

export function tulips(pen, {glass = 'ruby'}) {
  stalks(pen, head => {
    head.glass(petal('0,16 0,-52', 36), glass, {lead: 4, tone: -0.4});
    eachSide(head, (side, flip) =>
      side.glass('-4,20! -2,-16 28,-46! 30,-4 18,16', glass, {lead: 4, tone: flip ? 0.8 : 0.2}),
    );
  });
}

export function poppies(pen, {glass = 'ruby'}) {
  stalks(pen, head => {
    range(4).forEach(i => head.glass(oval(...polar(0, 0, 18, 45 + i * 90), 21), glass, {lead: 3.5, tone: i * 0.25}));
    head.glass(oval(0, 0, 11), 'black', {lead: 3}).dots([[0, 0]], 4, shade('lime'));
  });
}

export function daffodils(pen, {glass = 'light', cup = 'orange'}) {
  stalks(pen, head => {
    spokes(0, 0, 0, 44, 6).forEach(line => head.glass(petal(line.join(' '), 25), glass, {lead: 3.5}));
    head.glass(scallop(oval(0, 0, 11), 6), cup, {lead: 3, tone: 0.5}).dots([[0, 0]], 5, shade(cup, -1));
  });
}

export function waterLily(pen, {glass = 'rose'}) {
  pen.glass(oval(0, -8, 96, 24), 'green', {cuts: spokes(0, -8, 0, 110, 6), lead: 5});
  [-72, 72, -38, 38, 0].forEach(turn =>
    pen
      .at(0, -14, {turn})
      .glass(petal('0,0 0,-90', 42), glass, {lead: 4, tone: 0.9 - Math.abs(turn) / 70})
      .lines(['0,-8 0,-54'], 3, shade(glass, -1)),
  );
}

export function papyrusClump(pen, {glass = 'lime'}) {
  const threads = spaced(5, 22).map(x => `0,0 ${x},-84`);
  for (const [x, y] of points('-70,-270 4,-370 74,-250')) {
    pen.glass(rod(`${x / 5},0 ${x / 2},${y * 0.6} ${x},${y}`, 12), 'green', FINE);
    const tuft = pen.at(x, y, {turn: x / 4});
    tuft.glass(symmetric('0,-88 36,-80 62,-58! 26,-30 6,6! 0,6'), glass, BRIGHT).lines(threads, 4, shade('forest'));
    tuft.glass(symmetric('0,-30! 8,-16! 20,-24! 9,8! 0,8'), 'orange', FINE);
  }
  for (const x of [-84, 84, -34, 38])
    pen.glass(petal(`${x / 6},4 ${x / 2},-90 ${x},${Math.abs(x) - 236}`, 28), 'green', FINE);
}
