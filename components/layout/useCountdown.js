import {useEffect, useState} from 'react';
import {useServices} from '../../data/services';

/** Whole seconds left of `ms`, counted from mounting on the monotonic clock. */
export function useCountdown(ms) {
  const {clock} = useServices();
  const [endsAt] = useState(() => clock.elapsed() + ms);
  const [msLeft, setMsLeft] = useState(ms);
  useEffect(() => {
    if (msLeft > 0) {
      const update = () =>
        setMsLeft(Math.min(msLeft - 1, endsAt - clock.elapsed()));
      return clock.schedule(update, msLeft % 1000 || 1000);
    }
  }, [clock, endsAt, msLeft]);
  return Math.max(0, Math.ceil(msLeft / 1000));
}
