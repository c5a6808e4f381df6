import {library} from '../data/Library';
import {encode} from '../data/Repository/format';
import {KEYS} from '../data/Repository/keys';
import {addDays, dayOf} from '../logic/days';
import {feastOn} from '../logic/feastDays';
import {hashPin} from '../logic/pin';
import {addUse, endStretch, MINUTE_MS} from '../logic/screenTime';
import {progressAfter} from '../test/helpers/childhood';

const DEMO_PIN = '2468';

export function storedTextsFor(
  {days, minutesToday = 0, ...limits},
  locale,
  now,
) {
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
