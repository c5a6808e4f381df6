const QUICK_MS = 300;
const NEAR = 24;

/** Whether a tap, `{x, y, at}`, is the second half of a double tap. */
export const isSecondTap = (first, tap) =>
  tap.at - first.at < QUICK_MS &&
  Math.hypot(tap.x - first.x, tap.y - first.y) < NEAR;
