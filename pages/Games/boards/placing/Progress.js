import {StyleSheet, View} from 'react-native';
import PillButton from '../../../../components/buttons/PillButton';
import RoundButton from '../../../../components/buttons/RoundButton';
import ProgressBar from '../../../../components/layout/ProgressBar';
import {useHasLargeText} from '../../../../components/layout/useScreen';
import Lozenges from '../../../../components/readers/Lozenges';
import Copy from '../../../../components/text/Copy';
import {useLanguage} from '../../../../data/Store/hooks';
import {arrange} from '../../../../styles/arrange';
import {radius, space, target} from '../../../../styles/measures';
import {palette} from '../../../../styles/palette';

function PeekButton({isOn, onChange, disabled}) {
  const {t} = useLanguage();
  const text = t(isOn ? 'placing.hide' : 'placing.peek');
  const button = {
    disabled,
    icon: isOn ? 'visibility-off' : 'visibility',
    onPress: () => onChange(!isOn),
    testID: 'placing.peek',
    tone: isOn ? 'honey' : 'dark',
  };
  return useHasLargeText() ? (
    <RoundButton label={text} {...button} />
  ) : (
    <PillButton style={styles.peek} text={text} {...button} />
  );
}

/** How far this puzzle and the round have come. `peek` is `{isOn, onChange}`. */
export default function Progress({turn: {placing, index, count}, peek}) {
  const {t} = useLanguage();
  const tally = {done: placing.placedCount, total: placing.places.length};
  return (
    <View style={[arrange.column, arrange.row, styles.strip]}>
      <View style={styles.counts}>
        <View style={styles.line}>
          <Copy colour="glow" testID="placing.count" variant="tag">
            {t('common.outOf', tally)}
          </Copy>
          {count > 1 && (
            <View style={styles.turns}>
              <Lozenges
                colour="emerald"
                count={count}
                current={index}
                size={count > 2 ? 8 : 10}
              />
            </View>
          )}
        </View>
        <ProgressBar isDark {...tally} />
      </View>
      {peek && <PeekButton disabled={placing.isComplete} {...peek} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingBottom: space.xs,
    paddingHorizontal: space.l,
    paddingTop: space.s,
  },
  counts: {flex: 1, gap: space.xs},
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  turns: {
    backgroundColor: palette.ledge,
    borderRadius: radius.round,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
  peek: {minHeight: target.least, paddingHorizontal: space.m},
});
