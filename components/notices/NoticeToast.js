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

export default function NoticeToast({notice}) {
  const {clock} = useServices();
  const {dismissNotice, retrySave} = useActions();
  const {top} = useSafeAreaInsets();
  const words = wordsFor(notice, useLanguage());
  const {kind, ids} = notice;
  const canRetry = kind === 'saveFailed';

  useEffect(() => {
    Toast.show({type: 'notice'});
    AccessibilityInfo.announceForAccessibility(words);
    return clock.schedule(() => dismissNotice(kind), canRetry ? 10000 : 4000);
  }, [clock, dismissNotice, kind, words, canRetry]);

  const card = (
    <Card
      colour="vellum"
      onPress={canRetry ? retrySave : undefined}
      style={[arrange.row, styles.toast]}
      testID={`notice.${kind}`}>
      {ids ? (
        <Medal isEarned medal={library.get('medals', ids[0])} size={48} />
      ) : (
        <Icon name={ICONS[kind]} size={28} />
      )}
      <Copy style={arrange.shrink} variant="smallLabel">
        {words}
      </Copy>
    </Card>
  );
  const looks = {notice: () => card};
  return (
    <View style={[arrange.backdrop, canRetry && styles.takesTaps]}>
      <Toast
        autoHide={false}
        config={looks}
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
