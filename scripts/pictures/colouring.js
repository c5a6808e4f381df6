// Brings the colouring pages up to date: one for each portrait whose recipe has a `colouring` override.
// It is a step of build.js, and also runs alone.
import {existsSync, readFileSync} from 'node:fs';
import {format} from 'prettier';
import {
  COLOURING_FOLDERS,
  colouringFiles,
} from '../../art/outputs/colouringFiles.js';
import {readRecipe} from '../../art/recipes.js';
import {recordsOf} from '../content/files.js';
import {publish, writeAsset} from './assets.js';
import {openManifest} from './manifest.js';
import {refreshRecipes} from './refresh.js';

const readJson = file => JSON.parse(readFileSync(file, 'utf8'));
const filesOf = ({key}) => Object.values(colouringFiles(key));

/** In the gallery's order: the well known, then the rest, each through the year. */
const listPages = () =>
  recordsOf('saints')
    .sort((a, b) => Boolean(b.wellKnown) - Boolean(a.wellKnown))
    .map(({id, imageKey}) => ({
      saintId: id,
      key: imageKey,
      file: `art/recipes/saints/${imageKey}.json`,
    }))
    .filter(({file}) => existsSync(file) && readRecipe(file).colouring);

const recordOf = ({saintId, key}) => ({
  id: saintId,
  saintId,
  svgKey: key,
  regionIds: readJson(colouringFiles(key).paths)
    .regions.map(({id}) => id)
    .sort(),
});

export async function buildColouring() {
  const pages = listPages();
  await refreshRecipes({
    kind: 'colouring',
    manifest: openManifest('art/colouringManifest.json'),
    section: 'pages',
    recipes: pages,
    filesOf,
  });

  const shipped = pages.filter(page => filesOf(page).every(existsSync));
  Object.values(COLOURING_FOLDERS).forEach(folder =>
    publish(folder, shipped.flatMap(filesOf)),
  );
  writeAsset(
    'content/colouring/pages.json',
    await format(JSON.stringify(shipped.map(recordOf)), {parser: 'json'}),
  );
}

if (process.argv[1] === import.meta.filename) {
  await buildColouring();
}
