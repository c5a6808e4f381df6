// Five wrong PINs lock entry for a minute.
const MISSES_ALLOWED = 5;
const LOCK_MS = 60 * 1000;

export const NO_LOCKOUT = {misses: 0, lockedAt: null};

export const addMiss = ({misses}, now) =>
  misses + 1 < MISSES_ALLOWED
    ? {misses: misses + 1, lockedAt: null}
    : {misses: 0, lockedAt: now};

/** Never more than a minute, even when the clock has gone back. */
export const lockMsLeft = ({lockedAt}, now) =>
  lockedAt === null
    ? 0
    : Math.min(LOCK_MS, Math.max(0, lockedAt + LOCK_MS - now));
