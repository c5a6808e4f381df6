import {openStorage} from '../data/device/storage';

const SCENARIOS = {
  'first-day': {days: 0},
  'month-of-use': {days: 30},
  'year-of-use': {days: 365},
  'ten-years': {days: 3652},
  'time-up': {days: 30, minutesToday: 15, dailyLimitMin: 15},
  break: {days: 30, minutesToday: 10, breakEveryMin: 10},
};

/** Each scenario and language has its own database, filled when the app first finds it empty. */
export function scenarioStorage(scenario, locale, now) {
  if (!SCENARIOS[scenario]) {
    throw new Error(
      `Unknown scenario "${scenario}". Try ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const storage = openStorage(`lucerna-${scenario}-${locale}`);
  async function getMany(keys) {
    const found = await storage.getMany(keys);
    if (found.settings) {
      return found;
    }
    const {storedTextsFor} = require('./scenarioTexts');
    const texts = storedTextsFor(SCENARIOS[scenario], locale, now);
    await Promise.all(texts.map(([key, text]) => storage.set(key, text)));
    return storage.getMany(keys);
  }
  return {...storage, getMany};
}
