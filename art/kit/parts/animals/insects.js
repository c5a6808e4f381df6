// Insects and the spider, with the origin at the centre.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, polar, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

export function bee(pen) {
  ['0,-14 -22,-44 -34,-76', '6,-14 14,-46 18,-78'].forEach(line =>
    pen.glass(petal(line, 34), 'white', FINE).lines([line], 2),
  );
  pen.glass(rods(['-14,20 -20,42', '4,20 4,44', '20,18 26,40', '44,-16 48,-42', '52,-14 68,-36'], 4), 'black', {
    lead: 2.5,
  });
  pen
    .glass(oval(-6, 0, 48, 30), 'gold', BRIGHT)
    .wash(rods(['-30,-30 -34,0 -30,30', '-2,-30 -6,0 -2,30'], 13), shade('black', -1));
  eyes(pen.glass(oval(42, -2, 23), 'gold', FINE), [[49, -7]]).lines(['44,8 52,11 60,6']);
}

export function beehive(pen, {glass = 'gold'}) {
  pen
    .glass(
      symmetric('0,-96 54,-68 82,10 86,84! 0,84'),
      glass,
      paned(...range(5).map(i => `-100,${i * 30 - 70} 0,${i * 30 - 60} 100,${i * 30 - 70}`)),
    )
    .wash(rod('0,56 0,90', 40));
  pen.glass(rod('-98,90 98,90', 18), 'brown', BRIGHT);
  bee(pen.at(-92, -72, {scale: 0.5}));
  bee(pen.at(104, -36, {scale: 0.5, flip: true}));
}

export function butterfly(pen, {glass = 'orange', lower = 'gold'}) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass('2,0! 60,8 72,52 34,68', lower, BRIGHT).dots([[44, 38]], 11, shade('ruby'));
    side
      .glass('2,4! 30,-56 88,-76 96,-30 60,6', glass, paned('2,2 60,-24 104,-30'))
      .dots(points('72,-54 50,-44 70,-12'), 7, shade('white'));
    side.glass(rod('2,-40 10,-68 24,-82', 4), 'black', {lead: 2.5});
  }
  pen.glass(join(oval(0, 8, 9, 42), oval(0, -38, 12)), 'black', FINE);
}

export function locust(pen, {glass = 'lime'}) {
  pen.glass(
    rods(['36,10 50,32! 62,48', '16,10 18,32! 28,48', '66,-28 78,-62 106,-76', '60,-28 58,-66 76,-88'], 6),
    glass,
    {lead: 3},
  );
  pen.glass('-96,4! -20,-20 50,-22 50,14 -30,22', glass, paned('26,-30 26,30'));
  pen.glass(petal('34,-16 -30,-18 -104,-14', 26), 'tan', FINE);
  pen.glass(join(taper('2,8 -48,-56', 26, 11), rod('-48,-56 -68,46! -50,48', 8)), 'green', FINE);
  eyes(pen.glass(oval(64, -8, 22, 27), glass, FINE), [[69, -15]], 7).lines(['64,7 72,9 80,4']);
}

export function spider(pen, {glass = 'violet'}) {
  pen.glass(
    rods(bothSides(['10,-14 40,-52! 60,-40', '10,-6 54,-26! 74,-6', '10,2 54,4! 70,30', '10,10 40,28! 48,54']), 7),
    glass,
    {lead: 3},
  );
  pen.glass(oval(0, -14, 28, 32), glass, FINE).dots(points('0,-32 -11,-20 11,-20'), 4, shade('light'));
  ringedEyes(pen.glass(oval(0, 20, 22, 19), glass, FINE), points('-8,16 8,16'), 4).lines(['-8,28 0,32 8,28']);
}

export function spiderWeb(pen, {glass = 'violet'}) {
  const rounds = [48, 88, 128].map(radius => range(17).map(i => polar(0, 0, i % 2 ? radius * 0.87 : radius, i * 22.5)));
  pen.glass(rods([...spokes(0, 0, 0, 148, 8), ...rounds], 6), 'white', {lead: 2.5});
  spider(pen.at(24, 30, {scale: 0.9}), {glass});
}
