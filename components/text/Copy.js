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

/**
 * All of the app's text. `variant` names a type size and `colour` a palette
 * entry. Lettering that must fit a key or a grid cell `keepsSize`.
 */
export default function Copy({
  variant = 'body',
  colour = 'lead',
  centred,
  keepsSize,
  style,
  ...rest
}) {
  const size = (useHasLargeText() && UNDER_LARGE_TEXT[variant]) || variant;
  const face = keepsSize ? {...typeScale[variant]} : styles[size];
  return (
    <Text
      allowFontScaling={!keepsSize}
      maxFontSizeMultiplier={2}
      style={[face, inks[colour], centred && styles.centred, style]}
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
