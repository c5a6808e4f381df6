// What the preview's address can hand in; see docs/development.md.
import {deviceServices} from '../data/device';
import {openStorage} from '../data/device/storage';
import {seededRandom} from '../test/standIns/random';
import {enlargeText} from './largeText';

function clockFrom(date) {
  const offset = new Date(`${date}T09:00`) - Date.now();
  if (Number.isNaN(offset)) {
    throw new Error(`"date" must look like 2028-02-29, not "${date}"`);
  }
  return {...deviceServices.clock, now: () => Date.now() + offset};
}

/** Each scenario and language has its own database, filled on first use. */
async function scenarioStorage(scenario, locale, now) {
  const storage = openStorage(`lucerna-${scenario}-${locale}`);
  if (!(await storage.get('settings'))) {
    const texts = require('./scenarios').storedTextsFor(scenario, locale, now);
    await Promise.all(texts.map(([key, text]) => storage.set(key, text)));
  }
  return storage;
}

export async function servicesAskedFor(query) {
  const {
    scenario,
    locale = 'en',
    date,
    seed,
    textScale,
  } = Object.fromEntries(query);
  const services = {clock: date ? clockFrom(date) : deviceServices.clock};
  if (scenario) {
    services.storage = await scenarioStorage(
      scenario,
      locale,
      services.clock.now(),
    );
  }
  if (seed) {
    services.random = seededRandom(Number(seed));
  }
  if (textScale) {
    enlargeText(Number(textScale));
    services.textScale = () => Number(textScale);
  }
  return services;
}
