import {StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import {useScreen} from '../../../components/layout/useScreen';
import {arrange} from '../../../styles/arrange';
import {radius, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {PANEL_PADDING} from './usePanel';

/** A card whose `stage` glows in the dark of the nave, with its words beneath or, on a wide screen, beside. */
export default function Panel({stage, children, ...cardProps}) {
  const {isWide} = useScreen();
  return (
    <Card style={[styles.panel, isWide && styles.spread]} {...cardProps}>
      <View style={[styles.half, styles.stage, isWide && arrange.fill]}>
        {stage}
      </View>
      <View style={[styles.half, isWide && styles.side]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A carried card travels over whatever follows the panel.
  panel: {padding: 0, zIndex: 1},
  spread: {flexDirection: 'row'},
  half: {gap: space.s, justifyContent: 'center', padding: PANEL_PADDING},
  side: {flex: 1, gap: space.l},
  stage: {
    alignItems: 'center',
    backgroundColor: palette.nave,
    borderRadius: radius.card,
  },
});
