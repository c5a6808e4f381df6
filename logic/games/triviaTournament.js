// Four themed rounds, then a final with one more question from each. Every score climbs on.
import {faithQuestions} from './faithQuiz';
import {saintQuestions} from './quizzes/saintQuestions';
import {storyQuestions} from './quizzes/writtenQuestions';

export const SIZES = {
  small: {perRound: 2, familiar: true},
  medium: {perRound: 3, familiar: true},
  large: {perRound: 4, familiar: false},
};

const THEMES = {
  old: (order, table) => storyQuestions({...order, testament: 'OT'}, table),
  new: (order, table) => storyQuestions({...order, testament: 'NT'}, table),
  saints: (order, table) => saintQuestions({...order, choiceCount: 4}, table),
  faith: faithQuestions,
};

export const questionCount = size =>
  (SIZES[size].perRound + 1) * Object.keys(THEMES).length;

const questionsOf = stages => stages.flatMap(({questions}) => questions);

export function dealTriviaTournament({choice, previous, ...table}) {
  const {perRound, familiar} = SIZES[choice];
  const askedIds = questionsOf(previous?.stages ?? []).map(({id}) => id);
  const themes = Object.entries(THEMES).map(([id, ask]) => ({
    id,
    questions: ask({count: perRound + 1, familiar, askedIds}, table),
  }));
  const stages = [
    ...themes.map(({id, questions}) => ({id, questions: questions.slice(1)})),
    {id: 'final', questions: themes.map(({questions}) => questions[0])},
  ];
  const saints = questionsOf(stages).filter(({kind}) => kind === 'saint');
  return {stages, saintIds: saints.map(({id}) => id)};
}
