// Which presses count. The state is shared by every button, because a stray
// press often lands on something other than what caused it.
import {isSecondTap} from '../../logic/doubleTap';

let lastTap = {};
let hasJustDragged = false;

/** A browser ends a mouse's drag with a click, which must not count as a tap. */
export function noteDragEnd() {
  hasJustDragged = true;
  setTimeout(() => (hasJustDragged = false), 0);
}

/** Whether a press should act. One from the keyboard has no position, so it is never a second tap. */
export function takeTap({nativeEvent = {}, timeStamp}, repeatable) {
  const tap = {x: nativeEvent.pageX, y: nativeEvent.pageY, at: timeStamp};
  const acts = !hasJustDragged && (repeatable || !isSecondTap(lastTap, tap));
  if (acts) {
    lastTap = tap;
  }
  return acts;
}
