import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {library} from '../../data/Library';
import {useServices} from '../../data/services';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {shadow, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Card from '../layout/Card';
import {useHasLargeText} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Medal from '../pictures/Medal';
import Copy from '../text/Copy';

const ICONS = {
  saveFailed: 'refresh',
  offline: 'cloud-off',
  resetDone: 'check-circle',
  pinChanged: 'check-circle',
};
const BELOW_HEADER = 80;

function wordsFor({kind, ids}, {t, locale}) {
  return ids
    ? t('notices.medals', {
        count: ids.length,
        name: library.get('medals', ids[0]).name[locale],
      })
    : t(`notices.${kind}`);
}

function NoticeCard({kind, ids, words, canRetry}) {
  const {retrySave} = useActions();
  const hasLargeText = useHasLargeText();
  const picture = ids ? (
    <Medal isEarned medal={library.get('medals', ids[0])} size={48} />
  ) : (
    <Icon name={ICONS[kind]} size={28} />
  );
  return (
    <Card
      colour="vellum"
      onPress={canRetry ? retrySave : undefined}
      style={[arrange.row, styles.toast]}
      testID={`notice.${kind}`}>
      {!hasLargeText && picture}
      <Copy
        style={arrange.shrink}
        variant={hasLargeText ? 'tag' : 'smallLabel'}>
        {words}
      </Copy>
    </Card>
  );
}

const LOOKS = {notice: ({props}) => props.words && <NoticeCard {...props} />};

export default function NoticeToast({notice}) {
  const {clock} = useServices();
  const {dismissNotice} = useActions();
  const {top} = useSafeAreaInsets();
  const words = wordsFor(notice, useLanguage());
  const {kind, ids} = notice;
  const canRetry = kind === 'saveFailed';

  useEffect(() => {
    Toast.show({type: 'notice', props: {kind, ids, words, canRetry}});
    AccessibilityInfo.announceForAccessibility(words);
    return clock.schedule(() => dismissNotice(kind), canRetry ? 10000 : 4000);
  }, [clock, dismissNotice, kind, ids, words, canRetry]);

  return (
    <View style={[arrange.backdrop, canRetry && styles.takesTaps]}>
      <Toast
        autoHide={false}
        config={LOOKS}
        swipeable={false}
        topOffset={top + BELOW_HEADER}
        type="notice"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  takesTaps: {pointerEvents: 'box-none'},
  toast: {
    ...shadow.lift,
    borderColor: palette.amber,
    borderWidth: 2,
    maxWidth: 440,
    padding: space.m,
    width: '90%',
  },
});
