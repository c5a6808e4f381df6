// art/manifest.json records what each shipped render was drawn from.
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {rendererHash} from '../../art/hashes.js';

const FILE = 'art/manifest.json';

const sorted = entries =>
  Object.fromEntries(
    Object.keys(entries)
      .sort()
      .map(key => [key, entries[key]]),
  );

/** The last build's record, or an empty one if the renderer has changed since. */
export function readManifest() {
  const renderer = rendererHash();
  const last = existsSync(FILE) ? JSON.parse(readFileSync(FILE, 'utf8')) : {};
  return last.renderer === renderer
    ? last
    : {sources: null, renderer, pictures: {}, drawings: {}};
}

export function writeManifest({pictures, drawings, ...hashes}) {
  const manifest = {
    ...hashes,
    pictures: sorted(pictures),
    drawings: sorted(drawings),
  };
  writeFileSync(FILE, `${JSON.stringify(manifest, null, 2)}\n`);
}
