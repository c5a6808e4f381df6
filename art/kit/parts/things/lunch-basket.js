// The five loaves and two fish, packed for carrying. The origin is the middle of the rim.
import {points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';
import {basket, loaf} from './food.js';

export function loavesAndFishBasket(pen, {glass = 'brown'}) {
  for (const [x, y] of points('-32,-78 32,-78 -58,-46 58,-46 0,-44')) loaf(pen.at(x, y, {scale: 0.5, turn: x / 4}), {});
  pen.glass(points('-96,-30 96,-30 104,4 -104,4'), glass, {lead: 4, tone: -1});
  eachSide(pen, side => fish(side.at(60, -24, {scale: 0.58, flip: true, turn: 6}), {}));
  basket(pen, {glass, holds: 'nothing'});
}
