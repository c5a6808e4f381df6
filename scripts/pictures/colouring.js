// Brings the colouring pages up to date: one for each portrait whose recipe has a `colouring` override.
// It is a step of build.js, and also runs alone.
import {existsSync, readFileSync} from 'node:fs';
import {format} from 'prettier';
import {recipeHash, sourcesHash} from '../../art/hashes.js';
import {
  COLOURING_FOLDERS,
  colouringFiles,
} from '../../art/outputs/colouringFiles.js';
import {readRecipe} from '../../art/recipes.js';
import {recordsOf} from '../content/files.js';
import {publish, writeAsset} from './assets.js';
import {runJobs} from './pool.js';

const MANIFEST = 'art/colouringManifest.json';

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

function jobsFor(page, manifest, sources) {
  const last = filesOf(page).every(existsSync) && manifest.pages[page.key];
  return manifest.sources === sources && last?.recipe === recipeHash(page.file)
    ? []
    : {...page, kind: 'colouring', lastGeometry: last?.geometry};
}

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
  const sources = sourcesHash();
  const last = existsSync(MANIFEST) ? readJson(MANIFEST) : {pages: {}};
  const entries = Object.fromEntries(
    pages.map(({key}) => [key, last.pages[key]]),
  );
  let redrawn = 0;

  await runJobs(
    pages.flatMap(page => jobsFor(page, last, sources)),
    ({key, file}, {entry, drawn, error}) => {
      if (error) {
        console.error(`${file}, colouring: ${error}`);
        process.exitCode = 1;
      }
      redrawn += drawn ? 1 : 0;
      entries[key] = entry;
    },
  );

  const shipped = pages.filter(page => filesOf(page).every(existsSync));
  Object.values(COLOURING_FOLDERS).forEach(folder =>
    publish(folder, shipped.flatMap(filesOf)),
  );
  writeAsset(
    'content/colouring/pages.json',
    await format(JSON.stringify(shipped.map(recordOf)), {parser: 'json'}),
  );
  writeAsset(
    MANIFEST,
    `${JSON.stringify({sources, pages: entries}, null, 2)}\n`,
  );
  console.log(`Drew ${redrawn} of ${pages.length} colouring pages.`);
}

if (process.argv[1] === import.meta.filename) {
  await buildColouring();
}
