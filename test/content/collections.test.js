import {readFileSync} from 'node:fs';
import {library} from '../../data/Library';
import {feastOf} from '../../logic/feastDays';
import {range, sum, unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {foldText} from '../../logic/search';
import {indexFiles} from '../../scripts/content/indexFiles';
import {SCHEMAS} from '../../scripts/content/schemas';
import {repeatsIn} from '../helpers/texts';

/** Each collection's count, and the fields that no two records may share. */
const EXPECTED = {
  saints: [381, 'name', 'epithet', 'clue'],
  words: [300, 'term', 'meaning', 'clue', 'massTip'],
  verses: [309, 'text'],
  books: [73, 'name'],
  stories: [126, 'title'],
  questions: [378 + 123, 'prompt'],
  prayers: [43, 'title', 'text'],
  lessons: [41, 'title'],
  mary: [16, 'title'],
  eucharist: [24, 'title'],
  responses: [21, 'moment'],
  things: [14, 'name'],
  colouring: [82],
  medals: [122, 'name'],
};

describe.each(Object.entries(EXPECTED))(
  '%s',
  (collection, [count, ...distinctFields]) => {
    const records = library.all(collection);

    test(`has ${count} records that fit the schema`, () => {
      expect(records).toHaveLength(count);
      const faults = records.flatMap(record =>
        (SCHEMAS[collection].safeParse(record).error?.issues ?? []).map(
          ({path, message}) => `${record.id} ${path}: ${message}`,
        ),
      );
      expect(faults).toEqual([]);
    });

    test('repeats no id or text', () => {
      const texts = distinctFields.flatMap(field =>
        LOCALES.flatMap(locale =>
          records.map(
            record => `${field} ${locale} ${foldText(record[field][locale])}`,
          ),
        ),
      );
      expect(repeatsIn([...library.ids[collection], ...texts])).toEqual([]);
    });
  },
);

test.each(Object.entries(indexFiles()))(
  '%s is up to date (npm run content)',
  (file, text) => {
    expect(readFileSync(file, 'utf8')).toBe(text);
  },
);

test('saints cover 366 days in order, 15 of them twice', () => {
  const feasts = library.all('saints').map(feastOf);
  expect(feasts).toEqual([...feasts].sort());
  expect([unique(feasts).length, repeatsIn(feasts).length]).toEqual([366, 15]);
});

test('stories run in order and lessons have 401 pages', () => {
  expect(library.all('stories').map(({order}) => order - 1)).toEqual(
    range(126),
  );
  expect(sum(library.all('lessons').map(({pages}) => pages.length))).toBe(401);
});

test('every story and lesson has its own three questions', () => {
  const asked = (type, id) =>
    library
      .all('questions')
      .filter(
        ({sourceType, sourceId}) => sourceType === type && sourceId === id,
      )
      .map(question => question.id);
  expect(library.ids.stories.map(id => asked('story', id))).toEqual(
    library.all('stories').map(({questionIds}) => questionIds),
  );
  expect(
    unique(library.ids.lessons.map(id => asked('lesson', id).length)),
  ).toEqual([3]);
});

test('no link or scripture reference dangles', () => {
  const cited = ['verses', 'words', 'stories'].flatMap(library.all);
  const links = {
    books: cited.map(({ref, verseRef}) => (ref ?? verseRef).slice(0, 3)),
    saints: ['stories', 'colouring']
      .flatMap(library.all)
      .flatMap(({saintIds, saintId}) => saintIds ?? saintId),
    responses: library
      .all('lessons')
      .flatMap(({pages}) => pages.flatMap(page => page.responseIds ?? [])),
  };
  const dangling = Object.entries(links).flatMap(([collection, ids]) =>
    ids.filter(id => !library.get(collection, id)),
  );
  expect(dangling).toEqual([]);
});

test('real-moment prayers each name a feeling, and five ask for nothing', () => {
  const moments = library
    .all('prayers')
    .filter(({category}) => category === 'moment');
  expect(moments.filter(({feeling}) => !feeling)).toEqual([]);
  expect(
    moments.filter(({asksNothing}) => asksNothing).length,
  ).toBeGreaterThanOrEqual(5);
});
