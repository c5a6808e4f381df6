import {useState} from 'react';

/** A browser ends a mouse's drag with a click, which must not count as a tap. Call `start` as a drag ends. */
export function useDragEcho() {
  const [echo] = useState(() => {
    let isHeard = false;
    return {
      isHeard: () => isHeard,
      start() {
        isHeard = true;
        setTimeout(() => (isHeard = false), 0);
      },
    };
  });
  return echo;
}
