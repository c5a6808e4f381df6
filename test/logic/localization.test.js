import {languageFor} from '../../logic/localization';
import {phrasesOf} from '../helpers/texts';

const placeholders = locale =>
  Object.fromEntries(
    phrasesOf(locale).map(([key, text]) => [
      key,
      text.match(/{{\w+}}/g)?.sort() ?? [],
    ]),
  );

test.each(['fr', 'es'])('%s has the English keys and placeholders', locale => {
  expect(placeholders(locale)).toEqual(placeholders('en'));
});

test('French counts zero as singular', () => {
  expect(languageFor('fr').t('today.days', {count: 0})).toBe('0 jour');
  expect(languageFor('es').t('today.days', {count: 0})).toBe('0 días');
});

test.each([
  ['en', '02-29', '29 February'],
  ['fr', '10-01', '1er octobre'],
  ['fr', '10-04', '4 octobre'],
  ['es', '10-01', '1 de octubre'],
])('%s writes %s as %s', (locale, feast, text) => {
  expect(languageFor(locale).formatFeast(feast)).toBe(text);
});
