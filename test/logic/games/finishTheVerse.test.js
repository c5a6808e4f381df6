import {library} from '../../../data/Library';
import {SIZES, cutVerse, deal} from '../../../logic/games/finishTheVerse';
import {areAllDifferent, faultsInDeals} from '../../helpers/sizedDeals';

const readWhole = pieces =>
  pieces
    .map(({before, place, after}) =>
      place ? before + place.text + after : before,
    )
    .join(' ');

describe.each(['en', 'fr', 'es'])('in %s', locale => {
  test('1,000 rounds can be finished in one way only', () => {
    const faults = faultsInDeals(
      deal,
      locale,
      ({puzzles}, {choice, previous}) => {
        const {count, gaps, decoys} = SIZES[choice];
        return {
          'has all its verses': puzzles.length === count,
          'has all its gaps': puzzles.every(
            ({id, places}) =>
              places.length ===
              Math.min(gaps, library.get('verses', id).gaps.length),
          ),
          'offers each answer among its decoys': puzzles.every(
            ({places, cards}) =>
              places.every(place => cards.includes(place)) &&
              cards.length === places.length * (1 + decoys),
          ),
          'has no two tiles alike': puzzles.every(({cards}) =>
            areAllDifferent(cards.map(({text}) => text.toLowerCase())),
          ),
          'reads as the verse': puzzles.every(
            ({id, pieces}) =>
              readWhole(pieces) === library.get('verses', id).text[locale],
          ),
          'has a window for each verse': puzzles.every(({emblem}) => emblem),
          'repeats no verse': areAllDifferent(
            [...puzzles, ...(previous?.puzzles ?? [])].map(({id}) => id),
          ),
        };
      },
    );
    expect(faults).toEqual([]);
  });

  test('every answer stands once in its verse, so the rest never gives it away', () => {
    const faults = library.all('verses').flatMap(({id, text, gaps}) => {
      const words = text[locale].toLowerCase().match(/\p{L}+/gu);
      return gaps
        .map(({answer}) => answer[locale].toLowerCase())
        .filter(answer => words.filter(word => word === answer).length !== 1)
        .map(answer => `${id}: ${answer}`);
    });
    expect(faults).toEqual([]);
  });
});

test('a gap is a whole word, and its punctuation stays beside it', () => {
  const place = {id: 'answer.0', text: 'paz'};
  expect(cutVerse('Capaz capaz: «¡paz!».', [place])).toEqual([
    {before: 'Capaz'},
    {before: 'capaz:'},
    {before: '«¡', place, after: '!».'},
  ]);
});
