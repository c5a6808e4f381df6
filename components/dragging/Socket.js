import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {radius, target} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Settle from './Settle';

/** A dashed hollow that holds `empty` until it has children, which settle into it on vellum. */
export default function Socket({empty, isDark, style, children}) {
  const shape = [arrange.centre, styles.socket, style];
  return children ? (
    <Settle style={[shape, styles.full]}>{children}</Settle>
  ) : (
    <View style={[shape, styles.hollow, isDark && styles.dark]}>{empty}</View>
  );
}

const styles = StyleSheet.create({
  socket: {
    alignSelf: 'stretch',
    borderRadius: radius.inset,
    borderWidth: 2,
    flexGrow: 1,
    minHeight: target.least,
  },
  hollow: {
    backgroundColor: palette.mist,
    borderColor: palette.stone,
    borderStyle: 'dashed',
  },
  dark: {backgroundColor: palette.vigil},
  full: {backgroundColor: palette.vellum, borderColor: palette.amber},
});
