import {writeFileSync} from 'node:fs';
import {indexFiles} from './indexFiles.js';

for (const [file, text] of Object.entries(indexFiles())) {
  writeFileSync(file, text);
}
