import {addDays, daysBetween, daysSinceEpoch} from './days';
import {range, wrap} from './lists';

const SHORTEST_ARCHIVE = 7;

export const pickIndex = (day, count) => wrap(daysSinceEpoch(day), count);

/** From today back to the install date: at least a week, at most one cycle. */
export function archiveDays(today, installDate, cycle) {
  const length = Math.max(
    SHORTEST_ARCHIVE,
    daysBetween(installDate, today) + 1,
  );
  return range(Math.min(length, cycle)).map(back => addDays(today, -back));
}
