import {StyleSheet, View} from 'react-native';
import {radius, shadow, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Tappable from '../buttons/Tappable';

/** A raised surface; a button when given `onPress`. `colour` names a palette entry. */
export default function Card({colour = 'linen', style, ...rest}) {
  const Surface = rest.onPress ? Tappable : View;
  return (
    <Surface
      style={[styles.card, {backgroundColor: palette[colour]}, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  card: {...shadow.rest, borderRadius: radius.card, padding: space.l},
});
