import {StyleSheet, View} from 'react-native';
import {radius} from '../../styles/measures';
import {palette} from '../../styles/palette';

/** Always stands beside the same count in words. */
export default function ProgressBar({done, total, isDark, style}) {
  const width = `${Math.min(1, done / total) * 100}%`;
  return (
    <View style={[styles.track, isDark && styles.darkTrack, style]}>
      <View style={[styles.done, isDark && styles.darkDone, {width}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {backgroundColor: palette.wall, borderRadius: radius.round, height: 8},
  darkTrack: {backgroundColor: palette.stone},
  done: {
    backgroundColor: palette.verdigris,
    borderRadius: radius.round,
    height: 8,
  },
  darkDone: {backgroundColor: palette.amber},
});
