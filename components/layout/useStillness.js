import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Whether the reader has asked the device for reduced motion. */
export function useStillness() {
  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsStill,
    );
    return () => listener.remove();
  }, []);
  return isStill;
}
