import {useState} from 'react';
import PillButton from '../../components/buttons/PillButton';
import NaveMessage from '../../components/layout/NaveMessage';
import PinPopup from '../../components/parents/PinPopup';
import {useOnBackground} from '../../components/parents/useOnBackground';
import {useActions, useLanguage} from '../../data/Store/hooks';
import Curtain from './Curtain';

export default function TimeUp() {
  const {t} = useLanguage();
  const {grantMinutes} = useActions();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const close = () => setIsUnlocking(false);
  useOnBackground(close);
  return (
    <Curtain
      popup={isUnlocking && <PinPopup onClose={close} onPass={grantMinutes} />}
      testID="timeUp">
      <NaveMessage
        drawing="rest"
        text={t('timeUp.text')}
        title={t('timeUp.title')}>
        <PillButton
          icon="lock"
          onPress={() => setIsUnlocking(true)}
          testID="timeUp.unlock"
          text={t('timeUp.unlock')}
          tone="dark"
        />
      </NaveMessage>
    </Curtain>
  );
}
