import {pickSome, scramble} from '../chance';

/** `longest` counts a verse's characters and `decoys` the wrong tiles for each gap. */
export const SIZES = {
  small: {count: 3, gaps: 1, decoys: 2, longest: 80},
  medium: {count: 4, gaps: 2, decoys: 1, longest: 115},
  large: {count: 5, gaps: 2, decoys: 2, longest: Infinity},
};

const SECTION_EMBLEMS = {
  pentateuch: 'tablets',
  history: 'crown',
  wisdom: 'song',
  prophets: 'flame',
  gospels: 'book',
  paul: 'letter',
  catholic: 'dove',
};

const emblemOf = ({ref}, books) =>
  SECTION_EMBLEMS[books.find(({code}) => ref.startsWith(code)).section];

const WORD = /([\p{L}\p{M}]+)/u;

/**
 * A verse cut wherever a line may break. A piece is `{before}` alone, or a gap's
 * `place` with the punctuation that clings `before` and `after` it.
 */
export const cutVerse = (text, places) =>
  text.split(' ').map(piece => {
    const parts = piece.split(WORD);
    const place = places.find(gap => parts.includes(gap.text));
    if (!place) {
      return {before: piece};
    }
    const at = parts.indexOf(place.text);
    return {
      before: parts.slice(0, at).join(''),
      place,
      after: parts.slice(at + 1).join(''),
    };
  });

function toPuzzle(verse, size, locale, random) {
  const text = verse.text[locale];
  const gaps = pickSome(verse.gaps, size.gaps, random).map((gap, number) => ({
    answer: {id: `answer.${number}`, text: gap.answer[locale]},
    decoys: gap.decoys.map((word, i) => ({
      id: `decoy.${number}.${i}`,
      text: word[locale],
    })),
  }));
  const pieces = cutVerse(
    text,
    gaps.map(({answer}) => answer),
  );
  // Languages order their words differently, so the gaps follow the text.
  const places = pieces.flatMap(({place}) => place ?? []);
  const decoys = gaps.flatMap(gap => pickSome(gap.decoys, size.decoys, random));
  const cards = scramble([...places, ...decoys], random);
  return {id: verse.id, ref: verse.ref, text, pieces, places, cards};
}

/** `{puzzles}`: verses in `pieces`, with their gaps as `places` and tiles as `cards`. */
export function deal({library, locale, random, choice, previous}) {
  const size = SIZES[choice];
  const pool = library
    .all('verses')
    .filter(
      verse =>
        verse.text[locale].length <= size.longest &&
        !previous?.puzzles.some(({id}) => id === verse.id),
    );
  return {
    puzzles: pickSome(pool, size.count, random).map(verse => ({
      ...toPuzzle(verse, size, locale, random),
      emblem: emblemOf(verse, library.all('books')),
    })),
  };
}
