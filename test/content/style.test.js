import {library} from '../../data/Library';
import {range, unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {wordsOf} from '../../scripts/content/prose';
import {typeset} from '../../scripts/content/typography';
import {everyText, repeatsIn} from '../helpers/texts';

const KEPT_OUT = {
  en: /Yahweh|savages|This teaches us|And also with you|Co-redemptrix/i,
  fr: /Yahvé|Ésaïe|\(e\)|ne nous soumets pas/i,
  es: /Yahvé|@|\bcog(er|ió|e)\b/i,
};

/** The one passage that is meant to be the same wherever it stands. */
const SAFETY_LINES = {
  en: /If anyone hurts or frightens you, it is never your fault\.[^\n]*/,
  fr: /Si quelqu’un te fait du mal[^\n]*/,
  es: /Si alguien te hace daño[^\n]*/,
};

const PHRASE_WORDS = 7;

function phrasesIn(text) {
  const words = wordsOf(text.toLowerCase());
  return unique(
    range(words.length - PHRASE_WORDS + 1).map(i =>
      words.slice(i, i + PHRASE_WORDS).join(' '),
    ),
  );
}

describe.each(LOCALES)('in %s', locale => {
  test('text is typeset and free of the words we keep out', () => {
    const faults = everyText(locale).filter(
      text => text !== typeset(text, locale) || KEPT_OUT[locale].test(text),
    );
    expect(faults).toEqual([]);
  });

  test.each([
    ['saints', ({story}) => [story]],
    ['words', ({meaning, massTip}) => [meaning, massTip]],
    ['stories', ({pages}) => pages],
    ['lessons', ({pages}) => pages.map(({text}) => text)],
    ['mary', ({story}) => [story]],
  ])('no stock phrase runs through %s', (collection, passagesOf) => {
    const phrases = library.all(collection).flatMap(record =>
      phrasesIn(
        passagesOf(record)
          .map(text => text[locale].replace(SAFETY_LINES[locale], ''))
          .join(' '),
      ),
    );
    expect(repeatsIn(phrases, 5)).toEqual([]);
  });

  test.each([
    'maria-goretti',
    'agnes-of-rome',
    'agatha',
    'rita-of-cascia',
    'monica',
  ])('%s tells a child to get help', id => {
    expect(library.get('saints', id).story[locale]).toMatch(
      SAFETY_LINES[locale],
    );
  });
});
