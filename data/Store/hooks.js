// One context per slice, so that a change renders only its own readers.
import {createContext, useContext} from 'react';
import {tally} from '../../logic/medals';
import {library} from '../Library';
import {KEY_NAMES} from '../Repository/keys';

const DERIVED = [
  'actions',
  'language',
  'today',
  'pause',
  'notice',
  'areSettingsRead',
];

export const CONTEXTS = Object.fromEntries(
  [...KEY_NAMES, ...DERIVED].map(name => [name, createContext()]),
);

/** One stored key, such as `useSaved('stars')`. */
export const useSaved = key => useContext(CONTEXTS[key]);
export const useActions = () => useContext(CONTEXTS.actions);
/** `{locale, t, formatDate, formatFeast}`; see logic/localization. */
export const useLanguage = () => useContext(CONTEXTS.language);
export const useToday = () => useContext(CONTEXTS.today);
/** @returns {'timeUp' | 'break' | null} */
export const usePause = () => useContext(CONTEXTS.pause);
export const useNotice = () => useContext(CONTEXTS.notice);
export const useAreSettingsRead = () => useContext(CONTEXTS.areSettingsRead);

/** How many stars, stories, lessons, games or favourite prayers the child has. */
export function useTally(criterion) {
  const key = criterion === 'prayers' ? 'favourites' : criterion;
  return tally(criterion, {[key]: useSaved(key)}, library.ids);
}

export function useMedalCount() {
  const medals = useSaved('medals');
  return library.ids.medals.filter(id => id in medals).length;
}
