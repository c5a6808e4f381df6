import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import Picture from '../../../components/pictures/Picture';
import {frameOf} from '../../../logic/walk/scenes';

const POUR_MS = 1800;

/** A cruet that tips over the spot in `box`, and is then put away. */
export default function Pouring({
  imageKey,
  box: [x, y, width, height],
  sceneWidth,
}) {
  const isStill = useStillness();
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const pouring = glide(time, 1, POUR_MS);
    pouring.start();
    return () => pouring.stop();
  }, [time]);

  const through = outputRange =>
    time.interpolate({inputRange: [0, 0.3, 0.8, 1], outputRange});
  const frame = frameOf(
    [x + width * 0.3, y - height * 0.75, width * 0.8, height],
    sceneWidth,
  );
  const rotate = through([
    isStill ? '-70deg' : '0deg',
    '-70deg',
    '-70deg',
    '-70deg',
  ]);
  return (
    <Animated.View
      style={[
        frame,
        styles.cruet,
        {opacity: through([1, 1, 1, 0]), transform: [{rotate}]},
      ]}>
      <Picture imageKey={imageKey} width={frame.width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({cruet: {pointerEvents: 'none'}});
