import {useState} from 'react';
import {useServices} from '../../data/services';
import {useActions, useLanguage, useSaved} from '../../data/Store/hooks';
import {lockMsLeft} from '../../logic/lockout';
import {isRightPin} from '../../logic/pin';
import {useCountdown} from '../layout/useCountdown';
import PinPad from './PinPad';

function LockCountdown() {
  const {t} = useLanguage();
  const {clock} = useServices();
  const count = useCountdown(lockMsLeft(useSaved('lockout'), clock.now()));
  return t('pin.locked', {count});
}

export default function PinCheck({onPass}) {
  const {t} = useLanguage();
  const {missPin, clearLockout} = useActions();
  const settings = useSaved('settings');
  const {misses, lockedAt} = useSaved('lockout');
  const [hasTried, setHasTried] = useState(false);
  const isLocked = lockedAt !== null;

  function enter(pin) {
    if (isRightPin(pin, settings)) {
      clearLockout();
      onPass();
    } else {
      setHasTried(true);
      missPin();
    }
  }

  const message = isLocked ? (
    <LockCountdown />
  ) : (
    hasTried && misses > 0 && t('pin.wrong')
  );
  return (
    <PinPad
      isLocked={isLocked}
      message={message}
      onEnter={enter}
      prompt={t('pin.enter')}
    />
  );
}
