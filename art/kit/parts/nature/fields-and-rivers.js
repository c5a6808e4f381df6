// Fields, roads, rivers and lakes. A ground's origin is the middle of its far edge.
import {grow, join, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, petal, range, spokes, symmetric} from '../../../engine/shapes.js';
import {paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {brickwork, inTurn, levels, ripples, spaced} from '../../shared/scenery.js';
import {grapes, leaf, wheat} from './plants.js';

const FIELD = '-420,0! 0,-18 420,0! 420,420! -420,420!';
const WINDING = '-14,0! -70,44 0,110 -130,230 -150,420! 170,420! 90,260 130,110 0,44 24,0!';

export function ploughedField(pen, {glass = 'brown', shoots = 'lime'}) {
  pen.glass(FIELD, glass, {cuts: spaced(17, 50).map(x => `${x},-24 ${x * 1.5 + 20},170 ${x * 2.3},424`), tone: 0.1});
  if (shoots)
    for (const y of [70, 150, 240])
      for (const x of spaced(6, 100 + y * 0.3))
        [-45, 45].forEach(turn => leaf(pen.at(x, y, {turn, scale: 0.34 + y / 900}), {glass: shoots}));
}

export function wheatField(pen, {glass = 'gold', ground = 'tan'}) {
  pen.glass(FIELD, ground, {cuts: spaced(16, 54).map(x => `${x + 20},-24 ${x},200 ${x},424`), vary: 0.5});
  for (const [y, scale, count] of [
    [110, 0.5, 14],
    [310, 0.72, 11],
  ])
    spaced(count, 790 / count).forEach(x =>
      wheat(pen.at(x, y + jitter(x, y) * 16, {scale, turn: 4 + jitter(y, x) * 5}), {glass}),
    );
}

export function vineyard(pen, {glass = 'lime', fruit = 'violet'}) {
  ploughedField(pen, {glass, shoots: false});
  for (const [y, scale, count] of [
    [60, 0.65, 7],
    [240, 1, 5],
  ])
    for (const x of spaced(count, 150 * scale)) {
      const stock = pen.at(x, y, {scale});
      stock.glass(rods(['0,0 -6,-60 0,-120', '-75,-116 0,-122 75,-116'], 13), 'brown', {lead: 4.5});
      spaced(4, 30).forEach(u => leaf(stock.at(u, -112, {turn: u, scale: 0.75})));
      [-36, 36].forEach(u => grapes(stock.at(u, -112, {scale: 0.44}), {glass: fruit}));
    }
}

export function riceTerraces(pen, {glass = 'lime', bank = 'green', water = 'sky'}) {
  for (const i of range(7)) {
    const step = pen.at(0, i * 56, {flip: i % 2 === 1});
    const edge = '-420,-10! -270,-34 -80,0 120,-4 290,-22 420,0! 420,84! -420,84!';
    step.glass(edge, bank, {lead: 5, tone: -0.2});
    step
      .at(0, 16)
      .glass(edge, i % 3 === 1 ? water : glass, {lead: 4, tone: 0.5})
      .lines(
        spaced(16, 50).flatMap(x => [-8, 0, 8].map(lean => `${x},20 ${x + lean},0`)),
        3,
        shade('forest'),
      );
  }
}

export function road(pen, {glass = 'tan'}) {
  pen.glass(WINDING, glass, {
    cuts: [...levels([30, 66]), ...brickwork(-200, 104, 400, 320, 44)],
    tone: 0.4,
    vary: 0.45,
    lead: 6,
  });
}

export function river(pen, {glass = 'sky'}) {
  pen
    .glass(WINDING, glass, {cuts: ['0,-4 -44,44 44,112 -56,240 -50,424', '10,-4 -24,44 88,112 20,250 60,424']})
    .lines(['-70,200 -104,260 -110,330', '30,170 -14,250 -6,350', '60,270 70,330 100,390'], 6, shade('white'));
}

export function lake(pen, {glass = 'sky', shore = 'green'}) {
  pen.glass(FIELD, shore, {cuts: spokes(0, 110, 0, 600, 14), vary: 0.5});
  pen
    .glass('-380,60 -220,18 100,14 370,46 380,140 200,210 -140,216 -360,150', glass, {
      cuts: levels([54, 102, 158]),
      tone: (x, y) => 0.9 - y / 120,
      vary: 0.1,
    })
    .lines(ripples(points('-280,80 -220,132 -40,78 60,180 220,130 290,78')), 5, shade('white'));
}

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

export function hill(pen, {glass = 'green'}) {
  const cuts = [
    '-420,90 -260,30 -60,-40',
    '-420,190 -200,90 100,70 420,150',
    '100,-10 290,70 420,60',
    '-420,290 0,190 420,260',
  ];
  pen.glass('-420,0! -250,-52 0,0 240,22 420,-24! 420,420! -420,420!', glass, {
    cuts,
    tone: (x, y) => 0.5 - y / 200,
    vary: 0.7,
    lead: 8,
  });
}

/** The origin is the summit. */
export function grassyMount(pen, {glass = ['lime', 'green']}) {
  const terraces = range(4).map(i => `-420,${i * 100 + 30} 0,${i * 100 + 110} 420,${i * 100 + 30}`);
  const flowers = range(9).flatMap(row =>
    spaced(14, 58).map(x => [x + jitter(x, row) * 22, row * 52 + jitter(row, x) * 18]),
  );
  pen
    .glass(symmetric('0,0 130,24 260,150 420,300! 420,520! 0,520'), (x, y) => inTurn(glass, Math.floor(y / 100)), {
      cuts: terraces,
      lead: 8,
      tone: 0.2,
      vary: 0.3,
    })
    .dots(flowers, 8, shade('white', 1))
    .dots(flowers, 3.5, shade('gold'));
}

function grain(pen, x, y, turn) {
  pen.at(x, y, {turn}).glass(petal('0,-15 0,0 0,15', 17), 'gold', {lead: 3.5, tone: 0.6});
}

/** A strip of beaten earth across the window. */
export function troddenPath(pen, {glass = 'cream', seeded = true}) {
  pen.glass('-420,10! -200,-6 60,10 240,60 330,160! -420,160!', glass, {
    cuts: ['-220,-20 -260,170', '-60,-20 -70,170', '90,-10 120,170'],
    tone: -0.5,
    vary: 0.4,
  });
  if (seeded)
    points('-150,72 -112,58 -76,76 -36,60 0,76').forEach(([x, y]) => grain(pen, x, y, 80 + jitter(x, y) * 40));
}

/** Seed fanning down and to the right from a hand at the origin. */
export function castSeed(pen) {
  ['0,20 -4,130 -30,270', '20,10 50,120 50,300', '36,-4 100,90 124,260', '40,-26 130,10 180,120'].forEach(arc =>
    along(arc, 46).forEach(([x, y]) => grain(pen, x + jitter(x, y) * 8, y, jitter(y, x) * 30 - 50 + y / 5)),
  );
}
