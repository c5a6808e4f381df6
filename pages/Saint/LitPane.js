import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {glide} from '../../components/layout/motion';
import {useScreen} from '../../components/layout/useScreen';
import {useStillness} from '../../components/layout/useStillness';
import Drawing from '../../components/pictures/Drawing';
import Star from '../../components/pictures/Star';
import Rose, {ROSE_UNITS} from '../../components/saints/Rose';
import {PANES} from '../../data/Library/rosePanes';
import {space} from '../../styles/measures';

/** The star flies for this much of the second; then its pane brightens. */
const LANDING = 0.6;

export default function LitPane({saint}) {
  const {width, height, isWide} = useScreen();
  const isStill = useStillness();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    progress.setValue(isStill ? LANDING : 0);
    const flight = glide(progress, 1, isStill ? 150 : 1000);
    flight.start();
    return () => flight.stop();
  }, [progress, isStill]);

  const size = Math.min(width - space.xl, isWide ? 420 : height * 0.46);
  const pane = PANES.get(saint.id);
  const [x, y] = [pane.x, pane.y].map(units => (units * size) / ROSE_UNITS);
  const through = (...outputRange) =>
    progress.interpolate({inputRange: [0, LANDING, 1], outputRange});
  const glow = {
    opacity: through(0, 0, 0.8),
    transform: [{translateX: x}, {translateY: y}],
  };
  const star = {
    opacity: through(1, 1, 0),
    transform: [
      {translateX: through(0, x, x)},
      {translateY: through(size / 2, y, y)},
      {scale: through(1.6, 0.7, 0.4)},
    ],
  };
  return (
    <Rose month={saint.month} size={size}>
      <Animated.View style={[styles.floating, glow]}>
        <Drawing name="glow" width={size * 0.26} />
      </Animated.View>
      <Animated.View style={[styles.floating, star]}>
        <Star size={44} />
      </Animated.View>
    </Rose>
  );
}

const styles = StyleSheet.create({floating: {position: 'absolute'}});
