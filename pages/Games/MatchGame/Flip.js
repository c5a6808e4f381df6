import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import {arrange} from '../../../styles/arrange';

const FLIP_MS = 340;

/** Turns between a `back` and a `face` of the same size. Under reduced motion they fade instead. */
export default function Flip({isFaceUp, back, face}) {
  const isStill = useStillness();
  const [turn] = useState(() => new Animated.Value(Number(isFaceUp)));
  useEffect(() => {
    const turning = glide(turn, Number(isFaceUp), isStill ? 150 : FLIP_MS);
    turning.start();
    return () => turning.stop();
  }, [isFaceUp, isStill, turn]);

  const over = (inputRange, outputRange) =>
    turn.interpolate({inputRange, outputRange});
  // Each side is hidden once edge-on, as Android does not always honour backfaceVisibility.
  const side = ([down, up], angles) =>
    isStill
      ? {opacity: over([0, 1], [down, up])}
      : {
          opacity: over([0, 0.49, 0.51, 1], [down, down, up, up]),
          transform: [{perspective: 700}, {rotateY: over([0, 1], angles)}],
        };
  return (
    <View>
      <Animated.View style={side([0, 1], ['-180deg', '0deg'])}>
        {face}
      </Animated.View>
      <Animated.View
        style={[arrange.backdrop, side([1, 0], ['0deg', '180deg'])]}>
        {back}
      </Animated.View>
    </View>
  );
}
