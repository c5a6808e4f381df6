import {addMiss, NO_LOCKOUT} from '../../../logic/lockout';
import {applyLimit, endStretch} from '../../../logic/screenTime';
import {changeSaved, changeSettings} from './state';

const clearLockout = state => changeSaved(state, 'lockout', () => NO_LOCKOUT);

export const settingsReducers = {
  localeChosen: (state, {locale}) => changeSettings(state, {locale}),
  welcomeFinished: state =>
    changeSettings(state, {welcomed: true, installDate: state.today}),
  pinChosen: (state, {pinHash, pinSalt, isRecovery, now}) =>
    changeSettings(clearLockout(state), {
      pinHash,
      pinSalt,
      ...(isRecovery && {pinRecoveredAt: now}),
    }),
  pinMissed: (state, {now}) =>
    changeSaved(state, 'lockout', lockout => addMiss(lockout, now)),
  lockoutCleared: clearLockout,
  limitChosen(state, {minutes}) {
    const before = state.saved.settings.dailyLimitMin;
    return changeSaved(
      changeSettings(state, {dailyLimitMin: minutes}),
      'usage',
      usage => applyLimit(usage, state.today, before, minutes),
    );
  },
  breakChosen(state, {minutes}) {
    const chosen = changeSettings(state, {breakEveryMin: minutes});
    // Reminders count from when they are turned on.
    return state.saved.settings.breakEveryMin
      ? chosen
      : changeSaved(chosen, 'usage', endStretch);
  },
};
