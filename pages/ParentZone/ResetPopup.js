import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import Popup from '../../components/popups/Popup';
import Copy from '../../components/text/Copy';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';

/** Yes and No swap sides for the second question, so tapping twice in one place keeps everything. */
export default function ResetPopup({onClose}) {
  const {t} = useLanguage();
  const {resetProgress} = useActions();
  const [step, setStep] = useState('first');
  function reset() {
    onClose();
    resetProgress();
  }
  return (
    <Popup
      icon="restart-alt"
      onClose={onClose}
      testID="reset"
      title={t('parent.reset')}>
      <Copy aria-live="polite">{t(`parent.resetQuestions.${step}`)}</Copy>
      <View style={[arrange.row, step === 'second' && styles.swapped]}>
        <PillButton
          onPress={onClose}
          style={arrange.fill}
          testID="reset.keep"
          text={t('common.no')}
          tone="light"
        />
        <PillButton
          onPress={step === 'first' ? () => setStep('second') : reset}
          style={arrange.fill}
          testID={`reset.${step}`}
          text={t('common.yes')}
          tone="ruby"
        />
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({swapped: {flexDirection: 'row-reverse'}});
