import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {radius, shadow} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Tappable from '../buttons/Tappable';
import {DragContext} from './context';
import {useDrag} from './useDrag';

/**
 * A card to drag or tap. `frameStyle` places it among its neighbours and
 * `style` dresses it. Put it after its DropSpots, so that it travels over them.
 */
export default function Draggable({id, frameStyle, style, ...rest}) {
  const {heldId, hold, lift, carry, release} = useContext(DragContext);
  const {pan, offset} = useDrag({
    inWindow: true,
    onStart: (from, to) => lift(id, to),
    onMove: (from, to) => carry(to),
    onRelease: (from, to) => release(id, from, to),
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
          style={[styles.card, style, isHeld && styles.held]}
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
