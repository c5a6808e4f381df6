import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {glide} from '../layout/motion';
import {useStillness} from '../layout/useStillness';

/** Eases its children into place as they appear, from `scale` times their size. */
export default function Settle({scale = 1.2, delay = 0, style, children}) {
  const isStill = useStillness();
  const [arrival] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const landing = glide(arrival, 1, isStill ? 150 : 260);
    const timer = setTimeout(() => landing.start(), isStill ? 0 : delay);
    return () => {
      clearTimeout(timer);
      landing.stop();
    };
  }, [arrival, delay, isStill]);
  const size = arrival.interpolate({
    inputRange: [0, 1],
    outputRange: [isStill ? 1 : scale, 1],
  });
  return (
    <Animated.View
      style={[style, {opacity: arrival, transform: [{scale: size}]}]}>
      {children}
    </Animated.View>
  );
}
