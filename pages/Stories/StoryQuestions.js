import {useState} from 'react';
import Page from '../../components/layout/Page';
import Questions from '../../components/questions/Questions';
import {library} from '../../data/Library';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {questionIn} from '../../logic/questions';
import StoryResult from './StoryResult';

export default function StoryQuestions({route}) {
  const {locale} = useLanguage();
  const {finishStory} = useActions();
  const [results, setResults] = useState(null);
  const story = library.get('stories', route.params.id);
  const questions = story.questionIds.map(id => ({
    ...questionIn(locale, library.get('questions', id)),
    imageKey: story.imageKey,
  }));

  function finish(answers) {
    finishStory(story.id, answers.filter(Boolean).length);
    setResults(answers);
  }

  return (
    <Page testID="storyQuestions" title={story.title[locale]}>
      {results ? (
        <StoryResult questions={questions} results={results} story={story} />
      ) : (
        <Questions onFinish={finish} questions={questions} />
      )}
    </Page>
  );
}
