// Usage: freezeColouring.js <svgKey>...
// Records where these pages' regions lie, for test/content/colouring.test.js to hold them to.
// Children's colours are stored by region id, so freeze a page again only if it has never been released.
import {readFileSync, writeFileSync} from 'node:fs';
import {colouringFiles} from '../../art/outputs/colouringFiles.js';

const FIXTURE = 'test/content/frozenRegions.json';

const keys = process.argv.slice(2);
if (!keys.length) {
  throw new Error('Usage: freezeColouring.js <svgKey>...');
}

const frozen = JSON.parse(readFileSync(FIXTURE));
for (const key of keys) {
  const {regions} = JSON.parse(readFileSync(colouringFiles(key).paths));
  frozen[key] = regions
    .map(({id, at}) => `${id}@${at}`)
    .sort()
    .join(' ');
}
writeFileSync(FIXTURE, `${JSON.stringify(frozen, null, 2)}\n`);
