// The fingerprints that art/manifest.json records. Nothing here loads the kit, so a test can afford it.
import {createHash} from 'node:crypto';
import {readFileSync, readdirSync} from 'node:fs';
import {readRecipe} from './recipes.js';

const KIT_FOLDERS = ['art/engine', 'art/kit', 'art/outputs'];
const RENDERER_FILES = ['glass', 'light', 'renders', 'svg', 'webp'].map(name => `art/outputs/${name}.js`);
const COLOURING_FILES = [
  ...['cut', 'lines', 'visible'].map(name => `art/engine/${name}.js`),
  ...['colouring', 'linework', 'regions', 'svg', 'targets'].map(name => `art/outputs/${name}.js`),
];

export const hashOf = (value, replacer) =>
  createHash('sha256').update(JSON.stringify(value, replacer)).digest('hex').slice(0, 16);

const hashFiles = files => hashOf(files.map(file => readFileSync(file, 'utf8').replaceAll('\r\n', '\n')));

const modulesIn = folder =>
  readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.js'))
    .map(file => `${folder}/${file.replaceAll('\\', '/')}`)
    .sort();

/** Changes whenever some picture may have changed. */
export const sourcesHash = () => hashFiles(KIT_FOLDERS.flatMap(modulesIn));

/** Changes whenever the same glass may give different pixels. */
export const rendererHash = () => hashFiles(RENDERER_FILES);

/** Changes whenever the same glass may give a different colouring page. */
export const colouringHash = () => hashFiles(COLOURING_FILES);

/** Ignores how the file is formatted. */
export const recipeHash = file => hashOf(readRecipe(file));
