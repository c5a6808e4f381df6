import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import QuietButton from '../../components/buttons/QuietButton';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Icon from '../../components/pictures/Icon';
import Picture from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import StoryRow from './StoryRow';

export default function StoryResult({story, questions, results}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const next = library
    .all('stories')
    .find(({order}) => order === story.order + 1);
  const openList = () =>
    navigation.reset({
      routes: [navigation.getState().routes[0], {name: 'Stories'}],
    });
  return (
    <Column testID="storyResult">
      <View style={arrange.centredStack}>
        <Picture imageKey={story.imageKey} thumbnail width={88} />
        <Copy centred role="heading" variant="title">
          {t('stories.finished')}
        </Copy>
      </View>
      {questions.map(({id, prompt, choices, correctIndex}, index) => (
        <Card colour="vellum" key={id} style={styles.answer}>
          <Copy colour="bronze" variant="tag">
            {t(results[index] ? 'stories.remembered' : 'stories.toRemember')}
          </Copy>
          <Copy variant="note">{prompt}</Copy>
          <View style={arrange.tightRow}>
            <Icon colour="emerald" name="check-circle" />
            <Copy
              colour="emerald"
              style={arrange.fill}
              testID={`storyResult.answer.${index}`}
              variant="label">
              {choices[correctIndex]}
            </Copy>
          </View>
        </Card>
      ))}
      {next && (
        <StoryRow
          heading={t('stories.next')}
          story={next}
          testID="storyResult.next"
        />
      )}
      <QuietButton
        onPress={openList}
        testID="storyResult.all"
        text={t('stories.all')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: {gap: space.xs, paddingVertical: space.m},
});
