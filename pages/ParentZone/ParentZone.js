import {View} from 'react-native';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import PinPopup from '../../components/parents/PinPopup';
import RecoveredNote from '../../components/parents/RecoveredNote';
import SettingRows from '../../components/parents/SettingRows';
import Icon from '../../components/pictures/Icon';
import Copy from '../../components/text/Copy';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {LANGUAGE_NAMES} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import {useParentZone} from './logic';
import MinutesCard from './MinutesCard';
import {minutesText, POPUPS} from './popups';

function Settings({open, onAbout}) {
  const {t, locale} = useLanguage();
  const {dailyLimitMin, breakEveryMin} = useSaved('settings');
  const row = (id, icon, more) => ({
    icon,
    text: t(`parent.${id}`),
    onPress: () => open(id),
    testID: `parent.${id}`,
    ...more,
  });
  return (
    <Column>
      <MinutesCard />
      <RecoveredNote />
      <SettingRows
        rows={[
          row('limit', 'hourglass-bottom', {
            value: minutesText(t, 'limit', dailyLimitMin),
          }),
          row('break', 'alarm', {
            value: minutesText(t, 'break', breakEveryMin),
          }),
        ]}
      />
      <SettingRows
        rows={[
          row('language', 'language', {value: LANGUAGE_NAMES[locale]}),
          row('changePin', 'dialpad'),
          row('about', 'info-outline', {onPress: onAbout}),
        ]}
      />
      <SettingRows rows={[row('reset', 'restart-alt', {colour: 'ruby'})]} />
      <View style={arrange.row}>
        <Icon colour="pine" name="verified-user" size={28} />
        <Copy colour="slate" style={arrange.fill} variant="caption">
          {t('parent.promise')}
        </Copy>
      </View>
    </Column>
  );
}

export default function ParentZone({navigation}) {
  const {t} = useLanguage();
  const {popup, open, close} = useParentZone(navigation);
  const isLocked = popup === 'pin';
  const SettingPopup = POPUPS[popup];
  return (
    <Page
      popup={
        isLocked ? (
          <PinPopup onClose={() => navigation.goBack()} onPass={close} />
        ) : (
          SettingPopup && (
            <SettingPopup onClose={close} testID={`parent.${popup}`} />
          )
        )
      }
      testID="parent"
      title={t('parent.title')}>
      {!isLocked && (
        <Settings onAbout={() => navigation.navigate('About')} open={open} />
      )}
    </Page>
  );
}
