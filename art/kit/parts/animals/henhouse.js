// Chicks and eggs. Each has its origin at the middle of its base.
import {join, rods, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';

export function fluffyChick(pen, {glass = 'gold'}) {
  pen.glass(rods(['-12,-26 -12,-4! 2,-4', '14,-26 14,-4! 28,-4'], 8), 'orange', {lead: 3});
  pen.glass(points('46,-104 72,-92 46,-82'), 'orange', FINE);
  const down = join(oval(0, -50, 44, 34), oval(22, -94, 30), petal('-20,-44 -44,-58 -58,-80', 28));
  pen
    .glass(soften(down, 8), glass, {lead: 5, tone: 0.9})
    .feature(oval(32, -99, 5.5), LEAD)
    .dots([[34, -101]], 1.8, shade('white', 1));
  pen.glass('14,-58 -6,-64 -28,-60! -14,-38 8,-40', glass, {lead: 3.5, tone: -0.1});
}

export function threeEggDish(pen, {glass = 'blue'}) {
  points('0,-104 -46,-76 46,-76').forEach(([x, y]) =>
    pen
      .at(x, y, {turn: x / 3})
      .glass('0,-50 28,-24 36,16 0,46 -36,16 -28,-24', x ? 'white' : 'cream', BRIGHT)
      .lines(['18,-26 28,4 20,30'], 8, shade('tan'), 0.45),
  );
  pen
    .glass(symmetric('0,-44 96,-54! 78,-18 44,0! 0,0'), glass, BRIGHT)
    .dots(along('-66,-30 0,-22 66,-30', 22), 5.5, shade('light'));
}
