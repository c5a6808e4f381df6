import {StyleSheet, View} from 'react-native';
import {useScreen} from '../../../components/layout/useScreen';
import {arrange} from '../../../styles/arrange';
import {radius, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {SIDE_TRAY_WIDTH} from './placing/useStage';

/** The pale sheet at the foot of a board in the nave, unless it `isBeside` the board. */
export default function TraySheet({isBeside, style, children}) {
  const {insets} = useScreen();
  const position = isBeside
    ? styles.beside
    : [arrange.column, {paddingBottom: Math.max(space.m, insets.bottom)}];
  return <View style={[styles.tray, position, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  tray: {
    backgroundColor: palette.linen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    gap: space.s,
    padding: space.m,
  },
  beside: {
    alignSelf: 'center',
    borderRadius: radius.sheet,
    gap: space.m,
    marginRight: space.l,
    padding: space.l,
    width: SIDE_TRAY_WIDTH - space.l,
  },
});
