import {StyleSheet, Text} from 'react-native';
import {palette} from '../../styles/palette';
import {typeScale} from '../../styles/type';
import {useHasLargeText} from '../layout/useScreen';

/** Enlarged, the biggest sizes would break words across a phone's lines. */
const UNDER_LARGE_TEXT = {
  hero: 'head',
  title: 'name',
  head: 'name',
  prayer: 'body',
  story: 'note',
  body: 'note',
  label: 'smallLabel',
};

/** All of the app's text. `variant` names a type size and `colour` a palette entry. */
export default function Copy({
  variant = 'body',
  colour = 'lead',
  centred,
  style,
  ...rest
}) {
  const size = (useHasLargeText() && UNDER_LARGE_TEXT[variant]) || variant;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[size], inks[colour], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centred: {textAlign: 'center'},
});
const inks = StyleSheet.create(
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, {color}]),
  ),
);
