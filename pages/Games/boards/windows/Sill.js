import {StyleSheet, View} from 'react-native';
import PillButton from '../../../../components/buttons/PillButton';
import RoundButton from '../../../../components/buttons/RoundButton';
import ProgressBar from '../../../../components/layout/ProgressBar';
import {useScreen} from '../../../../components/layout/useScreen';
import Copy from '../../../../components/text/Copy';
import LampNote from '../../../../components/text/LampNote';
import {useLanguage} from '../../../../data/Store/hooks';
import {arrange} from '../../../../styles/arrange';
import {space} from '../../../../styles/measures';
import TraySheet from '../TraySheet';
import {SILL_HEIGHT, useRoom} from './useRoom';

function Ending({closing, title, onward, onNext}) {
  const {t} = useLanguage();
  const {hasLargeText} = useScreen();
  const isStacked = useRoom().isBeside || hasLargeText;
  return (
    <View style={[styles.inside, isStacked ? arrange.stack : arrange.tightRow]}>
      <View aria-live="polite" style={!isStacked && styles.words}>
        <Copy centred={isStacked} colour="emerald" variant="tag">
          {closing}
        </Copy>
        <Copy centred={isStacked} testID="windows.title" variant="name">
          {title}
        </Copy>
      </View>
      <PillButton
        iconAfter="arrow-forward"
        onPress={onNext}
        testID="windows.next"
        text={onward ?? t('common.finish')}
        tone="gold"
      />
    </View>
  );
}

/**
 * How many are `done` of the `total`, the lamp's `note` and a round button for
 * `help`. Then comes the `ending`: `{closing, title, onward, onNext}`.
 */
export default function Sill({done, total, isComplete, note, help, ending}) {
  const {t} = useLanguage();
  const {hasLargeText} = useScreen();
  const {isBeside} = useRoom();
  const button = help && <RoundButton tone="gold" {...help} />;
  return (
    <TraySheet isBeside={isBeside} style={!isBeside && styles.grow}>
      {isComplete ? (
        <Ending {...ending} />
      ) : (
        <View style={styles.inside}>
          <View style={[arrange.row, styles.progress]}>
            <Copy colour="pine" testID="windows.count" variant="tag">
              {t('common.outOf', {done, total})}
            </Copy>
            <ProgressBar done={done} style={arrange.fill} total={total} />
            {hasLargeText && button}
          </View>
          <View style={[arrange.tightRow, styles.grow]}>
            <View style={arrange.fill}>
              <LampNote testID="windows.note" {...note} />
            </View>
            {!hasLargeText && button}
          </View>
        </View>
      )}
    </TraySheet>
  );
}

const styles = StyleSheet.create({
  inside: {minHeight: SILL_HEIGHT - 2 * space.m},
  words: {flex: 1, paddingLeft: space.xs},
  progress: {paddingBottom: space.xs, paddingHorizontal: space.s},
  grow: {flexGrow: 1},
});
