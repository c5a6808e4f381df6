import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import {glide} from '../../components/layout/motion';
import {useStillness} from '../../components/layout/useStillness';
import Backdrop from '../../components/pictures/Backdrop';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

const BREATH_MS = 2400;
/** The flame then rests, so that an open page costs no battery. */
const BREATHS = 4;

function Flame() {
  const isStill = useStillness();
  const [breath] = useState(() => new Animated.Value(0));
  useFocusEffect(
    useCallback(() => {
      if (!isStill) {
        const breathing = Animated.loop(glide(breath, 1, BREATH_MS), {
          iterations: BREATHS,
        });
        breathing.start();
        return () => breathing.stop();
      }
    }, [breath, isStill]),
  );
  const scaleY = breath.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 1.18, 1],
  });
  return (
    <Animated.View
      style={[arrange.backdrop, styles.flame, {transform: [{scaleY}]}]}>
      <Backdrop name="niche-flame" />
    </Animated.View>
  );
}

export default function Lamp() {
  return (
    <View style={styles.niche}>
      <Backdrop name="niche" />
      <AfterFirstFrame>
        <Flame />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  niche: {height: 80, marginBottom: space.xs, width: 64},
  flame: {transformOrigin: '30% 66%'},
});
