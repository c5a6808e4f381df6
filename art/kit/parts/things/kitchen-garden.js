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

/** Gripped by the shaft, with its blade to the soil. */
export function gardenHoe(pen, {glass = 'tan'}) {
  pen.glass(rod('0,-300 0,110', 22), glass, paned(...levels([-160])));
  pen.glass(rod('0,110 -2,138 -22,146 -36,164', 14), 'steel', DEEP);
  pen.glass(slab(-15, 84, 30, 40), 'steel', DEEP);
  pen
    .at(-36, 162, {turn: 10})
    .glass(symmetric('0,0 50,0! 60,62! 0,62'), 'steel', {...paned('-70,46 70,46'), tone: (x, y) => y / 60});
}
