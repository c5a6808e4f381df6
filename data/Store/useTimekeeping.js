// Tells the store about minutes, midnight, and leaving or entering the foreground.
import {useDeferredValue, useEffect} from 'react';
import {msUntilMidnight} from '../../logic/days';
import {lockMsLeft} from '../../logic/lockout';
import {msUntilTick} from '../../logic/screenTime';
import {useServices} from '../services';

export function useTimekeeping({saved, today, activeSince}, send) {
  const {clock, foreground} = useServices();
  const isActive = activeSince !== null;
  const tickAt = isActive
    ? activeSince + msUntilTick(saved.usage, today, saved.settings)
    : null;

  useEffect(() => {
    const report = active => send('foregroundChanged', {isActive: active});
    // The state may have changed while storage was being read.
    if (foreground.isActive() !== isActive) {
      report(!isActive);
    }
    return foreground.subscribe(report);
  }, [foreground, send, isActive]);

  useEffect(() => {
    if (tickAt !== null) {
      const wait = Math.min(
        tickAt - clock.elapsed(),
        msUntilMidnight(clock.now()),
      );
      return clock.schedule(() => send('ticked'), wait);
    }
  }, [clock, send, tickAt, activeSince]);

  // A day's medals are looked up once its first page is drawn.
  const shownDay = useDeferredValue(today, null);
  useEffect(() => {
    if (shownDay) {
      send('dayShown');
    }
  }, [send, shownDay]);

  // A timer ends the PIN lock, so a clock set back cannot lengthen it.
  const {lockout} = saved;
  useEffect(() => {
    if (lockout.lockedAt !== null) {
      return clock.schedule(
        () => send('lockoutCleared'),
        lockMsLeft(lockout, clock.now()),
      );
    }
  }, [clock, send, lockout]);
}
