import {useEffect, useEffectEvent, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Page from '../../components/layout/Page';
import {useServices} from '../../data/services';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';
import {LINKS} from './links';

const STALL_MS = 15000;
const refuse = () => {};

const LOCKED_DOWN = {
  // An address outside this list would go to the system's browser, so our guard decides instead.
  originWhitelist: ['*'],
  onOpenWindow: refuse,
  onFileDownload: refuse,
  incognito: true,
  javaScriptEnabled: false,
  thirdPartyCookiesEnabled: false,
  allowsLinkPreview: false,
  textInteractionEnabled: false,
  dataDetectorTypes: ['none'],
  // An empty menu leaves no way to search or share selected text.
  menuItems: [],
};

export default function OutsidePage({
  route: {
    params: {linkId},
  },
  navigation,
}) {
  const {t, locale} = useLanguage();
  const {Browser, clock} = useServices();
  const {raiseNotice} = useActions();
  const [isLoaded, setIsLoaded] = useState(false);
  const uri = LINKS[linkId][locale];
  const isListed = url => url.split('#')[0] === uri;
  const leave = () => navigation.isFocused() && navigation.goBack();

  function fail() {
    raiseNotice('offline');
    leave();
  }

  const stall = useEffectEvent(fail);
  useEffect(() => {
    if (!isLoaded) {
      return clock.schedule(() => stall(), STALL_MS);
    }
  }, [clock, isLoaded]);

  return (
    <Page testID="outside" title={t(`about.links.${linkId}`)}>
      <Browser
        {...LOCKED_DOWN}
        onError={fail}
        onHttpError={fail}
        onLoad={() => setIsLoaded(true)}
        // Android goes ahead when the guard below is slow, so the result is checked as well.
        onNavigationStateChange={({url}) =>
          url && url !== 'about:blank' && !isListed(url) && leave()
        }
        onShouldStartLoadWithRequest={({url}) => isListed(url)}
        source={{uri}}
        testID="outside.browser"
      />
      {!isLoaded && (
        <View style={[arrange.backdrop, arrange.centre]}>
          <ActivityIndicator
            aria-label={t('about.opening')}
            color={palette.verdigris}
            size="large"
          />
        </View>
      )}
    </Page>
  );
}
