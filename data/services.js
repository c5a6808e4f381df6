import {createContext, useContext} from 'react';

/**
 * What the app needs from the device. Every entry point hands these to App.
 *
 * @typedef {object} Services
 * @property {{get(key): Promise<?string>, getMany(keys): Promise<object>, set(key, text): Promise, remove(key): Promise}} storage
 * @property {{now(): number, elapsed(): number, schedule(task, ms): Function}} clock
 *   `elapsed` is monotonic; `schedule` returns a function that cancels the task.
 * @property {{isActive(): boolean, subscribe(listener): Function}} foreground
 * @property {(task: Function) => Function} whenIdle Returns a function that cancels the task.
 * @property {() => Promise<boolean>} isOnline
 * @property {Function} Browser A component with react-native-webview's props.
 * @property {() => 'en' | 'fr' | 'es'} suggestLocale
 * @property {() => number} textScale The reader's text size, 1 being normal.
 * @property {() => number} random
 * @property {() => string} newSalt
 */
export const ServicesContext = createContext();

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
