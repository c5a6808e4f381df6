import {StyleSheet} from 'react-native';
import {palette} from '../../../styles/palette';

const bead = (hue, paleGlass) => ({
  backgroundColor: paleGlass,
  borderColor: palette[hue],
  borderWidth: 3,
  boxShadow: `0px 0px 0px 2px ${palette.glow}`,
});

/** A lit bead in each chapter's hue, rimmed with gold. */
export const glassBeads = StyleSheet.create({
  ruby: bead('ruby', '#f7bcc3'),
  sapphire: bead('sapphire', '#b9d5f7'),
  emerald: bead('emerald', '#b7e5c1'),
  amber: bead('amber', '#ffeebf'),
  violet: bead('violet', '#d9c6f1'),
});
