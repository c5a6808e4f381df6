import {library} from '../../../data/Library';
import {feastOf} from '../../../logic/feastDays';
import {SIZES, dealGuessTheSaint} from '../../../logic/games/guessTheSaint';
import {
  initialOf,
  isFairBeside,
} from '../../../logic/games/quizzes/saintQuestions';
import {unique} from '../../../logic/lists';
import {LOCALES} from '../../../logic/localization';
import {
  dealMany,
  named,
  questionFaults,
  repeatFaults,
  saintFaults,
  saintNamed,
} from '../../helpers/quizzes';

const saint = id => library.get('saints', id);

describe.each(LOCALES)('in %s', locale => {
  const deals = dealMany(dealGuessTheSaint, locale, Object.keys(SIZES));

  test('1,000 rounds are full, fair, free of namesakes and unlike the round before', () => {
    const faults = deals.flatMap(({choice, previous, round: {riddles}}) => [
      ...named(choice, {
        'too few saints': riddles.length !== SIZES[choice].count,
        'too few names': riddles.some(
          ({choices}) => choices.length !== SIZES[choice].choiceCount,
        ),
      }),
      ...repeatFaults(riddles, previous?.riddles),
      ...saintFaults(riddles, locale),
      ...riddles.flatMap(({clues, ...riddle}) =>
        questionFaults(
          {...riddle, kind: 'saint', prompt: `${clues.epithet} ${clues.story}`},
          locale,
        ),
      ),
    ]);
    expect(unique(faults)).toEqual([]);
  });

  test('the feast and the letter each fit the right name alone', () => {
    const fits = ({feast, letter}, one) => [
      feastOf(one) === feast,
      initialOf(one, locale) === letter,
    ];
    const unclear = deals
      .flatMap(({round}) => round.riddles)
      .filter(({choices, correctIndex, clues}) =>
        choices.some((name, index) =>
          fits(clues, saintNamed(name, locale)).includes(
            index !== correctIndex,
          ),
        ),
      );
    expect(unclear).toEqual([]);
  });
});

test('the smaller sizes keep to saints who are well known or met', () => {
  const asked = dealMany(dealGuessTheSaint, 'en', ['small', 'medium'], {
    gudula: 1,
  }).flatMap(({round}) => round.saintIds);
  expect(unique(asked).filter(id => !saint(id).wellKnown)).toEqual(['gudula']);
});

test.each([
  ['Saint Monica', 'names', 'Saint Augustine of Hippo'],
  ['Saint John the Apostle', 'names', 'Saint Peter the Apostle'],
  ['Saint Albert the Great', 'names', 'Saint Thomas Aquinas'],
  ['Saint Andrew the Apostle', 'could fit', 'Saint James the Greater'],
  ['Saint Marguerite Bourgeoys', 'could fit', 'Saint Paula Montal'],
  ['Saint Raymond of Penyafort', 'could fit', 'Saint Francis of Paola'],
])('the clue of %s %s %s, who is never offered', (name, _, other) => {
  expect(
    isFairBeside(saintNamed(name, 'en'), saintNamed(other, 'en'), 'en'),
  ).toBe(false);
});

test.each([
  ['en', 'Saint Luke', 'L'],
  ['en', 'The Guardian Angels', 'G'],
  ['fr', 'Saint Étienne', 'É'],
  ['fr', 'Les saints Innocents', 'I'],
  ['es', 'Santo Tomás de Aquino', 'T'],
  ['es', 'Santiago el Mayor', 'S'],
])('in %s, %s begins with %s', (locale, name, letter) => {
  expect(initialOf(saintNamed(name, locale), locale)).toBe(letter);
});
