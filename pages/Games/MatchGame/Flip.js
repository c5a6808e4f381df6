import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import {arrange} from '../../../styles/arrange';

const FLIP_MS = 340;

/**
 * Fills its parent and turns between a `back` and a `face`, which is not drawn
 * before the first turn. Under reduced motion they fade instead.
 */
export default function Flip({isFaceUp, back, face}) {
  const isStill = useStillness();
  const [turn, setTurn] = useState(null);
  if (isFaceUp && !turn) {
    setTurn(new Animated.Value(0));
  }
  useEffect(() => {
    if (turn) {
      const turning = glide(turn, Number(isFaceUp), isStill ? 150 : FLIP_MS);
      turning.start();
      return () => turning.stop();
    }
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
    <>
      {turn && (
        <Animated.View style={side([0, 1], ['-180deg', '0deg'])}>
          {face}
        </Animated.View>
      )}
      <Animated.View
        style={[arrange.backdrop, turn && side([1, 0], ['0deg', '180deg'])]}>
        {back}
      </Animated.View>
    </>
  );
}
