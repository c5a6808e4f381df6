import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import QuietButton from '../../components/buttons/QuietButton';
import Column from '../../components/layout/Column';
import Picture from '../../components/pictures/Picture';
import AnswerRecap from '../../components/questions/AnswerRecap';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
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
      {questions.map((question, index) => (
        <AnswerRecap
          isRight={results[index]}
          key={question.id}
          question={question}
          testID={`storyResult.answer.${index}`}
        />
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
