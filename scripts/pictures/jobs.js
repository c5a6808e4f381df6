// Decides what must be drawn again. A job's `kind` is its section of the manifest.
import {existsSync} from 'node:fs';
import {hashOf, recipeHash} from '../../art/hashes.js';
import {drawingFile, rendersOf} from '../../art/outputs/renders.js';

export const drawingJobs = (drawings, manifest) =>
  Object.entries(drawings)
    .map(([key, drawing]) => ({
      kind: 'drawings',
      key,
      file: drawingFile(key),
      drawing,
    }))
    .filter(
      ({key, file, drawing}) =>
        !existsSync(file) || manifest.drawings[key] !== hashOf(drawing),
    );

/** An unreadable recipe counts as changed, so that its own job reports it. */
function isUnchanged(file, entry) {
  try {
    return recipeHash(file) === entry?.recipe;
  } catch {
    return false;
  }
}

export const pictureJobs = (recipes, manifest, sources) =>
  recipes.flatMap(recipe => {
    const {key, file} = recipe;
    const renders = rendersOf(recipe);
    const isShipped = renders.every(render => existsSync(render.file));
    const last = isShipped ? manifest.pictures[key] : undefined;
    return manifest.sources === sources && isUnchanged(file, last)
      ? []
      : {kind: 'pictures', key, file, renders, lastGeometry: last?.geometry};
  });
