import {shuffle} from '../chance';
import {dealPuzzle} from '../placing';
import {apartFrom, playableWords, toLetters} from './letters';
import {RUDE_WORDS} from './rudeWords';

export const WORD_COUNT = 5;
export const SIZES = {
  small: {shortest: 3, longest: 5},
  medium: {shortest: 6, longest: 7},
  large: {shortest: 8, longest: 10},
};

/** These names are not for jumbling. */
const HOLY_NAMES = ['god', 'jesus', 'christ'];
const MOST_TRIES = 20;

function holdsInOrder(letters, word) {
  let from = 0;
  for (const letter of word) {
    from = letters.indexOf(letter, from) + 1;
    if (from === 0) {
      return false;
    }
  }
  return true;
}

/** Tiles leave the tray one by one, so a rude word may not hide among other letters either. */
export function couldReadRudely(letters) {
  const backwards = [...letters].reverse().join('');
  return RUDE_WORDS.some(
    word => backwards.includes(word) || holdsInOrder(letters, word),
  );
}

function jumble(word, random) {
  const tiles = [...word.letters].map((text, id) => ({id, key: text, text}));
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const puzzle = dealPuzzle(tiles, random);
    if (!couldReadRudely(puzzle.cards.map(({text}) => text))) {
      return {...word, ...puzzle};
    }
  }
}

/** The tiles of LECTURE would spell LECTEUR as well. */
function withoutAnagrams(words) {
  const tiles = words.map(({letters}) => [...letters].sort().join(''));
  return words.filter(
    (_, i) => tiles.indexOf(tiles[i]) === tiles.lastIndexOf(tiles[i]),
  );
}

const suitsTheGame = ({id, clue, letters}) =>
  !HOLY_NAMES.includes(id) && !toLetters(clue).includes(letters);

/** `{puzzles}`: words, each with its letters as `places` and jumbled as `cards`. */
export function deal({library, locale, random, choice, previous}) {
  const words = playableWords(library.all('words'), locale, SIZES[choice]);
  const pool = apartFrom(withoutAnagrams(words), previous?.puzzles);
  const puzzles = [];
  for (const word of shuffle(pool, random)) {
    const puzzle =
      puzzles.length < WORD_COUNT && suitsTheGame(word) && jumble(word, random);
    if (puzzle) {
      puzzles.push(puzzle);
    }
  }
  return {puzzles: puzzles.sort((a, b) => a.letters.length - b.letters.length)};
}
