// The treasures that the wise men open before the Child.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';
import {coin} from './treasure.js';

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
