// Brings the pictures, thumbnails, fixed drawings and colouring pages in assets/ up to date with art/.
import {DRAWINGS} from '../../art/drawings/index.js';
import {rosePanes} from '../../art/drawings/rosePanes.js';
import {sourcesHash} from '../../art/hashes.js';
import {FOLDERS, drawingFile, rendersOf} from '../../art/outputs/renders.js';
import {listRecipes} from '../../art/recipes.js';
import {publish, writeAsset} from './assets.js';
import {buildDifferences} from './differences.js';
import {buildColouring} from './colouring.js';
import {drawingJobs, pictureJobs} from './jobs.js';
import {readManifest, writeManifest} from './manifest.js';
import {runJobs} from './pool.js';

const only = (entries, wanted) =>
  Object.fromEntries(
    Object.entries(entries).filter(([key]) => wanted.includes(key)),
  );

const recipes = listRecipes();
const keys = recipes.map(({key}) => key);
const names = Object.keys(DRAWINGS);
const twin = recipes.find(({key}, i) => keys.indexOf(key) !== i);
if (twin) {
  throw new Error(
    `${twin.file} has the same key as ${recipes[keys.indexOf(twin.key)].file}`,
  );
}

const sources = sourcesHash();
const last = readManifest();
const jobs = [
  ...drawingJobs(DRAWINGS, last),
  ...pictureJobs(recipes, last, sources),
];

// `sources` is recorded last: an interrupted build keeps its work, yet still reads as stale.
const manifest = {
  ...last,
  sources: null,
  pictures: only(last.pictures, keys),
  drawings: only(last.drawings, names),
};
const redrawn = {pictures: 0, drawings: 0};

await runJobs(jobs, ({kind, key, file}, {entry, drawn, error}) => {
  if (error) {
    console.error(`${file}: ${error}`);
    process.exitCode = 1;
  }
  redrawn[kind] += drawn ? 1 : 0;
  manifest[kind][key] = entry;
  writeManifest(manifest);
});

const wanted = [
  ...recipes.flatMap(rendersOf).map(({file}) => file),
  ...names.map(drawingFile),
];
Object.values(FOLDERS).forEach(folder => publish(folder, wanted));
writeAsset('assets/rosePanes.json', `${JSON.stringify(rosePanes)}\n`);
writeManifest({...manifest, sources});

console.log(
  `Drew ${redrawn.pictures} of ${keys.length} pictures and ${redrawn.drawings} of ${names.length} drawings.`,
);
await buildDifferences();

await buildColouring();
