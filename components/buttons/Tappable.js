import {Pressable, StyleSheet} from 'react-native';
import {isSecondTap} from '../../logic/doubleTap';

// Shared by every button, because the second tap often lands on whatever the first one opened.
let lastTap = {};

/** The base of every button. A double tap acts once, unless it is `repeatable`, like a keypad's key. */
export default function Tappable({onPress, label, repeatable, style, ...rest}) {
  // A press from the keyboard has no position.
  function press({nativeEvent = {}, timeStamp}) {
    const tap = {x: nativeEvent.pageX, y: nativeEvent.pageY, at: timeStamp};
    if (repeatable || !isSecondTap(lastTap, tap)) {
      lastTap = tap;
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
