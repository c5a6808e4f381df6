import fc from 'fast-check';
import {
  SIDES,
  asDealt,
  dealPicturePuzzle,
  readPieces,
  swapPieces,
} from '../../../logic/games/picturePuzzle';
import {range} from '../../../logic/lists';
import {LOCALES} from '../../../logic/localization';
import {forAll} from '../../helpers/property';
import {faultsInDeals} from '../../helpers/sizedDeals';
import {windowRules} from '../../helpers/storyWindows';

const solved = start =>
  readPieces(
    range(start.order.length).reduce(
      (play, piece) => swapPieces(play, piece, play.order[piece]),
      start,
    ),
  );

const after = (...swaps) =>
  swaps.reduce(
    (play, pieces) => swapPieces(play, ...pieces),
    asDealt({order: [1, 2, 3, 4, 5, 6, 7, 8, 0]}),
  );

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const faults = faultsInDeals(dealPicturePuzzle, locale, (round, options) => ({
    ...windowRules(round, options),
    'has one window': round.windows.length === 1,
    'no piece starts at home': readPieces(asDealt(round)).done === 0,
    'can be solved':
      solved(asDealt(round)).correct === SIDES[options.choice] ** 2,
  }));
  expect(faults).toEqual([]);
});

test('no run of swaps leaves it unsolvable', () => {
  forAll(
    fc.array(fc.tuple(fc.nat(8), fc.nat(8))),
    swaps => solved(after(...swaps)).done === 9,
  );
});

test('a set piece stays, and a piece cannot swap with itself', () => {
  const play = after([0, 1]);
  expect(readPieces(play)).toMatchObject({done: 1, hasJustSet: true});
  expect(swapPieces(play, 0, 5)).toBe(play);
  expect(swapPieces(play, 5, 0)).toBe(play);
  expect(swapPieces(play, 5, 5)).toBe(play);
});

test('the second miss in a row shows where the piece goes', () => {
  expect(readPieces(after([0, 4])).hinted).toBeUndefined();
  expect(readPieces(after([0, 4], [0, 6])).hinted).toBe(0);
  expect(readPieces(after([0, 4], [0, 6], [0, 1]))).toMatchObject({
    hinted: undefined,
    done: 1,
    correct: 0,
  });
});
