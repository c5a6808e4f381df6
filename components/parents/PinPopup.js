import {useState} from 'react';
import {
  useAreSettingsRead,
  useLanguage,
  useSaved,
} from '../../data/Store/hooks';
import QuietButton from '../buttons/QuietButton';
import Popup from '../popups/Popup';
import Copy from '../text/Copy';
import NewPin from './NewPin';
import PinCheck from './PinCheck';
import PinRecovery from './PinRecovery';
import RecoveredNote from './RecoveredNote';

function PinSteps({onPass}) {
  const {t} = useLanguage();
  const areSettingsRead = useAreSettingsRead();
  const {pinHash} = useSaved('settings');
  const [isForgotten, setIsForgotten] = useState(false);

  if (!areSettingsRead) {
    return (
      <Copy centred testID="pin.unread">
        {t('pin.unread')}
      </Copy>
    );
  }
  if (!pinHash) {
    return <NewPin onChosen={onPass} />;
  }
  if (isForgotten) {
    return <PinRecovery onPass={onPass} />;
  }
  return (
    <>
      <PinCheck onPass={onPass} />
      <QuietButton
        onPress={() => setIsForgotten(true)}
        testID="pinPad.forgot"
        text={t('pin.forgot')}
      />
      <RecoveredNote />
    </>
  );
}

/** Proves that a parent is here: by the PIN, by recovering it, or by choosing the first one. */
export default function PinPopup({onPass, onClose}) {
  const {t} = useLanguage();
  return (
    <Popup
      icon="lock"
      onClose={onClose}
      testID="pinPad"
      title={t('common.grownUps')}>
      <PinSteps onPass={onPass} />
    </Popup>
  );
}
