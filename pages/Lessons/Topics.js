import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {lessonsOn} from './logic';
import ProgressRow from './ProgressRow';
import {TOPIC_PANES} from './topicPanes';

export default function Topics({navigation}) {
  const {t} = useLanguage();
  const progress = useSaved('lessons');
  function row([topic, pane]) {
    const lessons = lessonsOn(topic);
    const count = lessons.filter(({id}) => progress[id]?.completed).length;
    return (
      <ProgressRow
        {...pane}
        caption={t('lessons.count', {count, total: lessons.length})}
        done={count}
        key={topic}
        onPress={() => navigation.navigate('Lessons', {topic})}
        testID={`topics.${topic}`}
        title={t(`lessons.topics.${topic}`)}
        total={lessons.length}
      />
    );
  }
  return (
    <Page testID="topics" title={t('sections.lessons')}>
      <Column>{Object.entries(TOPIC_PANES).map(row)}</Column>
    </Page>
  );
}
