import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {radius} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Icon from '../pictures/Icon';

const SIZE = 26;
const TICK = {icon: 'check', ink: 'white', ground: 'emerald'};
const KINDS = {
  placed: TICK,
  gone: TICK,
  hinted: {icon: 'arrow-downward', ink: 'lead', ground: 'amber'},
};

/** A tick on the corner of what is `placed` or where a card is `gone`, or an arrow over the place that is `hinted`. */
export default function Badge({kind, testID}) {
  const {icon, ink, ground} = KINDS[kind];
  return (
    <View
      style={[
        arrange.centre,
        styles.badge,
        styles[kind],
        {backgroundColor: palette[ground]},
      ]}
      testID={testID}>
      <Icon colour={ink} name={icon} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderColor: palette.vellum,
    borderRadius: radius.round,
    borderWidth: 2,
    height: SIZE,
    pointerEvents: 'none',
    position: 'absolute',
    width: SIZE,
  },
  placed: {right: -4, top: -4},
  gone: {alignSelf: 'center'},
  hinted: {alignSelf: 'center', top: -16},
});
