import {library} from '../data/Library';
import {encode} from '../data/Repository/format';
import {KEYS} from '../data/Repository/keys';
import {addDays, dayOf} from '../logic/days';
import {feastOn} from '../logic/feastDays';
import {hashPin} from '../logic/pin';
import {addUse, endStretch, MINUTE_MS} from '../logic/screenTime';
import {progressAfter} from '../test/helpers/childhood';

const DEMO_PIN = '2468';
const SCENARIOS = {
  'first-day': {days: 0},
  'month-of-use': {days: 30},
  'year-of-use': {days: 365},
  'ten-years': {days: 3652},
  'time-up': {days: 30, minutesToday: 15, dailyLimitMin: 15},
  break: {days: 30, minutesToday: 10, breakEveryMin: 10},
};

export function storedTextsFor(scenario, locale, now) {
  if (!SCENARIOS[scenario]) {
    throw new Error(
      `Unknown scenario "${scenario}". Try ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const {days, minutesToday = 0, ...limits} = SCENARIOS[scenario];
  const progress = progressAfter(days, now);
  // However long the child has read, one star is still waiting.
  delete progress.stars[library.saintIdsOn(feastOn(dayOf(now)))[0]];
  const usage = addUse(
    endStretch(progress.usage),
    dayOf(now),
    minutesToday * MINUTE_MS,
    now,
  );
  const settings = {
    ...KEYS.settings.empty,
    ...limits,
    welcomed: true,
    locale,
    installDate: addDays(dayOf(now), -days),
    pinSalt: 'demo',
    pinHash: hashPin(DEMO_PIN, 'demo'),
  };
  return Object.entries({...progress, usage, settings}).map(([key, data]) => [
    key,
    encode(data),
  ]);
}
