// The daily limit and the break reminder.
import {range} from './lists';

export const MINUTE_MS = 60 * 1000;
export const LIMIT_CHOICES = range(16).map(i => (i + 1) * 15);
export const BREAK_CHOICES = range(6).map(i => (i + 1) * 10);
export const BREAK_SECONDS = 10;
const UNLOCK_MINUTES = 15;

const RESTFUL_ABSENCE_MS = 5 * MINUTE_MS;
const DAYS_KEPT = 60;
const UNUSED_DAY = {usedMs: 0, unlockedUntilMin: 0};

/** `stretchMs` is use since the last break; `seenAt` is when it last grew. */
export const NO_USAGE = {days: {}, stretchMs: 0, seenAt: 0};

const rowOf = (usage, day) => usage.days[day] ?? UNUSED_DAY;

function changeDay(usage, day, change) {
  const others = Object.entries(usage.days).filter(([date]) => date !== day);
  const days = Object.fromEntries(others.slice(1 - DAYS_KEPT));
  return {...usage, days: {...days, [day]: {...rowOf(usage, day), ...change}}};
}

export const minutesUsed = (usage, day) =>
  Math.floor(rowOf(usage, day).usedMs / MINUTE_MS);

export const minutesAllowed = (usage, day, limit) =>
  Math.max(limit ?? Infinity, rowOf(usage, day).unlockedUntilMin);

export const addUse = (usage, day, ms, now) => ({
  ...changeDay(usage, day, {usedMs: rowOf(usage, day).usedMs + ms}),
  stretchMs: usage.stretchMs + ms,
  seenAt: now,
});

export const endStretch = usage => ({...usage, stretchMs: 0});

export const comeBack = (usage, now) =>
  now - usage.seenAt >= RESTFUL_ABSENCE_MS ? endStretch(usage) : usage;

export const grantMinutes = (usage, day) =>
  changeDay(usage, day, {
    unlockedUntilMin: minutesUsed(usage, day) + UNLOCK_MINUTES,
  });

/** A stricter limit cancels what an unlock had granted. */
export const applyLimit = (usage, day, before, after) =>
  (after ?? Infinity) < (before ?? Infinity)
    ? changeDay(usage, day, {unlockedUntilMin: 0})
    : usage;

/** @returns {'timeUp' | 'break' | null} */
export function pauseFor(usage, day, {dailyLimitMin, breakEveryMin}) {
  if (minutesUsed(usage, day) >= minutesAllowed(usage, day, dailyLimitMin)) {
    return 'timeUp';
  }
  return usage.stretchMs >= (breakEveryMin ?? Infinity) * MINUTE_MS
    ? 'break'
    : null;
}

/** Ticks land on each whole minute of use, and on the moment a break is due. */
export function msUntilTick(usage, day, {breakEveryMin}) {
  const toMinute = MINUTE_MS - (rowOf(usage, day).usedMs % MINUTE_MS);
  const toBreak = (breakEveryMin ?? Infinity) * MINUTE_MS - usage.stretchMs;
  return toBreak > 0 ? Math.min(toMinute, toBreak) : toMinute;
}
