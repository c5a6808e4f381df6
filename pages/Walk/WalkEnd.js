import {View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import {useHasLargeText, useScreen} from '../../components/layout/useScreen';
import Pane from '../../components/pictures/Pane';
import {SURROUND_RATIO} from '../../components/pictures/StoneWindow';
import Reader from '../../components/readers/Reader';
import Copy from '../../components/text/Copy';
import LampNote from '../../components/text/LampNote';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import ChapterWindow from './ChapterWindow';
import {useChapters} from './logic';

function ChapterLine({id, hue, steps, done}) {
  const {t} = useLanguage();
  return (
    <View style={arrange.row}>
      {!useHasLargeText() && (
        <Pane emblem={steps[0].emblem} hue={hue} size={48} />
      )}
      <View style={arrange.fill}>
        <Copy variant="smallLabel">{t(`walk.chapters.${id}`)}</Copy>
        <Copy colour="slate" variant="note">
          {done === steps.length
            ? t(`walk.learnt.${id}`)
            : t('common.outOf', {done, total: steps.length})}
        </Copy>
      </View>
    </View>
  );
}

/** Where the walk leads. Who is ready for First Communion is for parents and the priest to say. */
export default function WalkEnd({navigation}) {
  const {t} = useLanguage();
  const {width, height, isWide} = useScreen();
  const {walked} = useSaved('walk');
  const chapters = useChapters();
  const ids = library.ids.eucharist;
  const unlitIds = ids.filter(id => !(id in walked));
  const isWhole = unlitIds.length === 0;
  const tally = t('walk.window.lit', {
    count: ids.length - unlitIds.length,
    total: ids.length,
  });

  const size = Math.min(
    isWide ? width * 0.43 : width - space.xl,
    520,
    (height * (isWide ? 0.8 : 0.55)) / SURROUND_RATIO,
  );
  const action = isWhole ? (
    <PillButton
      onPress={() => navigation.replace('Rehearsal')}
      testID="walkEnd.rehearsal"
      text={t('walk.window.practise')}
    />
  ) : (
    <PillButton
      emblem="lamp"
      onPress={() => navigation.replace('WalkStep', {id: unlitIds[0]})}
      testID="walkEnd.walkOn"
      text={t('walk.window.lightNext')}
    />
  );
  return (
    <Page isDark testID="walkEnd" title={t('walk.window.title')}>
      <Reader
        actions={action}
        picture={
          <ChapterWindow chapters={chapters} label={tally} width={size} />
        }>
        <View>
          <Copy colour="bronze" testID="walkEnd.tally" variant="smallLabel">
            {tally}
          </Copy>
          <Copy role="heading" variant="head">
            {t(isWhole ? 'walk.window.whole' : 'walk.window.about')}
          </Copy>
        </View>
        <AfterFirstFrame>
          {chapters.map(chapter => (
            <ChapterLine {...chapter} key={chapter.id} />
          ))}
          <Card colour="honey">
            <LampNote text={t('walk.window.firstCommunion')} />
          </Card>
        </AfterFirstFrame>
      </Reader>
    </Page>
  );
}
