import {useState} from 'react';
import {scoreOf} from '../../../logic/questions';
import QuizQuestions from '../boards/QuizQuestions';
import LitWindow from './LitWindow';
import PaneRow from './PaneRow';

export default function Board({round, onFinish}) {
  const [results, setResults] = useState();
  return results ? (
    <LitWindow
      onContinue={() => onFinish(scoreOf(results))}
      results={results}
      round={round}
    />
  ) : (
    <QuizQuestions
      onFinish={setResults}
      questions={round.questions}
      renderMarks={({length}) => (
        <PaneRow litCount={length} questions={round.questions} />
      )}
    />
  );
}
