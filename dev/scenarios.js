import {encode} from '../data/Repository/format';
import {KEYS} from '../data/Repository/keys';
import {addDays, dayOf} from '../logic/days';
import {hashPin} from '../logic/pin';
import {progressAfter} from '../test/helpers/childhood';

const DEMO_PIN = '2468';
const DAYS_OF_USE = {
  'first-day': 0,
  'month-of-use': 30,
  'year-of-use': 365,
  'ten-years': 3652,
};

export function storedTextsFor(scenario, locale, now) {
  const days = DAYS_OF_USE[scenario];
  if (days === undefined) {
    throw new Error(
      `Unknown scenario "${scenario}". Try ${Object.keys(DAYS_OF_USE).join(', ')}.`,
    );
  }
  const settings = {
    ...KEYS.settings.empty,
    welcomed: true,
    locale,
    installDate: addDays(dayOf(now), -days),
    pinSalt: 'demo',
    pinHash: hashPin(DEMO_PIN, 'demo'),
  };
  return Object.entries({...progressAfter(days, now), settings}).map(
    ([key, data]) => [key, encode(data)],
  );
}
