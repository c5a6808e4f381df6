// The back of a memory card: the lamp on violet glass, in the outline of a window.
import {CREAM, GOLD, HUES} from './colours.js';
import {emblem, placed} from './emblems.js';
import {jewel} from './jewel.js';
import {drawing, filled, stroked} from './markup.js';

function outline(inset) {
  const radius = 54 - inset;
  const apex = (54.75 - Math.sqrt(radius ** 2 - 25)).toFixed(2);
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${1 + inset} ${124 - inset}V54.75${arc} 50 ${apex}${arc} ${99 - inset} 54.75V${124 - inset}Z`;
}

export const cardBack = drawing(
  100,
  125,
  [
    filled(outline(0), GOLD),
    stroked(outline(1.7), 0.9, CREAM),
    stroked(outline(0), 1.6),
    jewel(outline(5), HUES.violet, {centre: [50, 64], radius: 24, beaded: true, lead: 1.3, rim: 1.6}),
    placed(emblem('lamp'), 50, 62, 36),
  ],
  {pixels: 420},
);
