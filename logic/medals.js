import {gameCountKey, GAME_IDS} from './games/record';
import {sum} from './lists';

const countOf = (ids, isCounted) => ids.filter(isCounted).length;

/** What each criterion counts. Ids that the library lacks are not counted. */
const TALLIES = {
  stars: ({stars}, ids) => countOf(ids.saints, id => id in stars),
  streak: ({streak}) => streak.best,
  stories: ({stories}, ids) => countOf(ids.stories, id => id in stories),
  games: ({games}) => sum(GAME_IDS.map(id => games.counts[id] ?? 0)),
  lessons: ({lessons}, ids) =>
    countOf(ids.lessons, id => lessons[id]?.completed),
  prayers: ({favourites}, ids) => countOf(ids.prayers, id => id in favourites),
};

export const CRITERIA = Object.keys(TALLIES);

export const tally = (criterion, saved, ids) => TALLIES[criterion](saved, ids);

export const progressTowards = (medal, saved, ids) =>
  medal.gameId
    ? (saved.games.counts[gameCountKey(medal)] ?? 0)
    : tally(medal.criterionType, saved, ids);

export function newlyEarned(medals, saved, ids) {
  // Many medals share a count, and this runs at launch and on every Met.
  const counts = {};
  function progress(medal) {
    const key = medal.gameId ? gameCountKey(medal) : medal.criterionType;
    return (counts[key] ??= progressTowards(medal, saved, ids));
  }
  return medals.filter(
    medal => !(medal.id in saved.medals) && progress(medal) >= medal.threshold,
  );
}
