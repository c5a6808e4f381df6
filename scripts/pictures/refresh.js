// Redraws what is stale among one kind of render that keeps a manifest of its own.
import {existsSync, readFileSync} from 'node:fs';
import {recipeHash, sourcesHash} from '../../art/hashes.js';
import {writeAsset} from './assets.js';
import {runJobs} from './pool.js';

/** Each of `recipes` is `{key, file}` and ships as `filesOf(recipe)`. Resolves to their manifest entries, by key. */
export async function refresh({kind, manifest, recipes, filesOf}) {
  const sources = sourcesHash();
  const last = existsSync(manifest)
    ? JSON.parse(readFileSync(manifest, 'utf8'))
    : {pages: {}};
  const pages = Object.fromEntries(
    recipes.map(({key}) => [key, last.pages[key]]),
  );
  const jobs = recipes.flatMap(recipe => {
    const renders = filesOf(recipe);
    const entry = renders.every(existsSync) ? pages[recipe.key] : undefined;
    return last.sources === sources && entry?.recipe === recipeHash(recipe.file)
      ? []
      : {...recipe, kind, renders, lastGeometry: entry?.geometry};
  });

  let redrawn = 0;
  await runJobs(jobs, ({key, file}, {entry, drawn, error}) => {
    if (error) {
      console.error(`${file}, ${kind}: ${error}`);
      process.exitCode = 1;
    }
    redrawn += drawn ? 1 : 0;
    pages[key] = entry;
  });
  writeAsset(manifest, `${JSON.stringify({sources, pages}, null, 2)}\n`);
  console.log(`Drew ${redrawn} of ${recipes.length} for ${kind}.`);
  return pages;
}
