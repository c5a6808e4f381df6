// Dealing a word search. wordHunt.js plays it.
import {pickOne, shuffle} from '../chance';
import {range, unique} from '../lists';
import {DIRECTIONS, runFrom, searchFor, stepFrom} from './letterGrid';
import {apartFrom, playableWords} from './letters';
import {RUDE_WORDS} from './rudeWords';

const [ACROSS, SLANTING, DOWN] = DIRECTIONS;

export const SIZES = {
  small: {
    side: 6,
    count: 4,
    shortest: 3,
    longest: 5,
    directions: [ACROSS, DOWN],
  },
  medium: {
    side: 8,
    count: 6,
    shortest: 4,
    longest: 7,
    directions: [ACROSS, SLANTING, DOWN],
  },
  large: {side: 10, count: 8, shortest: 5, longest: 9, directions: DIRECTIONS},
};

const findRudeRuns = searchFor(RUDE_WORDS);

/** A run with room for the word, which may cross others at a shared letter. */
function roomFor(word, letters, side, directions, random) {
  const starts = shuffle(range(side * side), random);
  const fits = (start, direction) => (letter, steps) =>
    [null, letter].includes(letters[stepFrom(start, direction, steps, side)]);
  const spelling = [...word];
  for (const direction of directions) {
    const start = starts.find(
      cell =>
        stepFrom(cell, direction, word.length - 1, side) !== undefined &&
        spelling.every(fits(cell, direction)),
    );
    if (start !== undefined) {
      return runFrom(start, direction, word.length, side);
    }
  }
}

function hideWords(pool, size, random) {
  const letters = Array(size.side ** 2).fill(null);
  const words = [];
  const directions = shuffle(size.directions, random);
  for (const word of shuffle(pool, random)) {
    const cells =
      words.length < size.count &&
      roomFor(word.letters, letters, size.side, directions, random);
    if (cells) {
      cells.forEach((cell, i) => (letters[cell] = word.letters[i]));
      words.push({...word, cells});
      // The directions take turns, so that every grid has a mixture.
      directions.push(directions.shift());
    }
  }
  return {side: size.side, letters, words};
}

/**
 * Fills the spare cells so that nothing rude, and no second copy of a word, can
 * be read. Gives null when the hidden words spell such a thing between them.
 */
export function fillSpareCells({side, letters: hidden, words}, pickLetter) {
  const findCopies = searchFor(words.map(word => word.letters));
  const letters = hidden.map(letter => letter ?? pickLetter());
  const isOutsideWords = run =>
    !words.some(({cells}) => run.every(cell => cells.includes(cell)));
  const isCopy = run => !words.some(({cells}) => `${cells}` === `${run}`);
  for (;;) {
    const spareCells = [
      ...findRudeRuns(letters, side).filter(isOutsideWords),
      ...findCopies(letters, side).filter(isCopy),
    ].map(run => run.filter(cell => !hidden[cell]));
    if (spareCells.length === 0) {
      return letters;
    }
    if (spareCells.some(cells => cells.length === 0)) {
      return null;
    }
    unique(spareCells.flat()).forEach(cell => (letters[cell] = pickLetter()));
  }
}

/** `{side, letters, words}`, each word with the `cells` that spell it. */
export function deal({library, locale, random, choice, previous}) {
  const size = SIZES[choice];
  const pool = apartFrom(
    playableWords(library.all('words'), locale, size),
    previous?.words,
  );
  // Spare letters come as often as in real words, so that the hidden ones blend in.
  const alphabet = pool.map(word => word.letters).join('');
  for (;;) {
    const grid = hideWords(pool, size, random);
    const letters = fillSpareCells(grid, () => pickOne(alphabet, random));
    if (letters) {
      return {...grid, letters};
    }
  }
}
