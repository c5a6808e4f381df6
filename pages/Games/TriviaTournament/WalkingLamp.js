import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import Drawing from '../../../components/pictures/Drawing';
import Emblem from '../../../components/pictures/Emblem';
import {arrange} from '../../../styles/arrange';
import {centredOn} from './switchbacks';

export const WALK_MS = 1400;

/** Along the leg just finished and round its bend. At the top it stops short of the cup. */
function walkOf({legs, paneSize}, climbed) {
  const [last, next] = [legs[climbed - 1], legs[climbed]];
  if (!last) {
    return {
      at: [0, 1],
      x: [next.from - paneSize / 2, next.from],
      y: [next.y, next.y],
    };
  }
  if (!next) {
    const stop = last.to + Math.sign(last.from - last.to) * paneSize * 0.85;
    return {at: [0, 1], x: [last.from, stop], y: [last.y, last.y]};
  }
  return {
    at: [0, 0.64, 0.76, 0.88, 1],
    x: [last.from, last.to, last.edge, last.edge, next.from],
    y: [0, 0, 0.3, 0.7, 1].map(share => last.y + (next.y - last.y) * share),
  };
}

/** The lamp marks the child's place on the path. */
export default function WalkingLamp({plan, climbed}) {
  const isStill = useStillness();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const walking = glide(progress, 1, isStill ? 0 : WALK_MS);
    walking.start();
    return () => walking.stop();
  }, [isStill, progress]);

  const {at, x, y} = walkOf(plan, climbed);
  const along = outputRange =>
    progress.interpolate({inputRange: at, outputRange});
  const size = plan.paneSize * 0.8;
  return (
    <Animated.View
      style={[
        arrange.centre,
        centredOn(0, -size * 0.2, size),
        {transform: [{translateX: along(x)}, {translateY: along(y)}]},
      ]}
      testID="tournament.lamp">
      <Drawing name="glow" style={styles.glow} width={size * 2} />
      <Emblem name="lamp" size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({glow: {position: 'absolute'}});
