import fc from 'fast-check';
import {library} from '../../../data/Library';
import {pickOne, shuffle} from '../../../logic/chance';
import {
  applyChange,
  blanking,
  deal,
  progressOn,
  sortGallery,
  undoingOf,
} from '../../../logic/games/colourASaint';
import {range} from '../../../logic/lists';
import {LOCALES} from '../../../logic/localization';
import {paints} from '../../../styles/paints';
import {forAll} from '../../helpers/property';
import {seededRandom} from '../../standIns/random';

const PAINTS = Object.keys(paints);
const pages = library.all('colouring');
const [page] = pages;
const [first, second] = page.regionIds;

test.each(LOCALES)(
  '1,000 rounds in %s have a named saint and end with their last region',
  locale => {
    const random = seededRandom(LOCALES.indexOf(locale) + 1);
    const faults = range(1000).flatMap(() => {
      const choice = pickOne(library.ids.colouring, random);
      const round = deal({library, locale, random, choice});
      const [last, ...others] = shuffle(round.page.regionIds, random);
      const fills = Object.fromEntries(
        others.map(id => [id, pickOne(PAINTS, random)]),
      );
      const nearly = progressOn(round.page, fills);
      const isSound =
        library.get('saints', round.saintIds[0]).name[locale] &&
        !nearly.isComplete &&
        `${nearly.lastFew}` === last &&
        progressOn(round.page, applyChange(fills, {[last]: 'white'}))
          .isComplete;
      return isSound ? [] : choice;
    });
    expect(faults).toEqual([]);
  },
);

test('any fill or fresh start is undone exactly', () => {
  const fill = fc
    .tuple(
      fc.constantFrom(...page.regionIds.slice(0, 5)),
      fc.constantFrom('red', 'blue'),
    )
    .map(([id, paint]) => ({[id]: paint}));
  forAll(
    fc.array(fc.oneof(fill, fill, fc.constant(blanking(page)))),
    changes => {
      changes.reduce((before, change) => {
        const after = applyChange(before, change);
        expect(applyChange(after, undoingOf(before, change))).toEqual(before);
        return after;
      }, {});
    },
  );
});

test('filling a region with its own colour leaves nothing to undo', () => {
  expect(undoingOf({[first]: 'red'}, {[first]: 'red'})).toBeNull();
  expect(undoingOf({}, blanking(page))).toBeNull();
});

test('a region that the page lacks is kept and not counted', () => {
  const fills = applyChange({gone: 'red'}, {[first]: 'blue'});
  expect(progressOn(page, fills)).toMatchObject({done: 1, lastFew: []});
  expect(applyChange(fills, blanking(page))).toEqual({gone: 'red'});
});

test('the gallery puts the latest work first, and a wiped page back among the blank', () => {
  const {own, blank} = sortGallery(pages, {
    [page.id]: {fills: {[second]: 'red'}, updatedAt: 1},
    [pages[1].id]: {fills: {}, updatedAt: 3},
    [pages[9].id]: {fills: {[pages[9].regionIds[0]]: 'sky'}, updatedAt: 2},
    gone: {fills: {[first]: 'red'}, updatedAt: 4},
  });
  expect(own).toEqual([pages[9], page]);
  expect(blank).toEqual(pages.filter(other => !own.includes(other)));
});
