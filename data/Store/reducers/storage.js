import {KEYS, PROGRESS_KEYS} from '../../Repository/keys';
import {withNotice, withoutNotice} from './notices';
import {awardMedals} from './progress';
import {changeSaved} from './state';
import {arrive} from './time';

const NO_PROGRESS = Object.fromEntries(
  PROGRESS_KEYS.map(key => [key, KEYS[key].empty]),
);

export const storageReducers = {
  launched: (state, event) =>
    arrive({...state, saved: event.saved, unread: event.unread}, event),
  keyRecovered(state, {key, stored, now}) {
    if (!state.unread.includes(key)) {
      return state;
    }
    const merged = changeSaved(state, key, recent =>
      KEYS[key].merge(stored, recent),
    );
    return awardMedals(
      {...merged, unread: state.unread.filter(name => name !== key)},
      now,
    );
  },
  saveFailed: state =>
    state.isSaveFailing
      ? state
      : withNotice({...state, isSaveFailing: true}, {kind: 'saveFailed'}),
  saveSucceeded: state =>
    state.isSaveFailing
      ? withoutNotice({...state, isSaveFailing: false}, 'saveFailed')
      : state,
  saveRetried: state => ({
    ...withoutNotice(state, 'saveFailed'),
    isSaveFailing: false,
    saveRetries: state.saveRetries + 1,
  }),
  progressReset: state => ({
    ...withoutNotice(state, 'medals'),
    saved: {...state.saved, ...NO_PROGRESS},
    unread: state.unread.filter(key => !PROGRESS_KEYS.includes(key)),
    isResetPending: true,
  }),
  resetStored: state =>
    state.isResetPending
      ? withNotice({...state, isResetPending: false}, {kind: 'resetDone'})
      : state,
};
