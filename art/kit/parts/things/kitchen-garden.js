// Growing vegetables and taking them to market.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {levels} from '../../shared/scenery.js';
import {basket, carrot} from './food.js';

function leafCabbage(pen) {
  pen
    .glass(scallop(oval(0, -44, 38, 48), 15), 'lime', BRIGHT)
    .lines(['0,-30 0,-92', ...bothSides(['4,-30 22,-52 32,-76', '12,-14 34,-28 44,-44'])], 6, shade('cream', 1));
  pen
    .glass(symmetric('0,-56 14,-20 36,20 30,60 0,66'), 'white', FINE)
    .lines(bothSides(['6,-14 14,20 12,56']), 3, shade('green'));
}

function aubergine(pen) {
  pen
    .glass(symmetric('0,-70 22,-56 30,-10 40,36 0,72'), 'violet', BRIGHT)
    .lines(['14,-34 18,-4 24,26'], 8, shade('white'));
  pen.glass(rod('0,-64 4,-92', 12), 'green', FINE);
  pen.glass(star(0, -60, 28, 14, 6), 'green', FINE);
}

export function vegetableBasket(pen, {glass = 'brown'}) {
  leafCabbage(pen.at(4, -42));
  carrot(pen.at(-78, -26, {turn: -26, scale: 0.85}), {});
  carrot(pen.at(-46, -22, {turn: -12, scale: 0.85}), {});
  aubergine(pen.at(70, -24, {turn: 22, scale: 0.9}));
  basket(pen, {glass, holds: 'nothing'});
}

/** Gripped by the shaft, blade uppermost. */
export function gardenHoe(pen, {glass = 'tan'}) {
  pen.glass(rod('0,-300 0,420', 22), glass, paned(...levels([-140, 160])));
  pen.glass('0,-292! 70,-292 130,-262 168,-214! 104,-168! 74,-232 40,-262 0,-266!', 'steel', {
    ...BRIGHT,
    cuts: ['164,-238 84,-180'],
    vary: 0,
    tone: x => (x > 110 ? 1 : 0.1),
  });
  pen.glass(slab(-18, -304, 36, 52), 'steel', DEEP);
}
