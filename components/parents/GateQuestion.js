import {useState} from 'react';
import {useLanguage} from '../../data/Store/hooks';
import {readAnswer} from '../../logic/gate';
import PillButton from '../buttons/PillButton';
import Field from '../inputs/Field';
import Copy from '../text/Copy';

/** Calls `onAnswer` with whether the typed product is right. */
export default function GateQuestion({factors: [first, second], onAnswer}) {
  const {t} = useLanguage();
  const [typed, setTyped] = useState('');
  const [isUnclear, setIsUnclear] = useState(false);

  function submit() {
    const answer = readAnswer(typed);
    setIsUnclear(answer === null);
    if (answer !== null) {
      setTyped('');
      onAnswer(answer === first * second);
    }
  }

  return (
    <>
      <Copy
        aria-live="polite"
        centred
        testID="gate.question"
        variant="hero">{`${first} × ${second}`}</Copy>
      <Field
        autoFocus
        icon="calculate"
        inputMode="numeric"
        label={t('gate.answer')}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        testID="gate.answer"
        value={typed}
      />
      {isUnclear && (
        <Copy role="alert" testID="gate.unclear" variant="smallLabel">
          {t('gate.unclear')}
        </Copy>
      )}
      <PillButton
        onPress={submit}
        testID="gate.submit"
        text={t('common.continue')}
      />
    </>
  );
}
