import {View} from 'react-native';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import GateQuestion from '../../components/parents/GateQuestion';
import SettingRows from '../../components/parents/SettingRows';
import Drawing from '../../components/pictures/Drawing';
import Emblem from '../../components/pictures/Emblem';
import Popup from '../../components/popups/Popup';
import Copy from '../../components/text/Copy';
import Paragraphs from '../../components/text/Paragraphs';
import {useLanguage} from '../../data/Store/hooks';
import appConfig from '../../app.json';
import {arrange} from '../../styles/arrange';
import {LINKS} from './links';
import {useGatedLinks} from './logic';

function Section({id, emblem}) {
  const {t} = useLanguage();
  return (
    <Card style={arrange.stack} testID={`about.${id}`}>
      <View style={arrange.row}>
        <Emblem name={emblem} size={40} />
        <Copy role="heading" style={arrange.fill} variant="name">
          {t(`about.${id}.title`)}
        </Copy>
      </View>
      <Paragraphs text={t(`about.${id}.text`)} variant="note" />
    </Card>
  );
}

export default function About({navigation}) {
  const {t} = useLanguage();
  const {factors, ask, answer, close} = useGatedLinks(navigation);
  const gate = factors && (
    <Popup
      icon="lock"
      onClose={close}
      testID="gate"
      title={t('common.grownUps')}>
      <Copy centred variant="note">
        {t('gate.link')}
      </Copy>
      <GateQuestion factors={factors} onAnswer={answer} />
    </Popup>
  );
  const links = Object.keys(LINKS).map(id => ({
    icon: 'public',
    text: t(`about.links.${id}`),
    onPress: () => ask(id),
    testID: `about.link.${id}`,
  }));
  return (
    <Page popup={gate} testID="about" title={t('about.title')}>
      <Column>
        <Card colour="nave" style={arrange.centre}>
          <Drawing name="mark" width={112} />
          <Copy colour="vellum" variant="title">
            {appConfig.displayName}
          </Copy>
          <Copy centred colour="glow" variant="note">
            {t('welcome.motto')}
          </Copy>
          <Copy colour="linen" testID="about.version" variant="caption">
            {t('about.version', {version: appConfig.version})}
          </Copy>
        </Card>
        <Section emblem="shield" id="privacy" />
        <Section emblem="book" id="content" />
        <SettingRows rows={links} />
        <Section emblem="scroll" id="credits" />
      </Column>
    </Page>
  );
}
