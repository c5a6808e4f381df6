import {useState} from 'react';
import {useServices} from '../../data/services';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {hashPin} from '../../logic/pin';
import PinPad from './PinPad';

/** Asks for a PIN twice, then stores its hash. */
export default function NewPin({isRecovery, onChosen}) {
  const {t} = useLanguage();
  const {newSalt} = useServices();
  const {choosePin} = useActions();
  const [{first, didDiffer}, setEntry] = useState({});

  function enter(pin) {
    if (pin !== first) {
      setEntry(first ? {didDiffer: true} : {first: pin});
      return;
    }
    const pinSalt = newSalt();
    choosePin({pinHash: hashPin(pin, pinSalt), pinSalt, isRecovery});
    onChosen();
  }

  return (
    <PinPad
      message={didDiffer && t('pin.differed')}
      onEnter={enter}
      prompt={t(first ? 'pin.repeat' : 'pin.choose')}
    />
  );
}
