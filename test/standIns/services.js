import {View} from 'react-native';
import {manualClock} from './clock';
import {seededRandom} from './random';

function foregroundSwitch() {
  const listeners = new Set();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      isActive = value;
      [...listeners].forEach(listener => listener(value));
    },
  };
}

export function standInServices({at, storage, seed = 1}) {
  let salts = 0;
  return {
    storage,
    clock: manualClock(at),
    foreground: foregroundSwitch(),
    // Never idle, so a test loads only what it uses.
    whenIdle: () => () => {},
    isOnline: jest.fn(async () => true),
    // Tests make it load or fail by firing its events.
    Browser: View,
    suggestLocale: () => 'en',
    textScale: () => 1,
    random: seededRandom(seed),
    newSalt: () => `salt-${++salts}`,
  };
}
