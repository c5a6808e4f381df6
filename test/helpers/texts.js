import {library} from '../../data/Library';
import {textsIn} from '../../scripts/content/files';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

/** The interface's `[key, text]` pairs. */
export const phrasesOf = locale =>
  flatten(require(`../../logic/localization/translations/${locale}.json`));

/** Everything that a reader of this language can be shown, but for the fields in `leftOut`. */
export function everyText(locale, leftOut = []) {
  const isKept = ([key]) => !leftOut.includes(key.split('.')[0]);
  const fields = Object.keys(library.ids)
    .flatMap(library.all)
    .flatMap(Object.entries);
  return [
    ...textsIn(fields.filter(isKept)).map(text => text[locale]),
    ...phrasesOf(locale)
      .filter(isKept)
      .map(([, text]) => text),
  ];
}

/** The items that occur more than `allowed` times. */
export function repeatsIn(items, allowed = 1) {
  const counts = new Map();
  items.forEach(item => counts.set(item, (counts.get(item) ?? 0) + 1));
  return [...counts]
    .filter(([, count]) => count > allowed)
    .map(([item]) => item);
}
