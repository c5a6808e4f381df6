import {useState} from 'react';
import {scoreOf} from '../../../logic/questions';
import QuizQuestions from '../boards/QuizQuestions';
import Climb from './Climb';
import StageBanner from './StageBanner';

/** The path, then a round's questions, then the path again a little higher. */
export default function Board({round: {stages}, onFinish}) {
  const [results, setResults] = useState([]);
  const [isAsking, setIsAsking] = useState(false);
  const stage = stages[results.length];

  function finishStage(answers) {
    setResults([...results, answers]);
    setIsAsking(false);
  }

  return isAsking ? (
    <QuizQuestions
      heading={<StageBanner index={results.length} stages={stages} />}
      onFinish={finishStage}
      questions={stage.questions}
    />
  ) : (
    <Climb
      onContinue={() =>
        stage ? setIsAsking(true) : onFinish(scoreOf(results.flat()))
      }
      results={results}
      stages={stages}
    />
  );
}
