import {act, screen} from '@testing-library/react-native';
import {library} from '../../data/Library';
import {pickOne} from '../../logic/chance';
import {range} from '../../logic/lists';
import {DAY_MS, spendDay} from '../helpers/childhood';
import {launchStore} from '../helpers/store';
import {seededRandom} from '../standIns/random';

const TREASURES = ['stars', 'medals', 'colouring'];
/** Journeys east and west, and clocks that are years out. */
const CLOCK_ERRORS = [-1.2, -0.4, 0.5, 1, -900, 1100].map(
  days => days * DAY_MS,
);

test('ten years of failed reads and writes, kills and wrong clocks lose nothing that was stored', async () => {
  const random = seededRandom(2037);
  const phone = await launchStore();
  const {storage, store, clock} = phone;
  const start = clock.now();
  const everStored = Object.fromEntries(TREASURES.map(key => [key, []]));
  const lost = [];

  const write = storage.set;
  storage.set = async (key, text) => {
    await write(key, text);
    if (TREASURES.includes(key)) {
      const data = storage.dataOf(key);
      lost.push(...everStored[key].filter(id => !(id in data)));
      everStored[key] = Object.keys(data);
    }
  };

  for (const day of range(3652)) {
    const flakiness = random() < 0.1 ? 0.6 : 0;
    // A kill lets some writes land and none of the rest.
    let writesLeft = random() < 0.1 ? Math.floor(random() * 6) : Infinity;
    storage.failsToRead = () => random() < flakiness;
    await phone.relaunch(
      start +
        day * DAY_MS +
        (random() < 0.03 ? pickOne(CLOCK_ERRORS, random) : 0),
    );
    storage.failsToWrite = () => writesLeft-- <= 0 || random() < flakiness;
    await act(async () =>
      spendDay(store.actions, store.today, clock.now(), random),
    );
  }

  storage.failsToRead = storage.failsToWrite = () => false;
  await phone.relaunch();
  screen.unmount();
  expect(lost).toEqual([]);
  expect(TREASURES.map(key => Object.keys(store[key]))).toEqual(
    Object.values(everStored),
  );
  expect(everStored.stars.length).toBeGreaterThan(375);
  expect(everStored.colouring.length).toBeGreaterThan(
    library.ids.colouring.length - 5,
  );
  expect(
    Math.max(...[...storage.texts.values()].map(text => text.length)),
  ).toBeLessThan(500e3);
});
