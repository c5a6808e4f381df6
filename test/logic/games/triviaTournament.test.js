import {library} from '../../../data/Library';
import {
  SIZES,
  dealTriviaTournament,
  questionCount,
} from '../../../logic/games/triviaTournament';
import {unique} from '../../../logic/lists';
import {LOCALES} from '../../../logic/localization';
import {
  bestBlindScore,
  dealMany,
  named,
  questionFaults,
  repeatFaults,
  saintFaults,
} from '../../helpers/quizzes';

const questionsOf = round => round?.stages.flatMap(({questions}) => questions);
const onSaints = questions => questions.filter(({kind}) => kind === 'saint');

function themeOf({id, kind}) {
  if (kind === 'story') {
    return library.get('stories', library.get('questions', id).sourceId)
      .testament;
  }
  return kind === 'saint' ? 'saints' : 'faith';
}

describe.each(LOCALES)('in %s', locale => {
  const deals = dealMany(dealTriviaTournament, locale, Object.keys(SIZES));

  test('1,000 tournaments are full, fair and unlike the one before', () => {
    const faults = deals.flatMap(({choice, previous, round}) => {
      const questions = questionsOf(round);
      return [
        ...named(choice, {
          'not the promised length': questions.length !== questionCount(choice),
          'not four choices': questions.some(
            ({choices}) => choices.length !== 4,
          ),
        }),
        ...repeatFaults(questions, questionsOf(previous)),
        ...saintFaults(onSaints(questions), locale),
        ...questions.flatMap(question => questionFaults(question, locale)),
      ];
    });
    expect(unique(faults)).toEqual([]);
  });

  test('each round keeps to its theme, and the final has all four', () => {
    const plans = deals.map(({round}) =>
      round.stages
        .map(({questions}) => unique(questions.map(themeOf)))
        .join(' / '),
    );
    expect(unique(plans)).toEqual([
      'OT / NT / saints / faith / OT,NT,saints,faith',
    ]);
  });

  test('no place is luckier than another', () => {
    expect(
      bestBlindScore(deals.flatMap(({round}) => questionsOf(round))),
    ).toBeLessThan(0.27);
  });

  test('the results are given the saints who were asked about', () => {
    const {round} = deals[0];
    expect(
      round.saintIds.map(id => library.get('saints', id).clue[locale]),
    ).toEqual(onSaints(questionsOf(round)).map(({prompt}) => prompt));
  });
});
