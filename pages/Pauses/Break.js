import {useState} from 'react';
import {StyleSheet} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import NaveMessage from '../../components/layout/NaveMessage';
import {useCountdown} from '../../components/layout/useCountdown';
import {useServices} from '../../data/services';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {pickOne} from '../../logic/chance';
import {BREAK_SECONDS} from '../../logic/screenTime';
import Curtain from './Curtain';

const IDEAS = ['stretch', 'window', 'water', 'hello'];

export default function Break() {
  const {t} = useLanguage();
  const {takeBreak} = useActions();
  const {random} = useServices();
  const [idea] = useState(() => pickOne(IDEAS, random));
  const seconds = useCountdown(BREAK_SECONDS * 1000);
  return (
    <Curtain testID="break">
      <NaveMessage
        drawing="stretch"
        text={t(`break.ideas.${idea}`)}
        title={t('break.title')}>
        <PillButton
          disabled={seconds > 0}
          onPress={takeBreak}
          testID="break.dismiss"
          text={seconds ? t('break.wait', {seconds}) : t('common.continue')}
          style={styles.readable}
          tone={seconds ? 'dark' : 'gold'}
        />
      </NaveMessage>
    </Curtain>
  );
}

// The countdown must be read while the button rests.
const styles = StyleSheet.create({readable: {opacity: 1}});
