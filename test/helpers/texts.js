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

/** Everything that a reader of this language can be shown. */
export const everyText = locale => [
  ...textsIn(Object.keys(library.ids).map(library.all)).map(
    text => text[locale],
  ),
  ...phrasesOf(locale).map(([, text]) => text),
];
