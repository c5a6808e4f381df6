import {useNavigation} from '@react-navigation/native';
import {Component} from 'react';
import PillButton from '../components/buttons/PillButton';
import NaveMessage from '../components/layout/NaveMessage';
import Page from '../components/layout/Page';
import {useLanguage} from '../data/Store/hooks';

function Mishap() {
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

/** A page that throws shows a way back to Today. */
export default class PageGuard extends Component {
  state = {hasThrown: false};

  static getDerivedStateFromError() {
    return {hasThrown: true};
  }

  render() {
    return this.state.hasThrown ? <Mishap /> : this.props.children;
  }
}
