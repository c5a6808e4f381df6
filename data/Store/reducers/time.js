import {dayOf} from '../../../logic/days';
import {
  addUse,
  comeBack,
  endStretch,
  grantMinutes,
} from '../../../logic/screenTime';
import {openDay} from '../../../logic/streak';
import {changeSaved} from './state';

/** Adds the foreground time since the last count to the day it began on. */
function countUse(state, {now, elapsed}) {
  if (state.activeSince === null) {
    return state;
  }
  const ms = elapsed - state.activeSince;
  return {
    ...changeSaved(state, 'usage', usage =>
      addUse(usage, state.today, ms, now),
    ),
    activeSince: elapsed,
  };
}

/** The one day check: at launch, on resume and at midnight. */
function checkDay(state, now) {
  const today = dayOf(now);
  const opened = changeSaved(state, 'streak', streak => openDay(streak, today));
  return {...opened, today};
}

export function arrive(state, {now, elapsed, isActive}) {
  const rested = changeSaved(state, 'usage', usage => comeBack(usage, now));
  return checkDay({...rested, activeSince: isActive ? elapsed : null}, now);
}

export const timeReducers = {
  ticked(state, event) {
    const counted = countUse(state, event);
    return dayOf(event.now) === state.today
      ? counted
      : checkDay(counted, event.now);
  },
  foregroundChanged(state, event) {
    const counted = countUse(state, event);
    return event.isActive
      ? arrive(counted, event)
      : {...counted, activeSince: null};
  },
  minutesGranted: (state, event) =>
    changeSaved(countUse(state, event), 'usage', usage =>
      grantMinutes(usage, state.today),
    ),
  breakTaken: (state, event) =>
    changeSaved(countUse(state, event), 'usage', endStretch),
};
