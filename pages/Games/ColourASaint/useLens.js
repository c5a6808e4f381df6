import {useState} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {noteDragEnd} from '../../../components/buttons/taps';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import {space} from '../../../styles/measures';

const ZOOM = 2.2;
const CENTRE = {x: 0, y: 0};

function keptWithin({x, y}, slack) {
  'worklet';
  return {x: clamp(x, -slack.x, slack.x), y: clamp(y, -slack.y, slack.y)};
}

/** Fits the page to the easel, or enlarges it and slides it about by up to `slack` each way. */
export function useLens() {
  const [room, setRoom] = useState({width: 0, height: 0});
  const [isZoomed, setIsZoomed] = useState(false);
  const [place, setPlace] = useState(CENTRE);
  const shift = useSharedValue(CENTRE);

  const zoom = isZoomed ? ZOOM : 1;
  const width =
    zoom *
    Math.min(room.width - space.l, (room.height - space.l) / PICTURE_RATIO);
  const overhang = (length, available) =>
    Math.max(0, Math.round((length + space.l - available) / 2));
  const slack = {
    x: overhang(width, room.width),
    y: overhang(width * PICTURE_RATIO, room.height),
  };
  const here = keptWithin(place, slack);

  function look(isCloser, at = CENTRE) {
    setIsZoomed(isCloser);
    setPlace(at);
    shift.set(at);
  }

  const pinchAt = (x, y) =>
    look(!isZoomed, {
      x: (room.width / 2 - x) * ZOOM,
      y: (room.height / 2 - y) * ZOOM,
    });

  function endPan(at) {
    noteDragEnd();
    setPlace(at);
  }

  const pan = usePanGesture({
    enabled: isZoomed,
    maxPointers: 1,
    minDistance: 7,
    onUpdate: ({changeX, changeY}) => {
      'worklet';
      const {x, y} = keptWithin(shift.get(), slack);
      shift.set({x: x + changeX, y: y + changeY});
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(endPan, shift.get());
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({scale, focalX, focalY}) => {
      'worklet';
      if (isZoomed ? scale < 0.75 : scale > 1.3) {
        scheduleOnRN(pinchAt, focalX, focalY);
      }
    },
  });

  /** Where the page would lie after looking half a view further, `across` and `down` each being -1, 0 or 1. */
  const placeTowards = ({across, down}) =>
    keptWithin(
      {
        x: here.x - (across * room.width) / 2,
        y: here.y - (down * room.height) / 2,
      },
      slack,
    );

  return {
    width,
    zoom,
    isZoomed,
    measure: ({nativeEvent}) => setRoom(nativeEvent.layout),
    toggle: () => look(!isZoomed),
    gesture: useSimultaneousGestures(pan, pinch),
    sliding: useAnimatedStyle(() => {
      const {x, y} = keptWithin(shift.get(), slack);
      return {transform: [{translateX: x}, {translateY: y}]};
    }),
    canMove(way) {
      const {x, y} = placeTowards(way);
      return x !== here.x || y !== here.y;
    },
    move(way) {
      setPlace(placeTowards(way));
      shift.set(withTiming(placeTowards(way), {duration: 260}));
    },
  };
}
