// What the preview's address can hand in; see docs/development.md.
import {deviceServices} from '../data/device';
import {seededRandom} from '../test/standIns/random';
import {enlargeText} from './largeText';
import {scenarioStorage} from './scenarios';

function clockFrom(date) {
  const offset = new Date(`${date}T09:00`) - Date.now();
  if (Number.isNaN(offset)) {
    throw new Error(`"date" must look like 2028-02-29, not "${date}"`);
  }
  return {...deviceServices.clock, now: () => Date.now() + offset};
}

export function servicesAskedFor(query) {
  const {
    scenario,
    locale = 'en',
    date,
    seed,
    textScale,
  } = Object.fromEntries(query);
  const services = {clock: date ? clockFrom(date) : deviceServices.clock};
  if (scenario) {
    services.storage = scenarioStorage(scenario, locale, services.clock.now());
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
