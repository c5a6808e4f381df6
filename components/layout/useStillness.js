import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const StillnessContext = createContext(false);

/** Whether the reader has asked the device for reduced motion. */
export const useStillness = () => useContext(StillnessContext);

export function StillnessProvider({children}) {
  const [isStill, setIsStill] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsStill);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsStill,
    );
    return () => listener.remove();
  }, []);
  return <StillnessContext value={isStill}>{children}</StillnessContext>;
}
