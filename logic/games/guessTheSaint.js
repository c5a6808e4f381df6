// A few hidden portraits, each with four clues and a choice of names.
import {feastOf} from '../feastDays';
import {initialOf, saintQuestions} from './quizzes/saintQuestions';

export const SIZES = {
  small: {count: 3, choiceCount: 3, familiar: true},
  medium: {count: 5, choiceCount: 4, familiar: true},
  large: {count: 7, choiceCount: 4, familiar: false},
};

export function dealGuessTheSaint({choice, previous, ...table}) {
  const {library, locale} = table;
  const questions = saintQuestions(
    {...SIZES[choice], askedIds: previous?.saintIds ?? []},
    table,
  );
  const riddles = questions.map(
    ({id, isGroup, imageKey, choices, correctIndex}) => {
      const saint = library.get('saints', id);
      const clues = {
        epithet: saint.epithet[locale],
        story: saint.clue[locale],
        feast: feastOf(saint),
        letter: initialOf(saint, locale),
      };
      return {id, isGroup, imageKey, choices, correctIndex, clues};
    },
  );
  return {riddles, saintIds: riddles.map(({id}) => id)};
}
