// The real services, apart from the WebView, which has no browser build.
import {AppState, PixelRatio} from 'react-native';
import {LOCALES} from '../../logic/localization';
import {openStorage} from './storage';

export const deviceServices = {
  storage: openStorage('lucerna'),
  clock: {
    now: () => Date.now(),
    elapsed: () => Math.round(performance.now()),
    schedule(task, ms) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
  },
  foreground: {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  },
  whenIdle(task) {
    const request = requestIdleCallback(task);
    return () => cancelIdleCallback(request);
  },
  textScale: () => PixelRatio.getFontScale(),
  random: () => Math.random(),
  // These libraries load on first use, to keep them out of the start.
  suggestLocale: () =>
    require('react-native-localize').findBestLanguageTag(LOCALES)
      ?.languageTag ?? 'en',
  isOnline: () => require('./connectivity').isOnline(),
  newSalt: () => require('react-native-uuid').default.v4(),
};
