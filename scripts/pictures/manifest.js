// A manifest records what each shipped render was drawn from.
import {existsSync, readFileSync} from 'node:fs';
import {writeAsset} from './assets.js';

/** `last` is the previous build's record, or an empty one if that names another `renderer`. */
export function openManifest(file, renderer) {
  const found = existsSync(file) && JSON.parse(readFileSync(file, 'utf8'));
  const last =
    found && found.renderer === renderer ? found : {sources: null, renderer};
  const current = {...last};
  return {
    last,
    record(fields) {
      Object.assign(current, fields);
      writeAsset(file, `${JSON.stringify(current, null, 2)}\n`);
    },
  };
}
