import {StyleSheet} from 'react-native';
import {shadow} from '../../styles/measures';
import {palette} from '../../styles/palette';

export const TONE_INKS = {
  gold: 'lead',
  teal: 'white',
  ruby: 'white',
  light: 'pine',
  inset: 'pine',
  honey: 'bronze',
  dark: 'linen',
};

const raised = colour => ({...shadow.rest, backgroundColor: palette[colour]});

export const toneSurfaces = StyleSheet.create({
  gold: {
    backgroundColor: palette.amber,
    boxShadow: `inset 0px 14px 18px -8px ${palette.glow}, 0px 4px 10px ${palette.amber}55`,
  },
  teal: raised('verdigris'),
  ruby: raised('ruby'),
  light: raised('linen'),
  inset: {backgroundColor: palette.mist},
  honey: {
    backgroundColor: palette.honey,
    borderColor: palette.amber,
    borderWidth: 2,
  },
  dark: {
    backgroundColor: palette.vigil,
    borderColor: palette.ledge,
    borderWidth: 1,
  },
  disabled: {opacity: 0.55},
});
