// Reads the collections under content/.
import {readFileSync, readdirSync} from 'node:fs';

export const LOCALES = ['en', 'fr', 'es'];

export const readRecords = file => JSON.parse(readFileSync(file, 'utf8'));

export const filesOf = collection =>
  readdirSync(`content/${collection}`)
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => `content/${collection}/${name}`);

export const recordsOf = collection => filesOf(collection).flatMap(readRecords);

/** Every {en, fr, es} inside a record, however deep. */
export function textsIn(value) {
  if (typeof value?.en === 'string') {
    return [value];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(textsIn)
    : [];
}
