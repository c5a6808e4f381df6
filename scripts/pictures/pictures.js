// Brings the pictures, their thumbnails and the fixed drawings up to date. It is a step of build.js.
import {existsSync} from 'node:fs';
import {DRAWINGS} from '../../art/drawings/index.js';
import {rosePanes} from '../../art/drawings/rosePanes.js';
import {hashOf, rendererHash} from '../../art/hashes.js';
import {FOLDERS, drawingFile, rendersOf} from '../../art/outputs/renders.js';
import {listRecipes} from '../../art/recipes.js';
import {publish, writeAsset} from './assets.js';
import {openManifest} from './manifest.js';
import {refresh, refreshRecipes} from './refresh.js';

const filesOf = recipe => rendersOf(recipe).map(({file}) => file);
const byKey = (a, b) => (a.key < b.key ? -1 : 1);

function refuseSharedKeys(recipes) {
  const files = new Map();
  for (const {key, file} of recipes) {
    if (files.has(key)) {
      throw new Error(`${file} has the same key as ${files.get(key)}`);
    }
    files.set(key, file);
  }
}

export async function buildPictures() {
  const recipes = listRecipes().sort(byKey);
  refuseSharedKeys(recipes);
  const drawings = Object.entries(DRAWINGS)
    .map(([key, drawing]) => ({key, file: drawingFile(key), drawing}))
    .sort(byKey);
  const manifest = openManifest('art/manifest.json', rendererHash());

  await refresh({
    kind: 'drawings',
    manifest,
    section: 'drawings',
    items: drawings,
    jobFor: (item, lastHash) =>
      existsSync(item.file) && lastHash === hashOf(item.drawing) ? null : item,
  });
  await refreshRecipes({
    kind: 'pictures',
    manifest,
    section: 'pictures',
    recipes,
    filesOf,
  });

  const wanted = [
    ...recipes.flatMap(filesOf),
    ...drawings.map(({file}) => file),
  ];
  Object.values(FOLDERS).forEach(folder => publish(folder, wanted));
  writeAsset('assets/rosePanes.json', `${JSON.stringify(rosePanes)}\n`);
}
