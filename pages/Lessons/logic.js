import {useState} from 'react';
import {library} from '../../data/Library';
import {useActions, useSaved} from '../../data/Store/hooks';

export const lessonsOn = topic =>
  library.all('lessons').filter(lesson => lesson.topic === topic);

export function useLesson({params: {id}}, navigation) {
  const {turnLessonPage, finishLesson} = useActions();
  const lesson = library.get('lessons', id);
  const lastPage = useSaved('lessons')[id]?.lastPage ?? 0;
  const [page, setPage] = useState(Math.min(lastPage, lesson.pages.length - 1));
  return {
    lesson,
    page,
    turn(other) {
      setPage(other);
      turnLessonPage(id, other);
    },
    finish() {
      finishLesson(id);
      navigation.goBack();
    },
  };
}
