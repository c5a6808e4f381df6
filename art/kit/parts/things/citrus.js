// A basket of oranges and lemons.
import {shade} from '../../../engine/palette.js';
import {oval, petal, symmetric} from '../../../engine/shapes.js';
import {FINE, points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';
import {basket} from './food.js';

const LEMON = symmetric('0,-27 26,-20 38,-7! 47,0 38,7! 26,20 0,27');
const PORES = points('8,-8 18,0 8,8 20,-12');

export function citrusBasket(pen, {glass = 'brown'}) {
  eachSide(pen, side => side.glass(petal('50,-44 84,-66 108,-96', 32), 'green', FINE));
  points('0,-96 -36,-62 40,-62 66,-24 -66,-26 0,-26').forEach(([x, y], i) => {
    const [outline, peel] = i % 2 ? [oval(0, 0, 35), 'orange'] : [LEMON, 'gold'];
    pen
      .at(x, y, {turn: x / 2})
      .glass(outline, peel, {lead: 4.5, tone: i % 2 ? 0.1 : 0.9})
      .dots(PORES, 2.2, shade(peel, -1))
      .lines(['-24,-4 -18,-15 -6,-20'], 6, shade('white', 1));
  });
  basket(pen, {glass, holds: 'nothing'});
}
