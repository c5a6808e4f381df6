// Drives the whole app in Jest, on stand-in services.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {encode} from '../../data/Repository/format';
import {KEYS} from '../../data/Repository/keys';
import {standInServices} from '../standIns/services';
import {memoryStorage} from '../standIns/storage';

let taps = 0;

export const see = testID => screen.getByTestId(testID);
export const seek = testID => screen.queryByTestId(testID);

/** Taps come a second apart, so none counts as half of a double tap. */
export const tap = testID =>
  act(async () =>
    fireEvent.press(see(testID), {
      nativeEvent: {pageX: 0, pageY: 0},
      timeStamp: ++taps * 1000,
    }),
  );

export async function tapEach(...testIDs) {
  for (const testID of testIDs) {
    await tap(testID);
  }
}

export const enterPin = pin =>
  tapEach(...[...pin].map(digit => `pinPad.key.${digit}`));

/** Services for a family past the first launch. `saved` gives other keys' data. */
export function servicesFor({
  at = '2027-10-04T09:00',
  locale = 'en',
  settings,
  saved,
  seed,
} = {}) {
  const keys = {
    settings: {
      ...KEYS.settings.empty,
      welcomed: true,
      locale,
      installDate: at.slice(0, 10),
      ...settings,
    },
    ...saved,
  };
  const storage = memoryStorage(
    Object.entries(keys).map(([key, data]) => [key, encode(data)]),
  );
  return standInServices({at, storage, seed});
}

/** Mounts the app (or another `Root`) and returns the phone it runs on. */
export async function launchOn(services, Root = App) {
  const {clock, foreground} = services;
  async function start() {
    render(<Root services={services} />);
    await act(async () => {});
  }
  async function wait(ms) {
    const until = clock.elapsed() + ms;
    let hasTasks = true;
    while (hasTasks) {
      hasTasks = await act(async () => clock.stepTowards(until));
    }
  }
  await start();
  return {
    ...services,
    wait,
    async leaveFor(ms) {
      await act(async () => foreground.set(false));
      clock.set(clock.now() + ms);
      await act(async () => foreground.set(true));
    },
    async relaunch(at = clock.now()) {
      await act(async () => foreground.set(false));
      screen.unmount();
      clock.set(at);
      foreground.set(true);
      await start();
    },
  };
}

export const launch = options => launchOn(servicesFor(options));
