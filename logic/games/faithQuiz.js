// Ten questions from the lessons and the glossary, on one topic or on all.
import {shuffle} from '../chance';
import {answerTo} from '../questions';
import {gather, unaskedFirst} from './quizzes/picking';
import {TOPIC_WORDS} from './quizzes/topicWords';
import {stemsIn} from './quizzes/wording';
import {wordQuestion} from './quizzes/wordQuestions';
import {lessonQuestions} from './quizzes/writtenQuestions';

export const MIXED = 'mixed';
const QUESTIONS = 10;
const LESSON_SHARE = 0.6;

/** Each question's emblem becomes a pane to tap, which the Host never is. */
const STAND_IN_EMBLEMS = {host: 'altar', paten: 'altar'};
const withPlayableEmblem = question => ({
  ...question,
  emblem: STAND_IN_EMBLEMS[question.emblem] ?? question.emblem,
});

const gistOf = text => stemsIn(text).join();

/** A word is left out if a lesson's question already has it for its answer. */
export function faithQuestions({topic, count, askedIds}, table) {
  const {library, locale, random} = table;
  const fromLessons = lessonQuestions(
    {topic, count: Math.round(count * LESSON_SHARE), askedIds},
    table,
  );
  const answers = fromLessons.map(answerTo).map(gistOf);
  const words = topic
    ? TOPIC_WORDS[topic].map(id => library.get('words', id))
    : library.all('words');
  const fromWords = gather(
    unaskedFirst(words, askedIds, random),
    count - fromLessons.length,
    word =>
      !answers.includes(gistOf(word.term[locale])) && wordQuestion(word, table),
  );
  return shuffle([...fromLessons, ...fromWords], random).map(
    withPlayableEmblem,
  );
}

export function dealFaithQuiz({choice, previous, ...table}) {
  const topic = choice === MIXED ? undefined : choice;
  const askedIds = previous?.questions.map(({id}) => id) ?? [];
  return {
    topic,
    questions: faithQuestions({topic, count: QUESTIONS, askedIds}, table),
  };
}
