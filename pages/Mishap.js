import {useNavigation} from '@react-navigation/native';
import PillButton from '../components/buttons/PillButton';
import NaveMessage from '../components/layout/NaveMessage';
import Page from '../components/layout/Page';
import {useLanguage} from '../data/Store/hooks';

export default function Mishap() {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const startAgain = () =>
    navigation.reset({routes: [{name: navigation.getState().routeNames[0]}]});
  return (
    <Page isDark testID="mishap">
      <NaveMessage
        drawing="mark"
        text={t('mishap.text')}
        title={t('mishap.title')}>
        <PillButton
          onPress={startAgain}
          testID="mishap.today"
          text={t('mishap.today')}
          tone="gold"
        />
      </NaveMessage>
    </Page>
  );
}
