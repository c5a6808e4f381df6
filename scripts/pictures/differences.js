// Brings Spot the Difference up to date: a changed picture and its tap boxes for each recipe with `differences`.
// It is a step of build.js, and also runs alone.
import {listRecipes, readRecipe} from '../../art/recipes.js';
import {publish, writeAsset} from './assets.js';
import {openManifest} from './manifest.js';
import {refreshRecipes} from './refresh.js';

const FOLDER = 'assets/differences';

const filesOf = ({key}) => [`${FOLDER}/${key}.webp`];

export async function buildDifferences() {
  const recipes = listRecipes().filter(
    ({collection, file}) =>
      collection === 'stories' && readRecipe(file).differences,
  );
  const entries = await refreshRecipes({
    kind: 'differences',
    manifest: openManifest('art/differencesManifest.json'),
    section: 'pages',
    recipes,
    filesOf,
  });
  const shipped = recipes.filter(({key}) => entries[key]);
  const spots = shipped.map(({key}) => [key, entries[key].spots]);
  publish(FOLDER, shipped.flatMap(filesOf));
  writeAsset(
    'assets/differenceSpots.json',
    `${JSON.stringify(Object.fromEntries(spots))}\n`,
  );
}

if (process.argv[1] === import.meta.filename) {
  await buildDifferences();
}
