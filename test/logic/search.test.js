import fc from 'fast-check';
import {library} from '../../data/Library';
import {LOCALES} from '../../logic/localization';
import {foldText, matchesTerms, searchTerms} from '../../logic/search';
import {forAll} from '../helpers/property';

const saints = library.all('saints');
const find = (typed, locale) =>
  saints
    .filter(({name}) =>
      matchesTerms(foldText(name[locale]), searchTerms(typed)),
    )
    .map(({id}) => id);

test.each([
  ['therese', 'en', 'therese-of-lisieux'],
  ['JOSE ', 'es', 'jose-sanchez-del-rio'],
  ["d'arc", 'fr', 'joan-of-arc'],
  ['jeanne d arc', 'fr', 'joan-of-arc'],
  ['  St.  Francis of assisi', 'en', 'francis-of-assisi'],
  ['Ste Thérèse', 'fr', 'therese-of-lisieux'],
  ['Santa Rita', 'en', 'rita-of-cascia'],
  ['jean paul', 'fr', 'john-paul-ii'],
  ['Santiago', 'es', 'james-the-greater'],
  ['otoole', 'en', 'laurence-otoole'],
])('"%s" in %s finds %s', (typed, locale, id) => {
  const found = find(typed, locale);
  expect(found).toContain(id);
  expect(found.length).toBeLessThan(20);
});

test.each(['(', '.*', '[a-z]', '\\'])('"%s" is text, not a pattern', typed => {
  expect(find(typed, 'fr')).toEqual([]);
});

test('a name finds its saint however it is typed', () => {
  const habits = [
    text => text.toUpperCase(),
    text => text.normalize('NFD'),
    text => text.normalize('NFD').replace(/\p{M}/gu, ''),
    text => ` ${text.replaceAll(' ', '\u00a0 ')}\t`,
    text => text.replaceAll('’', "'").replaceAll('-', ' '),
  ];
  forAll(
    fc.constantFrom(...saints),
    fc.constantFrom(...LOCALES),
    fc.subarray(habits),
    (saint, locale, used) => {
      const typed = used.reduce(
        (text, habit) => habit(text),
        saint.name[locale],
      );
      expect(find(typed, locale)).toContain(saint.id);
    },
  );
});
