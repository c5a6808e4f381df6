import {library} from '../../data/Library';
import {useSaved, useToday} from '../../data/Store/hooks';
import {
  feastOf,
  feastOn,
  feastsOfMonth,
  monthOfFeast,
} from '../../logic/feastDays';

/** The saint to offer for a month: today's, else the first not yet met. */
function offer(month, todaysFeast, stars) {
  if (month === monthOfFeast(todaysFeast)) {
    return {id: library.saintIdsOn(todaysFeast)[0], reason: 'today'};
  }
  const ids = feastsOfMonth(month).flatMap(library.saintIdsOn);
  const waiting = ids.find(id => !(id in stars));
  return waiting
    ? {id: waiting, reason: 'waiting'}
    : {id: ids[0], reason: 'complete'};
}

export function useRoseWindow({params}, navigation) {
  const todaysFeast = feastOn(useToday());
  const month = params?.month ?? monthOfFeast(todaysFeast);
  const {id, reason} = offer(month, todaysFeast, useSaved('stars'));
  const saint = library.get('saints', id);
  return {
    month,
    saint,
    reason,
    showMonth: other => navigation.setParams({month: other}),
    openCalendar: () =>
      navigation.navigate('Saints', {feast: feastOf(saint)}, {pop: true}),
  };
}
