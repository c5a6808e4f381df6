// Figs, alone and gathered.
import {shade} from '../../../engine/palette.js';
import {bothSides, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';
import {basket} from './food.js';

const FIG = symmetric('0,-58 10,-52 22,-26 44,6 34,38 0,48');

export function ripeFig(pen, {glass = 'violet', halved = false}) {
  pen.glass(taper('0,-50 2,-64 10,-76', 14, 10), 'lime', FINE);
  const skin = pen.glass(FIG, glass, BRIGHT);
  if (halved) {
    pen.at(0, 3, {scale: 0.78}).glass(FIG, 'cream', {lead: 2});
    pen
      .at(0, 7, {scale: 0.56})
      .glass(FIG, 'ruby', {lead: 2, tone: 0.6})
      .dots(points('0,-24 -14,-4 14,-4 0,10 -24,16 24,16 -10,30 10,30'), 4.5, shade('light'));
  } else skin.lines(['0,-44 0,40', ...bothSides(['5,-42 24,4 18,36'])], 4, shade('rose', 0.8));
}

export function figBasket(pen, {glass = 'brown'}) {
  ripeFig(pen.at(-62, -30, {turn: -20, scale: 0.9}), {});
  ripeFig(pen.at(62, -30, {turn: 20, scale: 0.9}), {});
  ripeFig(pen.at(0, -46), {halved: true});
  basket(pen, {glass, holds: 'nothing'});
}
