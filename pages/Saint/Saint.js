import RoundButton from '../../components/buttons/RoundButton';
import Page from '../../components/layout/Page';
import NaveWindow from '../../components/readers/NaveWindow';
import Reader from '../../components/readers/Reader';
import {useLanguage} from '../../data/Store/hooks';
import {MetBar, PaneNews, SaintStory} from './components';
import LitPane from './LitPane';
import {useSaint} from './logic';

export default function Saint({route, navigation}) {
  const {t, formatFeast} = useLanguage();
  const page = useSaint(route, navigation);
  const {saint, feast, isCelebrating} = page;
  const calendar = (
    <RoundButton
      icon="calendar-month"
      label={t('saints.calendar')}
      onPress={() => navigation.navigate('Saints', {feast}, {pop: true})}
      testID="saint.calendar"
      tone="dark"
    />
  );
  return (
    <Page action={calendar} isDark testID="saint" title={formatFeast(feast)}>
      <Reader
        actions={<MetBar {...page} />}
        picture={
          isCelebrating ? (
            <LitPane saint={saint} />
          ) : (
            <NaveWindow imageKey={saint.imageKey} />
          )
        }
        place={`${saint.id} ${isCelebrating}`}>
        {isCelebrating ? <PaneNews {...page} /> : <SaintStory {...page} />}
      </Reader>
    </Page>
  );
}
