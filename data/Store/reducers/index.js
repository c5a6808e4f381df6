import {noticeReducers} from './notices';
import {progressReducers} from './progress';
import {settingsReducers} from './settings';
import {storageReducers} from './storage';
import {timeReducers} from './time';

const REDUCERS = {
  ...noticeReducers,
  ...progressReducers,
  ...settingsReducers,
  ...storageReducers,
  ...timeReducers,
};

/** Every event carries `now` (wall clock) and `elapsed` (monotonic). */
export function reduce(state, event) {
  if (!REDUCERS[event.type]) {
    throw new Error(`Unknown event "${event.type}"`);
  }
  return REDUCERS[event.type](state, event);
}
