// Money, gifts and precious things.
import {join, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, hoop, paned, points, slab} from '../../shared/ornaments.js';
import {sack} from './household.js';

export function coin(pen, {glass = 'gold'}) {
  pen
    .glass(oval(0, 0, 26), glass, FINE)
    .wash(hoop(0, 0, 20, 2.5), shade('brown'))
    .wash(star(0, 0, 13, 5, 4), shade('brown'));
}

export function coins(pen, {glass = 'gold'}) {
  points('0,-98 -24,-62 24,-62 -48,-26 48,-26 0,-26').forEach(([x, y]) => coin(pen.at(x, y), {glass}));
}

export function purse(pen, {glass = 'wine'}) {
  sack(pen.at(0, 84, {scale: 0.75}), {glass});
  points('62,62 24,72').forEach(([x, y]) => coin(pen.at(x, y), {}));
}

export function casket(pen, {glass = 'ruby'}) {
  const chest = symmetric('0,-130 60,-130! 90,-112 98,-76! 92,0! 0,0');
  pen.glass(chest, glass, BRIGHT);
  pen
    .glass(within(rods(['-56,-140 -56,0', '56,-140 56,0', '-100,-76 100,-76'], 18), chest), 'gold', FINE)
    .dots(along('-92,-76 92,-76', 18), 3);
  pen.glass(slab(-18, -92, 36, 48), 'gold', FINE).wash(join(oval(0, -72, 7), box(-3, -72, 6, 18)));
}

export function pearl(pen) {
  pen.glass(star(0, 0, 96, 50, 8), 'light', paned(...spokes(0, 0, 0, 70, 8, 0.5)));
  pen.glass(oval(0, 0, 48), 'white', BRIGHT).lines(['34,-10 22,24 -12,36'], 10, shade('sky', 0.7));
}

export function clothBolt(pen, {glass = 'violet'}) {
  pen
    .glass(
      '-84,-30! 80,-30! 84,40 96,104! 40,96 -20,112 -76,102! -86,40',
      glass,
      paned('-30,-30 -30,50 -20,120', '30,-30 30,50 42,120'),
    )
    .dots(along('-74,86 -20,96 40,80 90,88', 16), 4, shade('gold'));
  pen.glass(rod('-74,-40 74,-40', 60), glass, BRIGHT);
  pen.glass(oval(84, -40, 22, 30), glass, DEEP).lines(['84,-40 92,-34 84,-22 73,-40 86,-60'], 4, shade('light'));
}
