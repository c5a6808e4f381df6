import {StyleSheet, View} from 'react-native';
import PillButton from '../../../../components/buttons/PillButton';
import {useScreen} from '../../../../components/layout/useScreen';
import {useLanguage} from '../../../../data/Store/hooks';
import {arrange} from '../../../../styles/arrange';
import {radius, space} from '../../../../styles/measures';
import {palette} from '../../../../styles/palette';
import {SIDE_TRAY_WIDTH, useStage} from './useStage';

/** The sheet that holds the lamp's `note` and the cards, and then the way on. */
export default function Tray({turn, note, children}) {
  const {t} = useLanguage();
  const {insets} = useScreen();
  const {placing, index, count, onNext} = turn;
  const position = useStage().isBeside
    ? styles.beside
    : [arrange.column, {paddingBottom: Math.max(space.m, insets.bottom)}];
  return (
    <View style={[styles.tray, position]}>
      {note}
      {placing.isComplete ? (
        <PillButton
          iconAfter="arrow-forward"
          onPress={onNext}
          testID="placing.next"
          text={t(index + 1 < count ? 'common.continue' : 'common.finish')}
          tone="gold"
        />
      ) : (
        children
      )}
    </View>
  );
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
