// What the other reducers share.
export const STARTING_STATE = {
  /** The stored keys, or null until they have been read. */
  saved: null,
  /** Keys whose read failed. They are not written until they have been merged. */
  unread: [],
  today: null,
  /** The monotonic time from which use is still to be counted; null in the background. */
  activeSince: null,
  notices: [],
  isHushed: false,
  isSaveFailing: false,
  isResetPending: false,
  saveRetries: 0,
};

/** Returns the same state when `change` changes nothing. */
export function changeSaved(state, key, change) {
  const value = change(state.saved[key]);
  return value === state.saved[key]
    ? state
    : {...state, saved: {...state.saved, [key]: value}};
}

export const changeSettings = (state, change) =>
  changeSaved(state, 'settings', settings => ({...settings, ...change}));
