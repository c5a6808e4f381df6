import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {noteDragEnd} from '../buttons/taps';

export const HOME = {x: 0, y: 0};

const ignore = () => {};

/**
 * Follows a finger from its `grip`, by an `offset` that glides back once it
 * lifts. Each callback is given the grip and the finger's point, measured in
 * the detector's view or else `inWindow`. A drag that the system cuts short is
 * released at null. `onTouch` hears of every touch, dragged or not: its point,
 * then null.
 */
export function useDrag({
  enabled = true,
  inWindow = false,
  onTouch = ignore,
  onMove,
  onStart = onMove,
  onRelease,
}) {
  // A pan's own translation leaves out the first movement, so things would trail the finger.
  const grip = useSharedValue(HOME);
  const offset = useSharedValue(HOME);
  const pointOf = ({x, y, absoluteX, absoluteY}) => {
    'worklet';
    return inWindow ? {x: absoluteX, y: absoluteY} : {x, y};
  };
  const pan = usePanGesture({
    enabled,
    // Under a scroll view's own threshold, so that the drag wins.
    minDistance: 4,
    onBegin: event => {
      'worklet';
      grip.set(pointOf(event));
      scheduleOnRN(onTouch, pointOf(event));
    },
    onActivate: event => {
      'worklet';
      scheduleOnRN(onStart, grip.get(), pointOf(event));
    },
    onUpdate: event => {
      'worklet';
      const [from, to] = [grip.get(), pointOf(event)];
      offset.set({x: to.x - from.x, y: to.y - from.y});
      scheduleOnRN(onMove, from, to);
    },
    onDeactivate: event => {
      'worklet';
      offset.set(withTiming(HOME, {duration: 200}));
      scheduleOnRN(noteDragEnd);
      scheduleOnRN(
        onRelease,
        grip.get(),
        event.canceled ? null : pointOf(event),
      );
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onTouch, null);
    },
  });
  return {pan, grip, offset};
}
