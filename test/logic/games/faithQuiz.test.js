import {library} from '../../../data/Library';
import {MIXED, dealFaithQuiz} from '../../../logic/games/faithQuiz';
import {TOPIC_WORDS} from '../../../logic/games/quizzes/topicWords';
import {
  isFairBeside,
  wordQuestion,
} from '../../../logic/games/quizzes/wordQuestions';
import {
  IDEA_THEMES,
  PLAIN_THEMES,
} from '../../../logic/games/quizzes/wordThemes';
import {unique} from '../../../logic/lists';
import {LOCALES, languageFor} from '../../../logic/localization';
import {TOPIC_PANES} from '../../../pages/Lessons/topicPanes';
import {
  bestBlindScore,
  dealMany,
  named,
  questionFaults,
  repeatFaults,
} from '../../helpers/quizzes';
import {seededRandom} from '../../standIns/random';

const TOPICS = Object.keys(TOPIC_PANES);
const word = id => library.get('words', id);

describe.each(LOCALES)('in %s', locale => {
  const deals = dealMany(dealFaithQuiz, locale, [MIXED, ...TOPICS]);
  const table = {library, locale, random: seededRandom(1)};

  test('1,000 quizzes have ten fair questions, unlike the quiz before', () => {
    const faults = deals.flatMap(({choice, previous, round: {questions}}) => [
      ...named(choice, {
        'not ten questions': questions.length !== 10,
        'not four choices': questions.some(({choices}) => choices.length !== 4),
      }),
      ...repeatFaults(questions, previous?.questions),
      ...questions.flatMap(question => questionFaults(question, locale)),
    ]);
    expect(unique(faults)).toEqual([]);
  });

  test('six questions come from lessons and four from words, all on the topic', () => {
    const faults = deals.flatMap(({choice, round: {questions}}) =>
      named(choice, {
        'not six from lessons':
          questions.filter(({kind}) => kind === 'lesson').length !== 6,
        'off the topic':
          choice !== MIXED &&
          !questions.every(
            ({id, topic}) =>
              topic === choice || TOPIC_WORDS[choice].includes(id),
          ),
      }),
    );
    expect(unique(faults)).toEqual([]);
  });

  test('no place is luckier than another', () => {
    expect(
      bestBlindScore(deals.flatMap(({round}) => round.questions)),
    ).toBeLessThan(0.27);
  });

  test('every word can be asked', () => {
    expect(
      library.ids.words.filter(id => !wordQuestion(word(id), table)),
    ).toEqual([]);
  });

  test('a clue that holds its answer is never asked', () => {
    const mitre = word('mitre');
    expect(wordQuestion({...mitre, clue: mitre.term}, table)).toBeUndefined();
  });

  test.each(['faith-quiz', 'trivia-tournament', 'guess-the-saint'])(
    '%s never tells a child of a zero',
    gameId => {
      expect(
        languageFor(locale).t(`games.${gameId}.done`, {count: 0, total: 5}),
      ).toMatch(/^\D+5\D+(new|appris|nouveaux|aprendiste|nuevos)\D+$/);
    },
  );
});

test('themes cover the glossary, and topics name only its words', () => {
  const themed = Object.values({...PLAIN_THEMES, ...IDEA_THEMES}).flat();
  expect(unique(themed).sort()).toEqual([...library.ids.words].sort());
  expect(
    TOPICS.flatMap(topic => TOPIC_WORDS[topic]).filter(id => !word(id)),
  ).toEqual([]);
});

test.each([
  ['christ', 'messiah'],
  ['saviour', 'redeemer'],
  ['holy-spirit', 'paraclete'],
  ['consecration', 'transubstantiation'],
  ['mass', 'eucharist'],
  ['host', 'bread-of-life'],
  ['reconciliation', 'confession'],
  ['mercy', 'compassion'],
  ['apostle', 'disciple'],
  ['cross', 'crucifix'],
  ['incense', 'thurible'],
  ['corporal', 'altar-cloth'],
  ['holy-thursday', 'last-supper'],
  ['pope', 'bishop'],
  ['easter', 'solemnity'],
])('%s and %s are never offered for each other', (first, second) => {
  expect(isFairBeside(word(first), word(second))).toBe(false);
  expect(isFairBeside(word(second), word(first))).toBe(false);
});

test('a thing stands beside other things', () => {
  expect(isFairBeside(word('mitre'), word('chalice'))).toBe(true);
  expect(isFairBeside(word('mitre'), word('patience'))).toBe(false);
});
