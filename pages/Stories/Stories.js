import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import ColumnList from '../../components/layout/ColumnList';
import Page from '../../components/layout/Page';
import TallyCard from '../../components/layout/TallyCard';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useTally} from '../../data/Store/hooks';
import {storyToContinue} from '../../logic/reading';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import StoryRow from './StoryRow';

export default function Stories() {
  const {t} = useLanguage();
  const [count, total] = [useTally('stories'), library.ids.stories.length];
  const next = library.get(
    'stories',
    storyToContinue(library.ids.stories, useSaved('stories')),
  );
  const [testament, setTestament] = useState(next.testament);
  const stories = library
    .all('stories')
    .filter(story => story.testament === testament);

  const top = (
    <View style={arrange.stack}>
      <TallyCard
        done={count}
        emblem="book"
        testID="stories.counter"
        text={t('stories.count', {count, total})}
        total={total}
      />
      <StoryRow
        heading={t(count ? 'common.continue' : 'stories.start')}
        story={next}
        testID="stories.continue"
      />
      <Chips
        choices={['OT', 'NT'].map(id => ({
          id,
          text: t(`stories.testaments.${id}`),
        }))}
        chosen={testament}
        onChoose={setTestament}
        testID="stories.testament"
      />
    </View>
  );
  const row = ({item, index}) => (
    <>
      {item.era !== stories[index - 1]?.era && (
        <Copy role="heading" style={styles.era} variant="head">
          {t(`stories.eras.${item.era}`)}
        </Copy>
      )}
      <StoryRow story={item} testID={`stories.row.${item.id}`} />
    </>
  );
  return (
    <Page testID="stories" title={t('stories.title')}>
      <ColumnList
        data={stories}
        ListHeaderComponent={top}
        renderItem={row}
        rowHeight={200}
      />
    </Page>
  );
}

const styles = StyleSheet.create({era: {marginVertical: space.s}});
