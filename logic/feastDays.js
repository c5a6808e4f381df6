// Feast days are written MM-DD and form a ring of 366, whatever the year.
import moment from 'moment';
import {yearOf} from './days';
import {range, wrap} from './lists';

export const LEAP_DAY = '02-29';
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const twoDigits = number => String(number).padStart(2, '0');

export const feastOf = ({month, day}) =>
  `${twoDigits(month)}-${twoDigits(day)}`;
export const feastOn = day => day.slice(5);
export const monthOfFeast = feast => Number(feast.slice(0, 2));
export const dayOfFeast = feast => Number(feast.slice(3));

const MONTHS = MONTH_LENGTHS.map((length, month) =>
  range(length).map(day => feastOf({month: month + 1, day: day + 1})),
);
const RING = MONTHS.flat();

export const feastsOfMonth = month => MONTHS[month - 1];

export const stepFeast = (feast, steps) =>
  RING[wrap(RING.indexOf(feast) + steps, RING.length)];

export const stepMonth = (month, steps) => wrap(month - 1 + steps, 12) + 1;

/** In a common year, the 29 February saint visits on the 28th. */
export const hasBonusSaint = day =>
  feastOn(day) === '02-28' && !moment([yearOf(day)]).isLeapYear();

/** That year's month in weeks from Monday, with null for days outside it. */
export function weeksOf(year, month) {
  const first = moment.utc([year, month - 1]);
  const feasts = feastsOfMonth(month).slice(0, first.daysInMonth());
  const offset = first.isoWeekday() - 1;
  return range(Math.ceil((offset + feasts.length) / 7)).map(week =>
    range(7).map(weekday => feasts[week * 7 + weekday - offset] ?? null),
  );
}
