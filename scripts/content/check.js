// Usage: check.js [file]...
// Typesets content files in place and lists what breaks their schema.
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {format} from 'prettier';
import {LOCALES, filesOf, readRecords, textsIn} from './files.js';
import {SCHEMAS} from './schemas.js';
import {typeset} from './typography.js';

const asked = process.argv.slice(2);
const files = asked.length ? asked : Object.keys(SCHEMAS).flatMap(filesOf);

let faults = 0;
for (const file of files) {
  const records = readRecords(file);
  for (const text of textsIn(records)) {
    LOCALES.forEach(locale => {
      text[locale] = typeset(text[locale] ?? '', locale);
    });
  }
  const options = {parser: 'json', bracketSpacing: false};
  writeFileSync(file, await format(JSON.stringify(records), options));

  const schema = SCHEMAS[path.basename(path.dirname(file))];
  for (const record of records) {
    for (const issue of schema.safeParse(record).error?.issues ?? []) {
      faults += 1;
      console.log(
        `${file} ${record.id} ${issue.path.join('.')}: ${issue.message}`,
      );
    }
  }
}
console.log(`${files.length} files, ${faults} faults`);
process.exitCode = faults ? 1 : 0;
