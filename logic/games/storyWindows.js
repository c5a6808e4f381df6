// Chooses the Bible windows that the picture games play with.
import {shuffle} from '../chance';
import {gather} from './quizzes/picking';

/** The Host and the Passion are never cut up, altered or dealt as cards. */
export const isForPlay = ({era, imageKey}, library) =>
  era !== 'passion' && !library.showsHost(imageKey);

/** `count` windows, each `{id, imageKey, title}`, none of them among the `previous` round's. */
export function dealWindows(
  {library, locale, random, previous},
  count,
  suits = () => true,
) {
  const fresh = library.ids.stories.filter(
    id => !previous?.windows.some(last => last.id === id),
  );
  // Stories are opened one by one, since a round needs few of them.
  return gather(shuffle(fresh, random), count, id => {
    const story = library.get('stories', id);
    const {imageKey, title} = story;
    const isFit = suits(imageKey) && isForPlay(story, library);
    return isFit && {id, imageKey, title: title[locale]};
  });
}
