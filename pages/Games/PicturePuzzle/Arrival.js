import {useEffect, useState} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import {arrange} from '../../../styles/arrange';

function Journey({from: {x, y, scale, transformOrigin}, children}) {
  const isStill = useStillness();
  const [way] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const going = glide(way, 1, isStill ? 0 : 260);
    going.start();
    return () => going.stop();
  }, [isStill, way]);
  const between = (...outputRange) =>
    way.interpolate({inputRange: [0, 1], outputRange});
  const transform = [
    {translateX: between(x, 0)},
    {translateY: between(y, 0)},
    {scale: between(scale, 1)},
  ];
  return (
    <Animated.View
      style={[arrange.backdrop, styles.layer, {transform, transformOrigin}]}>
      {children}
    </Animated.View>
  );
}

function startOf({cut, piece, cell, lastSwap}) {
  if (piece !== lastSwap?.moved && piece !== lastSwap?.displaced) {
    return null;
  }
  const [from, to] = [lastSwap.to, cell].map(cut.boxOf);
  const scale = piece === lastSwap.moved ? 1.18 : 1;
  const middle = [to.left + to.width / 2, to.top + to.height / 2];
  const transformOrigin = middle.map(at => `${Math.round(at)}px`).join(' ');
  return {x: from.left - to.left, y: from.top - to.top, scale, transformOrigin};
}

/** As it appears in its `cell`, the piece just moved settles, and the one that made way slides across. */
export default function Arrival({children, ...placed}) {
  const [from] = useState(() => startOf(placed));
  return from ? <Journey from={from}>{children}</Journey> : children;
}

const styles = StyleSheet.create({layer: {pointerEvents: 'box-none'}});
