import {useState} from 'react';
import {useLanguage} from '../../data/Store/hooks';
import PillButton from '../buttons/PillButton';
import Column from '../layout/Column';
import {useScrollToEnd} from '../layout/useScrollToEnd';
import LampNote from '../text/LampNote';
import AnswerList from './AnswerList';
import QuestionCard from './QuestionCard';

function Question({question, index, total, heading, marks, onNext}) {
  const {t} = useLanguage();
  const [chosenIndex, setChosenIndex] = useState();
  const isAnswered = chosenIndex !== undefined;
  const isRight = chosenIndex === question.correctIndex;
  return (
    <Column {...useScrollToEnd(isAnswered)}>
      {heading}
      <QuestionCard
        index={index}
        marks={marks}
        question={question}
        total={total}
      />
      <AnswerList
        choices={question.choices}
        chosenIndex={chosenIndex}
        correctIndex={question.correctIndex}
        onChoose={setChosenIndex}
      />
      {isAnswered && (
        <>
          <LampNote
            lead={t(isRight ? 'question.yes' : 'question.goodTry')}
            testID="question.explanation"
            text={question.explanation}
          />
          <PillButton
            iconAfter="arrow-forward"
            onPress={() => onNext(isRight)}
            testID="question.next"
            text={t(index + 1 < total ? 'question.next' : 'common.continue')}
          />
        </>
      )}
    </Column>
  );
}

/**
 * Asks each `{prompt, choices, correctIndex, explanation, imageKey | emblem}` in
 * turn, then gives `onFinish` a true or false for each. A prompt that is a clue
 * has its question in `ask`. `renderMarks` may draw the results so far.
 */
export default function Questions({questions, heading, renderMarks, onFinish}) {
  const [results, setResults] = useState([]);
  const index = results.length;
  const next = isRight =>
    (index + 1 < questions.length ? setResults : onFinish)([
      ...results,
      isRight,
    ]);
  return (
    <Question
      heading={heading}
      index={index}
      key={index}
      marks={renderMarks?.(results)}
      onNext={next}
      question={questions[index]}
      total={questions.length}
    />
  );
}
