import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useIsCovered} from './Covered';

/** Takes over Android's Back while mounted and uncovered. The latest to mount goes first. */
export function useAndroidBack(onBack) {
  const isCovered = useIsCovered();
  const swallow = useEffectEvent(() => {
    if (isCovered) {
      return false;
    }
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () =>
        swallow(),
      );
      return () => listener.remove();
    }
  }, []);
}
