// Usage: catalogue.js <sheet.png> [family or part]...
// Draws the kit's parts and prints the box that each fills around its origin.
import {writeFileSync} from 'node:fs';
import {compose} from '../../art/engine/compose.js';
import {bounds} from '../../art/engine/shapes.js';
import {PARTS} from '../../art/kit/index.js';
import {glassPng} from '../../art/outputs/glass.js';
import {contactSheet} from '../../art/outputs/sheet.js';

const [sheet, ...asked] = process.argv.slice(2);
if (!sheet?.endsWith('.png')) {
  throw new Error('Usage: catalogue.js <sheet.png> [family or part]...');
}

const alone = layer => compose({frame: false, layers: {only: layer}});
const isAsked = ([name, {family}]) =>
  !asked.length || asked.some(word => word === name || family.startsWith(word));

const tiles = [];
for (const [part, {family}] of [...PARTS].filter(isAsked)) {
  const {left, top, right, bottom, centre} = bounds(
    alone({part}).flatMap(piece => piece.shape),
  );
  const scale = Math.min(740 / (right - left), 940 / (bottom - top));
  const at = [400 - centre[0] * scale, 500 - centre[1] * scale];
  const [x1, x2, y1, y2] = [left, right, top, bottom].map(Math.round);
  console.log(`${family} ${part} x ${x1}..${x2} y ${y1}..${y2}`);
  tiles.push({
    image: await glassPng(alone({part, at, scale}), 176),
    caption: part,
  });
}
writeFileSync(sheet, await contactSheet(tiles, 8, 176));
