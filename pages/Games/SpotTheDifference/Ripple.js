import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import {radius, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** A breath on the glass where a tap found nothing. It fades by itself. */
export default function Ripple({point}) {
  const isStill = useStillness();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    opacity.setValue(1);
    const fading = glide(opacity, 0, 700);
    fading.start();
    return () => fading.stop();
  }, [opacity, point]);
  const scale = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [1, isStill ? 1 : 0.5],
  });
  return (
    <Animated.View
      style={[
        styles.ripple,
        {left: point.x, top: point.y, opacity, transform: [{scale}]},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ripple: {
    backgroundColor: `${palette.white}88`,
    borderColor: palette.white,
    borderRadius: radius.round,
    borderWidth: 2,
    height: target.least,
    margin: -target.least / 2,
    pointerEvents: 'none',
    position: 'absolute',
    width: target.least,
  },
});
