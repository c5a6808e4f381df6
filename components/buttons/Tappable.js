import {Pressable, StyleSheet} from 'react-native';
import {isSecondTap} from '../../logic/doubleTap';

// Shared by every button, because the second tap often lands on whatever the first one opened.
let lastTap = {};

/** Whether a press should act. One from the keyboard has no position, and always does. */
export function takeTap({nativeEvent = {}, timeStamp}, repeatable) {
  const tap = {x: nativeEvent.pageX, y: nativeEvent.pageY, at: timeStamp};
  const acts = repeatable || !isSecondTap(lastTap, tap);
  if (acts) {
    lastTap = tap;
  }
  return acts;
}

/** The base of every button. A double tap acts once, unless it is `repeatable`, like a keypad's key. */
export default function Tappable({onPress, label, repeatable, style, ...rest}) {
  function press(event) {
    if (takeTap(event, repeatable)) {
      onPress();
    }
  }
  return (
    <Pressable
      aria-label={label}
      onPress={press}
      role="button"
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.88, transform: [{scale: 0.97}]},
});
