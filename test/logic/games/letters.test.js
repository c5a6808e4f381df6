import {library} from '../../../data/Library';
import {playableWords, toLetters} from '../../../logic/games/letters';
import {RUDE_WORDS} from '../../../logic/games/rudeWords';

const playableIn = locale =>
  playableWords(library.all('words'), locale, {shortest: 1, longest: 30});

test.each([
  ['Noël', 'NOEL'],
  ['Cœur', 'COEUR'],
  ['Señor', 'SEÑOR'],
  ['Año', 'AÑO'],
  ['An\u0303o', 'AÑO'],
  ['Évêque', 'EVEQUE'],
])('%s is spelt %s', (term, letters) => {
  expect(toLetters(term)).toBe(letters);
});

test('rude words are listed as tiles would spell them', () => {
  expect(RUDE_WORDS.filter(word => !/^[A-ZÑ]{3,}$/.test(word))).toEqual([]);
});

describe.each(['en', 'fr', 'es'])('the answers in %s', locale => {
  test('are single words', () => {
    const others = playableIn(locale).filter(
      ({term, letters}) => /[\s’-]/.test(term) || /[^A-ZÑ]/.test(letters),
    );
    expect(others).toEqual([]);
  });

  test('leave out the holy words that become swearing', () => {
    const oaths = /^(tabernacle|calice|ciboire|hostie|hostia)s?$/i;
    expect(playableIn(locale).filter(({term}) => oaths.test(term))).toEqual([]);
  });

  test('never bring a picture of the Host', () => {
    expect(
      playableIn(locale).filter(({emblem}) => /host|paten/.test(emblem)),
    ).toEqual([]);
  });
});
