// Insects, their hive and a worm.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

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

/** Stands on the origin, carrying a piece of leaf. */
export function leafcutterAnt(pen, {glass = 'ginger', leaf = 'lime'}) {
  const legs = ['-8,-36 -30,-24! -42,0', '0,-36 4,-18! -4,0', '8,-36 30,-22! 38,0'];
  pen.glass(rods([...legs, '52,-64 70,-84! 88,-80'], 4), 'umber', {lead: 2.5});
  pen
    .glass(petal('46,-62 12,-108 -44,-140', 66), leaf, paned('50,-58 12,-108 -48,-142'))
    .lines(['24,-94 -8,-86', '24,-94 28,-126', '-2,-118 -28,-108', '-2,-118 -2,-142']);
  pen.glass(oval(-44, -44, 30, 21), glass, FINE).lines(['-54,-62 -58,-44 -54,-26', '-38,-64 -42,-44 -38,-24']);
  pen.glass(oval(0, -42, 18, 13), glass, FINE);
  ringedEyes(pen.glass(oval(38, -50, 22, 20), glass, FINE), [[44, -54]], 5).lines(['40,-40 48,-38 56,-43']);
}

export function housefly(pen) {
  pen.glass(rods(bothSides(['6,-8 24,-18! 28,-32', '8,0 34,-2', '6,14 18,34! 16,44']), 3), 'raven', {lead: 2});
  pen.glass(oval(0, 8, 14, 26), 'raven', FINE);
  bothSides(['2,-6 20,10 36,34']).forEach(line =>
    pen.glass(petal(line, 24), 'sky', {lead: 3, tone: 1}).lines([line], 1.6),
  );
  ringedEyes(pen.glass(oval(0, -22, 16, 13), 'raven', FINE), points('-8,-24 8,-24'), 4);
}

/** Crawls to the right, chewing. */
export function munchingWorm(pen) {
  along('-96,20 -64,-4 -30,16 4,4 24,-24', 23).forEach(([x, y], i) =>
    pen.glass(oval(x, y, 15 + i), 'rose', {lead: 4.5, tone: i % 2 ? 0.6 : -0.2}),
  );
  eyes(pen.glass(oval(36, -40, 29), 'rose', BRIGHT), points('28,-48 49,-48'), 5.5).features(
    ['24,-32 38,-24 52,-32'],
    4,
  );
  pen.glass(scallop(rod('58,-24 76,-18', 10), 6), 'lime', FINE);
}
