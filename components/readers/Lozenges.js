import {StyleSheet, View} from 'react-native';
import {range} from '../../logic/lists';
import {palette} from '../../styles/palette';

/** A marker for each page: `colour` for those before `current`, amber for it, empty after. */
export default function Lozenges({
  count,
  current,
  colour = 'sapphire',
  currentColour = 'amber',
  size = count > 7 ? 8 : 12,
}) {
  const fillOf = index =>
    [colour, currentColour, 'white'][Math.sign(index - current) + 1];
  return (
    <View
      aria-hidden
      style={[styles.row, {gap: size * 0.55, paddingVertical: size * 0.4}]}>
      {range(count).map(index => (
        <View
          key={index}
          style={[
            styles.lozenge,
            {
              backgroundColor: palette[fillOf(index)],
              height: size,
              width: size,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  lozenge: {
    borderColor: palette.lead,
    borderWidth: 1.2,
    transform: [{scaleY: 1.25}, {rotate: '45deg'}],
  },
});
