import fc from 'fast-check';
import {
  NOTHING_PLACED,
  dealPuzzle,
  dropCard,
  fits,
  readPlacing,
} from '../../logic/placing';
import {forAll} from '../helpers/property';
import {seededRandom} from '../standIns/random';

const [a, b, c, d] = [
  {id: 'a'},
  {id: 'b', key: 'twin'},
  {id: 'c', key: 'twin'},
  {id: 'd'},
];
const PUZZLE = {places: [a, b, c, d], cards: [d, c, a, b]};

/** Each drop is a card's letter, then a place's. */
const after = (...drops) =>
  readPlacing(
    PUZZLE,
    drops.reduce(
      (progress, [cardId, placeId]) =>
        dropCard(PUZZLE, progress, cardId, placeId),
      NOTHING_PLACED,
    ),
  );

test('a right drop stays, whatever is tried next', () => {
  const placing = after('aa', 'db', 'ad', 'da');
  expect(PUZZLE.places.filter(placing.cardAt)).toEqual([a]);
});

test('a miss points to the right place until the next right drop', () => {
  expect(after('da')).toMatchObject({missed: d, hinted: d, placedCount: 0});
  expect(after('da', 'aa').hinted).toBeUndefined();
});

test('equal keys are interchangeable, and a hint names an open place', () => {
  expect(after('cb').cardAt(b)).toBe(c);
  expect(after('cb', 'ba').hinted).toBe(c);
});

test('a repeated drop acts once, and a full place is no miss', () => {
  expect(after('aa', 'aa', 'da', 'dd')).toMatchObject({
    placedCount: 2,
    correct: 2,
  });
});

test('only first tries count as correct', () => {
  expect(after('ab', 'ac', 'aa', 'bc', 'cb', 'dd')).toMatchObject({
    isComplete: true,
    correct: 3,
  });
});

test('the next card takes the slot of the one placed', () => {
  expect(after().hand(2)).toEqual([d, c]);
  expect(after('dd').hand(2)).toEqual([a, c]);
  expect(after('dd', 'cc', 'aa').hand(2)).toEqual([a, b]);
});

test('after any drops, a hand of any size has a card that can be placed', () => {
  const letter = fc.constantFrom(...'abcd');
  forAll(
    fc.array(fc.tuple(letter, letter)),
    fc.integer({min: 1, max: 4}),
    (drops, size) => {
      const {isComplete, hand, isPlaced, cardAt, places} = after(...drops);
      const hasPlace = card =>
        !isPlaced(card) &&
        places.some(place => !cardAt(place) && fits(card, place));
      expect(hand(size).some(hasPlace)).toBe(!isComplete);
    },
  );
});

test('a deal is never already in order', () => {
  forAll(fc.nat(), seed => {
    const {cards, places} = dealPuzzle(PUZZLE.places, seededRandom(seed));
    expect(cards.every((card, i) => fits(card, places[i]))).toBe(false);
  });
});
