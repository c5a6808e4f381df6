import {Pressable, StyleSheet} from 'react-native';
import {takeTap} from './taps';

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
