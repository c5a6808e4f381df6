// Decides what is stale, and has the workers draw it again. Every step of the build goes through here.
import {existsSync} from 'node:fs';
import {recipeHash, sourcesHash} from '../../art/hashes.js';
import {runJobs} from './pool.js';

/** An unreadable recipe counts as changed, so that its own job reports it. */
function isUnchanged(file, entry) {
  try {
    return recipeHash(file) === entry?.recipe;
  } catch {
    return false;
  }
}

/**
 * Runs `jobFor(item, lastEntry)`, where it gives a job, on the worker's renderer for `kind`.
 * The answers are kept in the manifest's `section`. Resolves to that section.
 */
export async function refresh({kind, manifest, section, items, jobFor}) {
  const entries = Object.fromEntries(
    items.map(({key}) => [key, manifest.last[section]?.[key]]),
  );
  const jobs = items
    .map(item => jobFor({...item, kind}, entries[item.key]))
    .filter(Boolean);

  let redrawn = 0;
  await runJobs(jobs, ({key, file}, {entry, drawn, error}) => {
    if (error) {
      console.error(`${file}, ${kind}: ${error}`);
      process.exitCode = 1;
    }
    redrawn += drawn ? 1 : 0;
    entries[key] = entry;
    // `sources` is recorded last: an interrupted build keeps its work, yet still reads as stale.
    manifest.record({sources: null, [section]: entries});
  });
  manifest.record({[section]: entries});
  console.log(`Drew ${redrawn} of ${items.length} for ${kind}.`);
  return entries;
}

/** Each of `recipes` is `{key, file}` and ships as `filesOf(recipe)`. Ends by marking the manifest as current. */
export async function refreshRecipes({recipes, filesOf, ...step}) {
  const sources = sourcesHash();
  const isSameKit = step.manifest.last.sources === sources;
  function jobFor(recipe, lastEntry) {
    const files = filesOf(recipe);
    const entry = files.every(existsSync) ? lastEntry : undefined;
    return isSameKit && isUnchanged(recipe.file, entry)
      ? null
      : {...recipe, files, lastGeometry: entry?.geometry};
  }
  const entries = await refresh({...step, items: recipes, jobFor});
  step.manifest.record({sources});
  return entries;
}
