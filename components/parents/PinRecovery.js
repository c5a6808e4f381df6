import {useState} from 'react';
import {useLanguage} from '../../data/Store/hooks';
import {RECOVERY_QUESTIONS} from '../../logic/gate';
import Copy from '../text/Copy';
import GateQuestion from './GateQuestion';
import NewPin from './NewPin';
import {useGate} from './useGate';

/** Three right answers in a row, then a new PIN. */
export default function PinRecovery({onPass}) {
  const {t} = useLanguage();
  const [factors, askAnother] = useGate('recovery');
  const [{inARow, didMiss}, setRun] = useState({inARow: 0});

  function answer(isRight) {
    setRun({inARow: isRight ? inARow + 1 : 0, didMiss: !isRight});
    askAnother();
  }

  if (inARow === RECOVERY_QUESTIONS) {
    return <NewPin isRecovery onChosen={onPass} />;
  }
  return (
    <>
      <Copy centred variant="note">
        {t(didMiss ? 'pin.recoveryMissed' : 'pin.recovery')}
      </Copy>
      <Copy centred colour="pine" testID="recovery.place" variant="tag">
        {t('common.question', {number: inARow + 1, total: RECOVERY_QUESTIONS})}
      </Copy>
      <GateQuestion factors={factors} onAnswer={answer} />
    </>
  );
}
