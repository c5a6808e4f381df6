import {library} from '../../data/Library';
import {range, sum, unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {questionIn} from '../../logic/questions';

const CASES = ['story', 'lesson'].flatMap(type =>
  LOCALES.map(locale => [type, locale]),
);

/** Each way of guessing gives the choices it would pick between. */
const GUESSES = {
  longest: lengths => range(4).filter(i => lengths[i] === Math.max(...lengths)),
  shortest: lengths =>
    range(4).filter(i => lengths[i] === Math.min(...lengths)),
  ...Object.fromEntries(range(4).map(i => [`place ${i + 1}`, () => [i]])),
};

describe.each(CASES)('%s questions in %s', (type, locale) => {
  const questions = library
    .all('questions')
    .filter(({sourceType}) => sourceType === type)
    .map(question => questionIn(locale, question));

  test('have four different choices', () => {
    expect(questions.filter(({choices}) => unique(choices).length < 4)).toEqual(
      [],
    );
  });

  test.each(Object.keys(GUESSES))(
    'give no edge to a child who always picks: %s',
    name => {
      const chances = questions.map(({choices, correctIndex}) => {
        const picks = GUESSES[name](choices.map(choice => choice.length));
        return picks.includes(correctIndex) / picks.length;
      });
      expect(sum(chances) / questions.length).toBeLessThan(0.32);
    },
  );
});
