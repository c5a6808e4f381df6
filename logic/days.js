// Days are local dates written YYYY-MM-DD.
import moment from 'moment';

const DAY_MS = 24 * 60 * 60 * 1000;

export const dayOf = time => moment(time).format('YYYY-MM-DD');

/** Read as UTC, where every day is 24 hours long. */
export const daysSinceEpoch = day => Date.parse(day) / DAY_MS;

export const daysBetween = (from, to) =>
  daysSinceEpoch(to) - daysSinceEpoch(from);

export const addDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

export const msUntilMidnight = time => moment(time).endOf('day') + 1 - time;

export const yearOf = day => Number(day.slice(0, 4));

/** 0 is Sunday. */
export const weekdayOf = day => new Date(day).getUTCDay();
