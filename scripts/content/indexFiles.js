// What lets the app find one record without opening its whole collection.
import {listRecipes, readRecipe} from '../../art/recipes.js';
import {filesOf, readRecords, recordsOf} from './files.js';
import {SCHEMAS} from './schemas.js';

const COLLECTIONS = Object.keys(SCHEMAS);

function loaders() {
  const loader = file =>
    `    () => require('${file.replace('content', '..')}'),\n`;
  const lists = COLLECTIONS.map(
    name => `  ${name}: [\n${filesOf(name).map(loader).join('')}  ],\n`,
  );
  return `// Written by \`npm run content\`.\nexport default {\n${lists.join('')}};\n`;
}

const idsByFile = () =>
  Object.fromEntries(
    COLLECTIONS.map(name => [
      name,
      filesOf(name).map(file =>
        readRecords(file).map(({id, code}) => id ?? code),
      ),
    ]),
  );

function saintsByFeast() {
  const feasts = {};
  for (const {id, month, day} of recordsOf('saints')) {
    const feast = [month, day].map(n => String(n).padStart(2, '0')).join('-');
    (feasts[feast] ??= []).push(id);
  }
  return feasts;
}

const hostPictures = () =>
  listRecipes()
    .filter(({file}) => readRecipe(file).showsHost)
    .map(({key}) => key);

/** Each generated file's path and text. */
export const indexFiles = () => ({
  'content/index/files.js': loaders(),
  'content/index/hostPictures.json': `${JSON.stringify(hostPictures())}\n`,
  'content/index/ids.json': `${JSON.stringify(idsByFile())}\n`,
  'content/index/feasts.json': `${JSON.stringify(saintsByFeast())}\n`,
});
