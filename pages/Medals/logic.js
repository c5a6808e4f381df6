import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {progressTowards} from '../../logic/medals';

function criterionText({criterionType, gameId, variant, threshold: count}, t) {
  if (variant) {
    return t(`medals.variants.${variant}`);
  }
  return gameId
    ? t('medals.criteria.game', {count, game: t(`games.${gameId}.name`)})
    : t(`medals.criteria.${criterionType}`, {count});
}

export function useMedal(medal) {
  const {t} = useLanguage();
  const saved = {
    stars: useSaved('stars'),
    streak: useSaved('streak'),
    stories: useSaved('stories'),
    games: useSaved('games'),
    lessons: useSaved('lessons'),
    favourites: useSaved('favourites'),
  };
  const isEarned = medal.id in useSaved('medals');
  return {
    isEarned,
    done: isEarned
      ? medal.threshold
      : progressTowards(medal, saved, library.ids),
    criterion: criterionText(medal, t),
  };
}
