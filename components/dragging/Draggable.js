import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {radius, shadow} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Tappable from '../buttons/Tappable';
import {DragContext} from './context';

const HOME = {x: 0, y: 0};

/**
 * A card to drag or tap. `frameStyle` places it among its neighbours and
 * `style` dresses it, with `heldStyle` while it is held. Put it after its
 * DropSpots, so that it travels over them.
 */
export default function Draggable({
  id,
  frameStyle,
  style,
  heldStyle = styles.held,
  ...rest
}) {
  const {heldId, hold, lift, carry, release} = useContext(DragContext);
  // A pan's own translation leaves out the first movement, so the card would trail the finger.
  const grip = useSharedValue(HOME);
  const offset = useSharedValue(HOME);
  const pan = usePanGesture({
    // Under a scroll view's own threshold, so that the drag wins.
    minDistance: 4,
    onBegin: ({absoluteX: x, absoluteY: y}) => {
      'worklet';
      grip.set({x, y});
    },
    onActivate: ({absoluteX: x, absoluteY: y}) => {
      'worklet';
      scheduleOnRN(lift, id, {x, y});
    },
    onUpdate: ({absoluteX: x, absoluteY: y}) => {
      'worklet';
      offset.set({x: x - grip.get().x, y: y - grip.get().y});
      scheduleOnRN(carry, {x, y});
    },
    onDeactivate: ({absoluteX: x, absoluteY: y, canceled}) => {
      'worklet';
      offset.set(withTiming(HOME, {duration: 200}));
      // A drag that the system cuts short lands nowhere.
      scheduleOnRN(release, id, grip.get(), canceled ? null : {x, y});
    },
  });
  const carried = useAnimatedStyle(() => {
    const {x, y} = offset.get();
    return {
      transform: [{translateX: x}, {translateY: y}],
      zIndex: x || y ? 2 : 0,
    };
  });
  const isHeld = heldId === id;
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[frameStyle, carried]}>
        <Tappable
          aria-checked={isHeld}
          onPress={() => hold(id)}
          role="radio"
          style={[styles.card, style, isHeld && heldStyle]}
          {...rest}
        />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadow.rest,
    backgroundColor: palette.vellum,
    borderColor: palette.vellum,
    borderRadius: radius.inset,
    borderWidth: 3,
  },
  held: {backgroundColor: palette.honey, borderColor: palette.bronze},
});
