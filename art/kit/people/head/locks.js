// Lays a piece of hair and paints its strands.
import {LEAD, shade} from '../../../engine/palette.js';
import {curve, mirror, toShape} from '../../../engine/shapes.js';

const STRAND_COLOURS = {white: '#5b6488', grey: '#4a4c70', silver: '#5b6488', blond: '#7a4a1c', ginger: '#6a2410'};

export const curl = ([x, y]) => `${x - 9},${y + 6} ${x - 7},${y - 7} ${x + 7},${y - 7} ${x + 8},${y + 4} ${x},${y + 4}`;

export function locks(pen, outline, glass, strands = [], lead = 5) {
  const shine = strands.map(line => curve(line).map(([x, y]) => [x + 5, y - 2]));
  return pen
    .glass(outline, glass, {lead})
    .lines(shine, 4.5, shade(glass, 1), 0.85)
    .lines(strands, 3, STRAND_COLOURS[glass] ?? LEAD, 0.6);
}

/** A piece of hair and its mirror image. */
export const paired = (outline, strands = []) => [
  [outline, strands],
  [toShape(outline).map(mirror), strands.map(line => mirror(curve(line)))],
];
