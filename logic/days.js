// Days are local dates written YYYY-MM-DD.
import moment from 'moment';

const FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

const midnightOf = day => moment.utc(Date.parse(day));

export const dayOf = time => moment(time).format(FORMAT);

/** Read as UTC, where every day is 24 hours long. */
export const daysSinceEpoch = day => midnightOf(day) / DAY_MS;

export const daysBetween = (from, to) =>
  daysSinceEpoch(to) - daysSinceEpoch(from);

export const addDays = (day, count) =>
  midnightOf(day).add(count, 'days').format(FORMAT);

export const msUntilMidnight = time => moment(time).endOf('day') + 1 - time;

export const yearOf = day => Number(day.slice(0, 4));

/** 0 is Sunday. */
export const weekdayOf = day => midnightOf(day).day();
