import {useEffect, useEffectEvent} from 'react';
import {useServices} from '../../data/services';

export function useOnBackground(onLeave) {
  const {foreground} = useServices();
  const leave = useEffectEvent(onLeave);
  useEffect(
    () => foreground.subscribe(isActive => !isActive && leave()),
    [foreground],
  );
}
