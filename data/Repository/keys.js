import {mergeGames, NO_GAMES} from '../../logic/games/record';
import {mergeWith} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {NO_LOCKOUT} from '../../logic/lockout';
import {NO_USAGE} from '../../logic/screenTime';
import {mergeStreaks, NO_STREAK} from '../../logic/streak';
import {
  isDay,
  isFlag,
  isNumber,
  isText,
  listOf,
  mapOf,
  oneOf,
  orNull,
  withFields,
} from './shapes';

const NO_SETTINGS = {
  welcomed: false,
  locale: null,
  installDate: null,
  pinHash: null,
  pinSalt: null,
  pinRecoveredAt: null,
  dailyLimitMin: null,
  breakEveryMin: null,
};

const timesById = {
  isProgress: true,
  empty: {},
  fits: mapOf(isNumber),
  merge: (stored, recent) => ({...recent, ...stored}),
};

/**
 * Every stored key.
 * - `empty` is its value on a fresh install, and `fallback` (if it differs)
 *   its value when what was stored cannot be read.
 * - `fits` checks what was read.
 * - `merge` joins a value read late with what has happened since launch.
 * - `isProgress` marks what a parent's reset clears.
 */
export const KEYS = {
  settings: {
    empty: NO_SETTINGS,
    fallback: {...NO_SETTINGS, welcomed: true},
    fits: withFields({
      welcomed: isFlag,
      locale: orNull(oneOf(LOCALES)),
      installDate: orNull(isDay),
      pinHash: orNull(isText),
      pinSalt: orNull(isText),
      pinRecoveredAt: orNull(isNumber),
      dailyLimitMin: orNull(isNumber),
      breakEveryMin: orNull(isNumber),
    }),
    merge: (stored, recent) => ({
      ...stored,
      locale: recent.locale ?? stored.locale,
    }),
  },
  lockout: {
    empty: NO_LOCKOUT,
    fits: withFields({misses: isNumber, lockedAt: orNull(isNumber)}),
    merge: (stored, recent) => ({
      misses: stored.misses + recent.misses,
      lockedAt: recent.lockedAt ?? stored.lockedAt,
    }),
  },
  usage: {
    empty: NO_USAGE,
    fits: withFields({
      days: mapOf(withFields({usedMs: isNumber, unlockedUntilMin: isNumber})),
      stretchMs: isNumber,
      seenAt: isNumber,
    }),
    merge: (stored, recent) => ({
      ...recent,
      days: mergeWith(stored.days, recent.days, (a, b) => ({
        usedMs: a.usedMs + b.usedMs,
        unlockedUntilMin: Math.max(a.unlockedUntilMin, b.unlockedUntilMin),
      })),
    }),
  },
  stars: timesById,
  favourites: timesById,
  streak: {
    isProgress: true,
    empty: NO_STREAK,
    fits: withFields({
      current: isNumber,
      best: isNumber,
      lastDate: orNull(isDay),
      opened: listOf(listOf(isDay)),
    }),
    merge: mergeStreaks,
  },
  stories: {
    isProgress: true,
    empty: {},
    fits: mapOf(withFields({readAt: isNumber, lastCorrect: isNumber})),
    merge: (stored, recent) => ({...stored, ...recent}),
  },
  lessons: {
    isProgress: true,
    empty: {},
    fits: mapOf(withFields({lastPage: isNumber, completed: isFlag})),
    merge: (stored, recent) =>
      mergeWith(stored, recent, (a, b) => ({
        ...b,
        completed: a.completed || b.completed,
      })),
  },
  walk: {
    isProgress: true,
    empty: {place: null, walked: {}},
    fits: withFields({place: orNull(isText), walked: mapOf(isNumber)}),
    merge: (stored, recent) => ({
      place: recent.place ?? stored.place,
      walked: {...recent.walked, ...stored.walked},
    }),
  },
  games: {
    isProgress: true,
    empty: NO_GAMES,
    fits: withFields({
      rounds: listOf(withFields({id: isText, gameId: isText})),
      counts: mapOf(isNumber),
    }),
    merge: mergeGames,
  },
  colouring: {
    isProgress: true,
    empty: {},
    fits: mapOf(withFields({fills: mapOf(isText), updatedAt: isNumber})),
    merge: (stored, recent) =>
      mergeWith(stored, recent, (a, b) => ({
        ...b,
        fills: {...a.fills, ...b.fills},
      })),
  },
  medals: timesById,
};

export const KEY_NAMES = Object.keys(KEYS);
export const PROGRESS_KEYS = KEY_NAMES.filter(key => KEYS[key].isProgress);
export const fallbackOf = key => KEYS[key].fallback ?? KEYS[key].empty;
