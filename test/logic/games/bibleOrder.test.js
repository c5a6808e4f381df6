import {library} from '../../../data/Library';
import {drawingSource} from '../../../data/Library/images';
import {
  ARMFUL,
  WHOLE_BIBLE,
  dealBibleOrder,
  sectionsOf,
} from '../../../logic/games/bibleOrder';
import {LOCALES} from '../../../logic/localization';
import {bindingOf} from '../../../pages/Games/BibleOrder/bindings';
import {placingRules} from '../../helpers/placing';
import {faultsInDeals} from '../../helpers/sizedDeals';
import {seededRandom} from '../../standIns/random';

const BOOKS = library.all('books');

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const check = (round, {choice, previous}) => ({
    ...placingRules(round, ARMFUL),
    'differs from the last': JSON.stringify(round) !== JSON.stringify(previous),
    'only all seven sections count as the whole Bible':
      round.variant === (choice === WHOLE_BIBLE ? 'whole-bible' : undefined),
  });
  const choices = [...sectionsOf(BOOKS), WHOLE_BIBLE];
  expect(faultsInDeals(dealBibleOrder, locale, check, choices)).toEqual([]);
});

test('the whole Bible is seven sections, with Maccabees after Esther', () => {
  const {puzzles} = dealBibleOrder({
    library,
    locale: 'en',
    random: seededRandom(1),
    choice: WHOLE_BIBLE,
  });
  const shelves = puzzles.map(({places}) => places.map(({text}) => text));
  expect(shelves.map(({length}) => length)).toEqual([5, 16, 7, 18, 5, 14, 8]);
  expect(shelves[1].slice(-3)).toEqual([
    'Esther',
    '1 Maccabees',
    '2 Maccabees',
  ]);
});

test('every book has an emblem for its spine', () => {
  expect(
    BOOKS.filter(
      ({code}) => !drawingSource(`emblem-${bindingOf(code).emblem}`),
    ),
  ).toEqual([]);
});
