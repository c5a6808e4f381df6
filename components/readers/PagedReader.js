import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import PagerBar from './PagerBar';
import Reader from './Reader';

const TURNING_SWIPE = 48;
const SLIDE = {distance: 40, duration: 260};

/**
 * A Reader whose pages turn by swipe or button. `children` is the page now
 * open; going on from the last one calls `onFinish`.
 */
export default function PagedReader({
  page,
  count,
  onTurn,
  onFinish,
  finishText,
  picture,
  colour,
  testID,
  children,
}) {
  const shift = useSharedValue(0);
  const isLast = page === count - 1;

  function turn(steps) {
    if (page + steps === count) {
      onFinish();
    } else if (page + steps >= 0) {
      shift.set(steps * SLIDE.distance);
      onTurn(page + steps);
    }
  }
  useEffect(() => {
    shift.set(withTiming(0, {duration: SLIDE.duration}));
  }, [page, shift]);

  const swipe = usePanGesture({
    activeOffsetX: [-15, 15],
    failOffsetY: [-15, 15],
    onUpdate: ({translationX}) => {
      'worklet';
      shift.set(translationX / 3);
    },
    onDeactivate: ({translationX, canceled}) => {
      'worklet';
      shift.set(withTiming(0));
      if (!canceled && Math.abs(translationX) > TURNING_SWIPE) {
        scheduleOnRN(turn, -Math.sign(translationX));
      }
    },
  });
  const sliding = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));

  const swipeable = content => (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      {content}
    </GestureDetector>
  );
  const bar = (
    <PagerBar
      colour={colour}
      count={count}
      current={page}
      finishText={isLast ? finishText : undefined}
      onNext={() => turn(1)}
      onPrevious={page ? () => turn(-1) : undefined}
      testID={testID}
    />
  );
  return (
    <GestureHandlerRootView style={arrange.fill}>
      <Reader actions={bar} picture={picture} place={page} wrap={swipeable}>
        <Animated.View style={[styles.page, sliding]} testID={`${testID}.page`}>
          {children}
        </Animated.View>
      </Reader>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({page: {gap: space.m}});
