import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useScreen} from '../../../components/layout/useScreen';
import Emblem from '../../../components/pictures/Emblem';
import Copy from '../../../components/text/Copy';
import LampNote from '../../../components/text/LampNote';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** Beside a wide stage, the lamp has room to speak up. */
function LargeNote({lead, text, testID}) {
  return (
    <View
      aria-live="polite"
      style={[arrange.centre, styles.large]}
      testID={testID}>
      <Emblem name="lamp" size={96} />
      {lead && (
        <Copy centred variant="head">
          {lead}
        </Copy>
      )}
      <Copy centred variant="story">
        {text}
      </Copy>
    </View>
  );
}

/**
 * The lamp gives a `hint` after a miss, or else a `note` on what was just
 * done, or else the prompt. The closing line comes once all `isComplete`.
 */
export default function Guide({
  activity,
  onComplete,
  isComplete,
  hint,
  lead,
  note,
}) {
  const {t} = useLanguage();
  const Words = useScreen().isWide ? LargeNote : LampNote;
  useEffect(() => {
    if (isComplete) {
      onComplete();
    }
  }, [isComplete, onComplete]);

  const text = hint ?? note ?? (isComplete ? undefined : activity.prompt);
  return (
    <>
      {text && (
        <View style={styles.note}>
          <Words
            lead={hint ? t('question.goodTry') : lead}
            testID="activity.note"
            text={text}
          />
        </View>
      )}
      {isComplete && (
        <Settle scale={0.96} style={styles.closing}>
          <Copy
            centred
            role="alert"
            testID="activity.closing"
            variant="smallLabel">
            {activity.closing}
          </Copy>
        </Settle>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Three lines high, so that the cards beneath keep still as the words change.
  note: {justifyContent: 'center', minHeight: 66, paddingHorizontal: space.xs},
  large: {minHeight: 186, paddingHorizontal: space.l},
  closing: {
    backgroundColor: palette.honey,
    borderColor: palette.amber,
    borderRadius: radius.inset,
    borderWidth: 2,
    padding: space.m,
  },
});
