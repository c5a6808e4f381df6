// The slim blue window that flanks a picture in the nave.
import {box, range} from '../engine/shapes.js';
import {DARK_LEAD, GOLD, HUES} from './colours.js';
import {circle, clipped, drawing, filled, glass, leaded, polygon, stroked} from './markup.js';

const OUTLINE = 'M2 188V18.71A16.8 16.8 0 0 1 17 2A16.8 16.8 0 0 1 32 18.71V188Z';
const {deep, base, bright, pale} = HUES.sapphire;

function course(row) {
  const top = 2 + row * 30;
  const [left, right, diamond, bead] = row % 2 ? [base, deep, pale, HUES.ruby.mid] : [deep, base, bright, GOLD];
  return [
    filled(polygon(box(2, top, 15, 30)), left),
    filled(polygon(box(17, top, 15, 30)), right),
    glass(`M17 ${top}l15 15l-15 15l-15-15Z`, diamond),
    filled(circle(17, top + 15, 4.8), bead),
  ];
}

export const lancet = drawing(34, 190, [
  clipped(OUTLINE, leaded(1.8, range(7).map(course))),
  stroked(OUTLINE, 4, DARK_LEAD),
]);
