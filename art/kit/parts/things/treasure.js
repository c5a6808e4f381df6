// Money, gifts and precious things.
import {join, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, hoop, paned, points, slab} from '../../shared/ornaments.js';
import {sack} from './household.js';
import {scallopShell} from './travel.js';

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

export function pearl(pen, {glass = 'rose'}) {
  scallopShell(pen.at(0, -26, {scale: 0.9}), {glass});
  pen.glass(symmetric('0,20 108,16! 70,62 0,76'), glass, paned(...bothSides(['20,16 16,80', '64,16 46,76'])));
  pen.glass(oval(0, 0, 44), 'white', BRIGHT).lines(['32,-10 20,22 -12,32'], 10, shade('sky', 0.7));
}
