// Usage: preview.js <sheet.png> <recipe.json>...
// Draws recipes on one captioned sheet, without touching assets/.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {compose} from '../../art/engine/compose.js';
import {glassPng} from '../../art/outputs/glass.js';
import {contactSheet} from '../../art/outputs/sheet.js';
import {readRecipe} from '../../art/recipes.js';

const [sheet, ...files] = process.argv.slice(2);
if (!sheet?.endsWith('.png') || !files.length) {
  throw new Error('Usage: preview.js <sheet.png> <recipe.json>...');
}

const columns = files.length > 6 ? 4 : Math.min(3, files.length);
const width = {1: 720, 2: 640, 3: 480, 4: 360}[columns];
const tiles = [];
for (const file of files) {
  tiles.push({
    image: await glassPng(compose(readRecipe(file)), width),
    caption: path.basename(file, '.json'),
  });
}
writeFileSync(sheet, await contactSheet(tiles, columns, width));
