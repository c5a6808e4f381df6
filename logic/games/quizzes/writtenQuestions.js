// The questions that come with the stories and lessons.
import {pickOne, shuffle} from '../../chance';
import {questionIn} from '../../questions';
import {gather, mixChoices, unaskedFirst} from './picking';

/** The choices move each time, so that a child remembers the answer and not its place. */
function remixed(record, {locale, random}) {
  const question = questionIn(locale, record);
  const right = question.choices[question.correctIndex];
  const wrong = question.choices.filter(choice => choice !== right);
  return {
    ...question,
    kind: record.sourceType,
    ...mixChoices(right, wrong, String, random),
  };
}

/** Ids name their lesson, which spares opening every file of questions. */
const lessonIdOf = questionId => questionId.match(/^lesson-(.+)-\d+$/)?.[1];

/** From one `topic`, or else from all. */
export function lessonQuestions({topic, count, askedIds}, table) {
  const {library, random} = table;
  const entries = library.ids.questions.filter(lessonIdOf).map(id => ({id}));
  return gather(unaskedFirst(entries, askedIds, random), count, ({id}) => {
    const lesson = library.get('lessons', lessonIdOf(id));
    return (
      (!topic || lesson.topic === topic) && {
        ...remixed(library.get('questions', id), table),
        emblem: lesson.emblem,
        topic: lesson.topic,
      }
    );
  });
}

/** Each from a different story of the `testament`. */
export function storyQuestions({testament, count, askedIds}, table) {
  const {library, random} = table;
  return gather(shuffle(library.ids.stories, random), count, storyId => {
    const story = library.get('stories', storyId);
    if (story.testament !== testament) {
      return undefined;
    }
    const {imageKey, questionIds} = story;
    const id = pickOne(
      questionIds.filter(one => !askedIds.includes(one)),
      random,
    );
    return {
      ...remixed(library.get('questions', id), table),
      ...(library.showsHost(imageKey) ? {emblem: 'book'} : {imageKey}),
    };
  });
}
