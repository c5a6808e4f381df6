import {StyleSheet, View} from 'react-native';
import {arrange} from '../../../styles/arrange';
import {radius, shadow, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** Vellum unrolled between two golden rods. */
export default function Parchment({children}) {
  return (
    <View style={styles.scroll}>
      <View style={styles.rod} />
      <View style={[arrange.centre, styles.vellum]}>{children}</View>
      <View style={styles.rod} />
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 2},
  rod: {
    backgroundColor: palette.amber,
    borderColor: palette.lead,
    borderRadius: radius.round,
    borderWidth: 2,
    boxShadow: `inset 0px 3px 0px ${palette.glow}`,
    height: space.m,
  },
  vellum: {
    ...shadow.rest,
    backgroundColor: palette.vellum,
    borderColor: palette.lead,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    flexGrow: 1,
    gap: space.m,
    marginHorizontal: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
