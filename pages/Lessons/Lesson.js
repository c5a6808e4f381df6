import {StyleSheet, View} from 'react-native';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Pane from '../../components/pictures/Pane';
import NaveWindow from '../../components/readers/NaveWindow';
import PagedReader from '../../components/readers/PagedReader';
import Copy from '../../components/text/Copy';
import MassResponse from '../../components/text/MassResponse';
import Paragraphs from '../../components/text/Paragraphs';
import {useLanguage} from '../../data/Store/hooks';
import {space} from '../../styles/measures';
import {useLesson} from './logic';
import {TOPIC_PANES} from './topicPanes';

const PICTURE_SHARE = 0.28;

export default function Lesson({route, navigation}) {
  const {t, locale} = useLanguage();
  const {height} = useScreen();
  const {lesson, page, turn, finish} = useLesson(route, navigation);
  const {heading, text, emblem, window, responseIds} = lesson.pages[page];
  const picture = window ? (
    <NaveWindow imageKey={window} share={PICTURE_SHARE} />
  ) : (
    <View style={styles.pane}>
      <Pane
        emblem={emblem}
        hue={TOPIC_PANES[lesson.topic].hue}
        size={Math.min(height * PICTURE_SHARE - space.l, 220)}
      />
    </View>
  );
  return (
    <Page isDark testID="lesson" title={lesson.title[locale]}>
      <PagedReader
        colour="emerald"
        count={lesson.pages.length}
        finishText={t('common.finish')}
        onFinish={finish}
        onTurn={turn}
        page={page}
        picture={picture}
        testID="lesson">
        <Copy role="heading" testID="lesson.heading" variant="title">
          {heading[locale]}
        </Copy>
        <Paragraphs testID="lesson.text" text={text[locale]} />
        {responseIds?.map(id => (
          <MassResponse id={id} key={id} />
        ))}
        {page === lesson.pages.length - 1 && (
          <Copy colour="slate" variant="caption">
            {t('lessons.catechism', {paragraphs: lesson.catechism})}
          </Copy>
        )}
      </PagedReader>
    </Page>
  );
}

const styles = StyleSheet.create({pane: {marginBottom: space.l}});
