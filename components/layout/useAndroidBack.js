import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back while mounted. The latest to mount goes first. */
export function useAndroidBack(onBack) {
  const swallow = useEffectEvent(() => {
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
