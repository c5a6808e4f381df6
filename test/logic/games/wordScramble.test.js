import {library} from '../../../data/Library';
import {toLetters} from '../../../logic/games/letters';
import {RUDE_WORDS} from '../../../logic/games/rudeWords';
import {
  SIZES,
  WORD_COUNT,
  couldReadRudely,
  deal,
} from '../../../logic/games/wordScramble';
import {areAllDifferent, faultsInDeals} from '../../helpers/sizedDeals';

const RUDE = new RegExp(
  RUDE_WORDS.flatMap(word => [
    [...word].join('.*'),
    [...word].reverse().join(''),
  ]).join('|'),
);
const spell = tiles => tiles.map(({text}) => text).join('');
const sorted = letters => [...letters].sort().join('');

test.each(['en', 'fr', 'es'])(
  '1,000 rounds in %s are fair and clean',
  locale => {
    const glossary = library
      .all('words')
      .map(({term}) => sorted(toLetters(term[locale])));
    const faults = faultsInDeals(
      deal,
      locale,
      ({puzzles}, {choice, previous}) => ({
        'has all its words': puzzles.length === WORD_COUNT,
        'fits its size': puzzles.every(
          ({cards}) => cards.length <= SIZES[choice].longest,
        ),
        'can be solved': puzzles.every(
          ({letters, places, cards}) =>
            spell(places) === letters &&
            sorted(spell(cards)) === sorted(letters),
        ),
        'is not solved already': puzzles.every(
          ({letters, cards}) => spell(cards) !== letters,
        ),
        'spells one glossary word': puzzles
          .map(({letters}) => sorted(letters))
          .every(
            tiles => glossary.indexOf(tiles) === glossary.lastIndexOf(tiles),
          ),
        'keeps answers out of clues': puzzles.every(
          ({clue, letters}) => !toLetters(clue).includes(letters),
        ),
        'spells nothing rude': puzzles.every(
          ({cards}) => !RUDE.test(spell(cards)),
        ),
        'jumbles no holy name': puzzles.every(
          ({letters}) => !/^(GOD|DIEU|DIOS|JESUS|CHRIST|CRISTO)$/.test(letters),
        ),
        'repeats no word': areAllDifferent(
          [...puzzles, ...(previous?.puzzles ?? [])].map(({id}) => id),
        ),
      }),
    );
    expect(faults).toEqual([]);
  },
);

test.each([
  ['forwards', 'ECONX'],
  ['backwards', 'ENOCX'],
  ['once a tile has left', 'CEOXN'],
])('a tray that is rude %s is refused', (_, letters) => {
  expect(couldReadRudely([...letters])).toBe(true);
});
