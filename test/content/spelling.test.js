/** @jest-environment node */
import {readFileSync} from 'node:fs';
import {loadModule} from 'hunspell-asm';
import {unique} from '../../logic/lists';
import {everyText} from '../helpers/texts';

const DICTIONARIES = {
  en: 'dictionary-en-gb',
  fr: 'dictionary-fr',
  es: 'dictionary-es',
};
const AFFIXES = /^(?:[cdjlmnst]|qu|jusqu|lorsqu|puisqu)’|’s?$/gi;

// accepted/ lists the names, Church words and correct inflections that each dictionary lacks.
test.each(Object.entries(DICTIONARIES))(
  '%s is spelt as %s has it',
  async (locale, name) => {
    const hunspell = await loadModule();
    const mount = kind =>
      hunspell.mountBuffer(
        readFileSync(`node_modules/${name}/index.${kind}`),
        kind,
      );
    const dictionary = hunspell.create(mount('aff'), mount('dic'));
    const accepted = readFileSync(
      `test/content/accepted/${locale}.txt`,
      'utf8',
    ).split(/\s+/);

    const words = unique(
      everyText(locale, ['pronunciation', 'dates'])
        .join(' ')
        .replace(/{{\w+}}/g, '')
        .match(/\p{L}[\p{L}’]*/gu),
    );
    const unknown = words
      .filter(word => !dictionary.spell(word))
      .map(word => word.replace(AFFIXES, ''))
      .filter(word => !dictionary.spell(word) && !accepted.includes(word));
    expect(unique(unknown).sort().join(' ')).toBe('');
  },
);
