// Trees of many lands, about 350 high, growing up from the origin.
import {join, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {bothSides, box, oval, petal, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, inTurn, spaced, twinCorners} from '../../shared/scenery.js';
import {palm} from './plants.js';

function boughs(pen, glass, girth = 40) {
  pen
    .glass(
      join(
        taper('0,0 6,-70 -4,-140 0,-260', girth, 12),
        taper('2,-100 -40,-160 -66,-220', girth * 0.55, 10),
        taper('2,-110 44,-166 66,-230', girth * 0.55, 10),
        `${-girth},0! 0,-50! ${girth},0!`,
      ),
      glass,
      {lead: 5.5, tone: 0.3},
    )
    .lines(['-8,-10 -2,-60 -8,-110', '10,-16 12,-50 8,-84'], 2.5, undefined, 0.5);
}

const CROWN = points('0,-300 -58,-262 58,-264 -72,-200 74,-202 0,-226');

export function oakTree(pen, {glass = 'green', trunk = 'brown', fruit}) {
  boughs(pen, trunk, 52);
  CROWN.forEach(([x, y], i) => {
    pen
      .at(x, y)
      .glass(scallop(oval(0, 0, 40, 30), 17), glass, {lead: 5, tone: i * 0.24 - 0.5})
      .lines(['-30,0 -20,10 -8,2', '4,14 16,22 28,12', '-4,-18 8,-10 20,-20'], 3.5, shade(glass, -1));
    if (fruit) pen.glass(oval(x - 8, y + 8, 14), fruit, {lead: 4, tone: 0.5});
  });
}

export function pineTree(pen, {glass = 'forest', snow = false}) {
  pen.glass(box(-14, -60, 28, 60), 'brown', {lead: 5});
  for (const i of range(4)) {
    const tier = pen
      .at(0, -50 - i * 72, {scale: 1 - i * 0.17})
      .glass(symmetric('0,-160 44,-66 104,-6! 62,-2 40,-12! 0,6'), glass, {
        cuts: ['0,-170 0,10'],
        tone: x => 0.5 - x / 110,
        vary: 0.1,
        lead: 6,
      });
    if (snow) tier.wash(scallop(box(-110, -18, 220, 30), 16), shade('white'));
  }
}

export function cypressTree(pen, {glass = 'forest'}) {
  pen.glass(box(-9, -36, 18, 36), 'brown', {lead: 5});
  pen
    .glass('4,-370! 30,-250 46,-110 26,-34 -26,-34 -44,-110 -26,-260', glass, {
      cuts: ['-50,-90 0,-140 40,-240', '-10,-24 20,-70 52,-150', '-44,-180 -4,-230 24,-320'],
      tone: 0.5,
      vary: 0.5,
      lead: 6,
    })
    .lines(['-20,-60 -14,-96', '-18,-150 -8,-190', '8,-96 20,-130'], 4, shade('lime'), 0.5);
}

export function oliveTree(pen, {glass = 'green', leaves = 'lime', fruit = 'violet'}) {
  boughs(
    pen.bent(([x, y]) => [x + Math.sin(y / 26) * 8, y * 0.8]),
    'brown',
    54,
  );
  for (const [x, y] of CROWN) {
    const spray = pen.at(x * 1.1, y * 0.8);
    const mass = spray.glass(scallop(oval(0, 0, 44, 26), 10), glass, {lead: 5, tone: -0.5 + jitter(x, y) * 0.3});
    spokes(0, 0, 8, 44, 8, 0.5).forEach(line => mass.wash(petal(line.join(' '), 11), shade(leaves, 0.9), 0.85));
    [-8, 9].forEach(u => spray.glass(oval(u, 6 + u / 2, 7, 10), fruit, {lead: 3}));
  }
}

export function datePalm(pen, {glass = 'green', fruit = 'orange'}) {
  palm(pen, {glass});
  eachSide(pen, side =>
    points('20,-262 34,-250 18,-244 32,-232 22,-220').forEach(spot =>
      side.glass(oval(...spot, 9, 11), fruit, {lead: 3}),
    ),
  );
}

export function coconutPalm(pen, {glass = 'lime', fruit = 'chestnut'}) {
  const leaning = pen.bent(([x, y]) => [x * 1.15 + Math.min(280, -y) ** 2 / 1700, y * 1.05]);
  palm(leaning, {glass});
  points('-16,-270 16,-270 0,-250').forEach(spot =>
    leaning.glass(oval(...spot, 15, 17), fruit, {lead: 4, tone: 0.7}).dots([spot], 3),
  );
}

export function bamboo(pen, {glass = 'lime', leaves = 'green'}) {
  for (const [x, turn, height] of [
    [-34, -5, 320],
    [36, 6, 280],
    [0, 0, 390],
  ]) {
    const cane = pen.at(x, 0, {turn});
    cane.glass(box(-11, -height, 22, height), glass, {lead: 5, tone: 0.4 - x / 90});
    range(Math.floor(height / 62)).forEach(i =>
      cane.glass(rod(`-11,${-56 - i * 62} 11,${-56 - i * 62}`, 8), glass, {lead: 3.5}),
    );
    for (const y of [-height, 120 - height])
      for (const fan of [35, 75, 115])
        cane
          .at(0, y, {turn: fan, flip: x < 0 || y < -380})
          .glass(petal('0,-6 0,-80', 19), leaves, {lead: 3.5, tone: 0.9 - fan / 120});
  }
}

export function mapleTree(pen, {glass = ['ruby', 'orange']}) {
  boughs(pen, 'chestnut', 34);
  pen.glass(scallop(oval(0, -244, 80, 60), 18), glass[0], {tone: -0.8, lead: 5});
  CROWN.forEach(([x, y], i) =>
    pen
      .at(x, y, {turn: x * 0.8})
      .glass(
        twinCorners('0,-58 12,-36 24,-42 19,-10 36,-26 40,-14 56,-16 48,6 54,14 26,30 28,40 0,34'),
        inTurn(glass, i),
        {lead: 4, tone: 0.5},
      )
      .lines(['0,34 0,-40', ...bothSides(['0,26 40,-4'])], 2.5),
  );
}

export function acaciaTree(pen, {glass = 'green'}) {
  boughs(pen, 'chestnut', 24);
  points('-64,-214 66,-230 0,-266').forEach(([x, y], i) =>
    pen.at(x, y).glass(within(scallop(oval(0, 0, 70 + i * 8, 24), 13), box(-120, -50, 240, 58)), glass, {
      cuts: bothSides(['20,12 40,-44']),
      lead: 5,
      tone: i * 0.3,
      vary: 0.3,
    }),
  );
}

const BOUGH = symmetric('0,-40 22,-30! 42,-28 54,-16! 70,-12 84,4! 40,10 0,8');

export function lebanonCedar(pen, {glass = 'green', trunk = 'brown'}) {
  const tiers = points('-82,-104 82,-112 -62,-164 64,-172 -38,-222 40,-228 0,-278');
  pen.glass(
    join(
      taper('0,0 0,-280', 42, 14),
      rods(
        tiers.map(([x, y]) => `0,${y + 44} ${x * 0.7},${y + 24} ${x},${y}`),
        13,
      ),
    ),
    trunk,
    BRIGHT,
  );
  for (const [x, y] of tiers) {
    pen
      .at(x, y, {scale: 1.08 + y / 900})
      .glass(BOUGH, glass, paned('-90,0 0,-12 90,0'))
      .lines(
        spaced(6, 17).map(u => `${u},-14 ${u * 1.15},-26`),
        3,
        shade('lime', 0.6),
      );
  }
}
