import {addDays, daysBetween} from './days';
import {range} from './lists';

/** `opened` holds every day of use as sorted [first, last] runs. */
export const NO_STREAK = {current: 0, best: 0, lastDate: null, opened: []};

/** Crossing the date line westward moves the date back by up to two days. */
const TRAVEL_DAYS = 2;

const runHolding = (opened, day) =>
  opened.find(([first, last]) => first <= day && day <= last);

function withDay(opened, day) {
  if (runHolding(opened, day)) {
    return opened;
  }
  const before = runHolding(opened, addDays(day, -1));
  const after = runHolding(opened, addDays(day, 1));
  const run = [before?.[0] ?? day, after?.[1] ?? day];
  return [
    ...opened.filter(([, last]) => last < run[0]),
    run,
    ...opened.filter(([first]) => first > run[1]),
  ];
}

/** The streak once the app has been opened on `today`. */
export function openDay(streak, today) {
  const gap = streak.lastDate ? daysBetween(streak.lastDate, today) : Infinity;
  if (gap <= 0 && gap >= -TRAVEL_DAYS) {
    return streak;
  }
  const opened = withDay(streak.opened, today);
  const counted = gap > 1 ? 1 : streak.current + Math.max(gap, 0);
  // The run of opened days restores a streak that a wrong clock broke.
  const run = daysBetween(runHolding(opened, today)[0], today) + 1;
  const current = Math.max(counted, run);
  return {
    current,
    best: Math.max(streak.best, current),
    lastDate: today,
    opened,
  };
}

/** Replays the days of `recent` on top of `stored`. */
export const mergeStreaks = (stored, recent) =>
  recent.opened
    .flatMap(([first, last]) =>
      range(daysBetween(first, last) + 1).map(i => addDays(first, i)),
    )
    .reduce(openDay, stored);
