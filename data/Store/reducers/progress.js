import {recordRound} from '../../../logic/games/record';
import {newlyEarned} from '../../../logic/medals';
import {library} from '../../Library';
import {withNotice} from './notices';
import {changeSaved} from './state';

/** Medals earned while others still wait to be announced share their notice. */
export function awardMedals(state, now) {
  const earned = newlyEarned(
    library.all('medals'),
    state.saved,
    library.ids,
  ).map(({id}) => id);
  if (!earned.length || state.unread.includes('medals')) {
    return state;
  }
  const waiting = state.notices.find(({kind}) => kind === 'medals')?.ids ?? [];
  const awards = Object.fromEntries(earned.map(id => [id, now]));
  return withNotice(
    changeSaved(state, 'medals', medals => ({...medals, ...awards})),
    {kind: 'medals', ids: [...waiting, ...earned]},
  );
}

const changing = (key, change) => (state, event) =>
  changeSaved(state, key, value => change(value, event));

const earning = (key, change) => (state, event) =>
  awardMedals(changing(key, change)(state, event), event.now);

const withFirstTime = (times, id, now) =>
  id in times ? times : {...times, [id]: now};

const without = (map, id) =>
  Object.fromEntries(Object.entries(map).filter(([key]) => key !== id));

export const progressReducers = {
  dayShown: (state, {now}) => awardMedals(state, now),
  saintMet: earning('stars', (stars, {id, now}) =>
    withFirstTime(stars, id, now),
  ),
  storyFinished: earning('stories', (stories, {id, correct, now}) => ({
    ...stories,
    [id]: {readAt: now, lastCorrect: correct},
  })),
  lessonPageTurned: changing('lessons', (lessons, {id, page}) => ({
    ...lessons,
    [id]: {completed: false, ...lessons[id], lastPage: page},
  })),
  lessonFinished: earning('lessons', (lessons, {id}) => ({
    ...lessons,
    [id]: {completed: true, lastPage: 0},
  })),
  favouriteToggled: earning('favourites', (favourites, {id, now}) =>
    id in favourites
      ? without(favourites, id)
      : withFirstTime(favourites, id, now),
  ),
  walkStepOpened: changing('walk', (walk, {id}) => ({...walk, place: id})),
  walkStepFinished: changing('walk', (walk, {id, now}) => ({
    ...walk,
    walked: withFirstTime(walk.walked, id, now),
  })),
  gameFinished: earning('games', (games, {round, now}) =>
    recordRound(games, {...round, finishedAt: now}),
  ),
  pictureColoured: changing('colouring', (colouring, {id, fills, now}) => ({
    ...colouring,
    [id]: {fills, updatedAt: now},
  })),
};
