import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {lessonsOn} from './logic';
import ProgressRow from './ProgressRow';
import {TOPIC_PANES} from './topicPanes';

export default function Lessons({
  route: {
    params: {topic},
  },
  navigation,
}) {
  const {t, locale} = useLanguage();
  const progress = useSaved('lessons');
  function row({id, emblem, title, pages: {length: total}}) {
    const {lastPage = 0, completed} = progress[id] ?? {};
    const place = lastPage
      ? t('common.page', {number: lastPage + 1, total})
      : t('lessons.pages', {total});
    return (
      <ProgressRow
        caption={completed ? t('lessons.completed') : place}
        done={completed ? total : lastPage}
        emblem={emblem}
        hue={TOPIC_PANES[topic].hue}
        key={id}
        onPress={() => navigation.navigate('Lesson', {id})}
        testID={`lessons.${id}`}
        title={title[locale]}
        total={total}
      />
    );
  }
  return (
    <Page testID="lessons" title={t(`lessons.topics.${topic}`)}>
      <Column>{lessonsOn(topic).map(row)}</Column>
    </Page>
  );
}
