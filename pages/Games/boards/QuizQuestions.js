import Questions from '../../../components/questions/Questions';
import {useLanguage} from '../../../data/Store/hooks';
import {answerTo} from '../../../logic/questions';
import {TOPIC_PANES} from '../../Lessons/topicPanes';

const hueOf = ({topic}) => TOPIC_PANES[topic]?.hue ?? 'violet';

export const whoIsIt = ({isGroup}, t) =>
  t(isGroup ? 'question.whoAreThey' : 'question.whoIsIt');

const WORDINGS = {
  word: (question, t) => ({
    ask: t('question.whichWord'),
    // The word's own emblem would often be its answer.
    emblem: 'quiz',
    explanation: t('question.theWordIs', {
      term: answerTo(question),
      meaning: question.explanation,
    }),
  }),
  saint: (question, t) => ({
    ask: whoIsIt(question, t),
    explanation: `${answerTo(question)}. ${question.explanation}.`,
  }),
};

/** Questions of every kind, with the clues of words and saints put as questions. */
export default function QuizQuestions({questions, ...rest}) {
  const {t} = useLanguage();
  const worded = question => ({
    ...question,
    hue: hueOf(question),
    ...WORDINGS[question.kind]?.(question, t),
  });
  return <Questions questions={questions.map(worded)} {...rest} />;
}
