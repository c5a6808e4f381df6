// The glossary's words, as the letter games spell them.
import {foldText} from '../search';
import {RUDE_WORDS} from './rudeWords';

const RUDE = new Set(RUDE_WORDS);
const SINGLE_WORD = /^[\p{L}\p{M}]+$/u;
const HOST_EMBLEMS = ['host', 'paten'];

/** Capitals without accents or ligatures. Ñ is a letter of its own. */
export const toLetters = text =>
  text.normalize('NFC').split(/ñ/i).map(foldText).join('ñ').toUpperCase();

/** The single words of `shortest` to `longest` letters that may be an answer. */
export const playableWords = (words, locale, {shortest, longest}) =>
  words
    .filter(
      ({term}) =>
        term[locale].length <= longest && SINGLE_WORD.test(term[locale]),
    )
    .map(({id, emblem, term, clue, meaning}) => ({
      id,
      emblem,
      letters: toLetters(term[locale]),
      term: term[locale],
      clue: clue[locale],
      meaning: meaning[locale],
    }))
    .filter(
      ({letters, emblem}) =>
        letters.length >= shortest &&
        letters.length <= longest &&
        !RUDE.has(letters) &&
        !HOST_EMBLEMS.includes(emblem),
    );

export const apartFrom = (words, played = []) =>
  words.filter(word => !played.some(({id}) => id === word.id));
