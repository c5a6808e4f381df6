// The seasons and great days of the General Roman Calendar.
import {addDays, daysBetween, weekdayOf, yearOf} from './days';
import {feastOn} from './feastDays';

/** Keyed by days from Easter. */
const MOVEABLE = {
  '-46': {id: 'ashWednesday', colour: 'violet'},
  '-7': {id: 'palmSunday', colour: 'red'},
  '-3': {id: 'holyThursday', colour: 'white'},
  '-2': {id: 'goodFriday', colour: 'red'},
  '-1': {id: 'holySaturday', colour: 'violet'},
  0: {id: 'easter', colour: 'white'},
  49: {id: 'pentecost', colour: 'red'},
  56: {id: 'trinity', colour: 'white'},
};

const FIXED = {
  '08-15': {id: 'assumption', colour: 'white'},
  '11-01': {id: 'allSaints', colour: 'white'},
  '12-25': {id: 'christmas', colour: 'white'},
};

const sundayAfter = day => addDays(day, 7 - weekdayOf(day));

/** The Sunday after the paschal full moon, by the Gregorian epact. */
function easterOf(year) {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const drift =
    century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const toFullMoon = (19 * golden + 15 + drift) % 30;
  const isTooLate = toFullMoon === 29 || (toFullMoon === 28 && golden > 10);
  return sundayAfter(addDays(`${year}-03-21`, toFullMoon - Number(isTooLate)));
}

function seasonOf(day, fromEaster) {
  const advent = sundayAfter(`${yearOf(day)}-11-26`);
  const baptismOfTheLord = sundayAfter(`${yearOf(day)}-01-06`);
  if (feastOn(day) > '12-25' || day <= baptismOfTheLord) {
    return {id: 'christmasTime', colour: 'white'};
  }
  if (day >= advent) {
    return {id: 'advent', colour: 'violet'};
  }
  if (day === addDays(advent, -7)) {
    return {id: 'christTheKing', colour: 'white'};
  }
  if (fromEaster > -46 && fromEaster < 0) {
    return {id: fromEaster > -7 ? 'holyWeek' : 'lent', colour: 'violet'};
  }
  return fromEaster > 0 && fromEaster < 49
    ? {id: 'easterTime', colour: 'white'}
    : {id: 'ordinaryTime', colour: 'green'};
}

/**
 * The great day, or else the season. Epiphany, the Ascension and Corpus
 * Christi go unnamed, because countries keep them on different days.
 */
export function churchDayOf(day) {
  const fromEaster = daysBetween(easterOf(yearOf(day)), day);
  return (
    MOVEABLE[fromEaster] ?? FIXED[feastOn(day)] ?? seasonOf(day, fromEaster)
  );
}
