// Farmland, roads and open water. The origin is the middle of the far edge.
import {join, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, box, oval, range, spokes} from '../../../engine/shapes.js';
import {brickwork, corners, levels, spaced} from '../../shared/scenery.js';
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

const ripples = points =>
  points.map(([x, y]) => `${x - 30},${y} ${x - 12},${y + 5} ${x},${y - 4}! ${x + 12},${y + 5} ${x + 30},${y}`);

export function lake(pen, {glass = 'sky', shore = 'green'}) {
  pen.glass(FIELD, shore, {cuts: spokes(0, 110, 0, 600, 14), vary: 0.5});
  pen
    .glass('-380,60 -220,18 100,14 370,46 380,140 200,210 -140,216 -360,150', glass, {
      cuts: levels([54, 102, 158]),
      tone: (x, y) => 0.9 - y / 120,
      vary: 0.1,
    })
    .lines(ripples(corners('-280,80 -220,132 -40,78 60,180 220,130 290,78')), 5, shade('white'));
}

export function calmSea(pen, {glass: [far, near] = ['blue', 'teal']}) {
  const swells = range(7).map(row =>
    range(15)
      .map(i => [i * 62 - 434, 34 + row * 54 + ((i + row) % 2) * (10 + row * 2)])
      .join(' '),
  );
  pen
    .glass(box(-420, 0, 840, 420), (x, y) => (y < 150 ? far : near), {cuts: swells, tone: 0.3, vary: 0.6})
    .lines(
      ripples(range(5).flatMap(row => spaced(5 + (row % 2), 140).map(x => [x, 68 + row * 55]))),
      4.5,
      shade('white'),
      0.7,
    );
}

/** One towering breaker, standing on its base and curling to the right. */
export function greatWave(pen, {glass = 'blue', foam = 'white'}) {
  const crest = '-130,-250 -60,-372 50,-404 136,-350 140,-286';
  pen
    .glass(`-220,0! ${crest}! 90,-310 40,-270 50,-130 200,0!`, glass, {
      cuts: ['-140,4 -90,-220 -20,-340 70,-360 142,-300', '-50,4 -40,-190 10,-306 92,-312', '70,4 10,-130 42,-272'],
      tone: x => 0.3 - x / 70,
      vary: 0.3,
    })
    .lines(['-160,-40 -130,-160 -90,-270', '-84,-40 -66,-180 -30,-280', '0,-30 -14,-120 -4,-210'], 7, shade(foam), 0.6);
  pen.glass(join(...along(crest, 32).map(([x, y], i) => oval(x, y, 18 + Math.min(i, 9)))), foam, {lead: 5, tone: 0.5});
  corners('176,-250 140,-228 192,-310').forEach(spot => pen.glass(oval(...spot, 10), foam, {lead: 3.5}));
}
