import {StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useScreen} from '../../../components/layout/useScreen';
import AnswerList from '../../../components/questions/AnswerList';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {answerTo} from '../../../logic/questions';
import {arrange} from '../../../styles/arrange';
import {space, widths} from '../../../styles/measures';
import Onward from '../boards/Onward';
import {whoIsIt} from '../boards/QuizQuestions';
import Chapel from './Chapel';
import {useRiddle} from './logic';

/** The question and the latest clue, or else the name. */
function Plaque({riddle, guess: {clue, isAnswered, isRight}}) {
  const {t} = useLanguage();
  const verdict = t(isRight ? 'question.yes' : 'question.goodTry');
  const text = isAnswered
    ? answerTo(riddle)
    : (clue ?? t('games.guess-the-saint.prompt'));
  return (
    <Card
      aria-live="polite"
      colour="vellum"
      style={[arrange.centre, styles.plaque]}>
      <Copy
        centred
        colour="pine"
        role="heading"
        testID="guess.lead"
        variant="smallLabel">
        {isAnswered ? verdict : whoIsIt(riddle, t)}
      </Copy>
      <Copy
        centred
        testID="guess.text"
        variant={text.length > 56 ? 'note' : 'name'}>
        {text}
      </Copy>
      {isAnswered && (
        <Copy centred colour="slate" variant="caption">
          {riddle.clues.epithet}
        </Copy>
      )}
    </Card>
  );
}

export default function Riddle({riddle, index, total, onNext}) {
  const {t} = useLanguage();
  const {width, columnWidth, isWide} = useScreen();
  const guess = useRiddle(riddle);
  return (
    <>
      <Column ref={guess.column} style={isWide && styles.spread}>
        <Chapel
          guess={guess}
          imageKey={riddle.imageKey}
          index={index}
          total={total}
          width={isWide ? Math.min(width, widths.most) * 0.53 : columnWidth}
        />
        <View style={[styles.names, isWide && arrange.fill]}>
          <Plaque guess={guess} riddle={riddle} />
          <AnswerList
            choices={riddle.choices}
            chosenIndex={guess.chosenIndex}
            correctIndex={riddle.correctIndex}
            onChoose={guess.choose}
          />
        </View>
      </Column>
      {guess.isAnswered && (
        <Onward
          onPress={() => onNext(guess.isRight)}
          testID="guess.next"
          text={t(
            index + 1 < total
              ? 'games.guess-the-saint.next'
              : 'common.continue',
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spread: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xl,
    maxWidth: widths.most,
    paddingTop: 2 * space.xxl,
  },
  names: {gap: space.s},
  // Tall enough for most clues, so that the names stay where they are.
  plaque: {gap: 2, minHeight: 106, paddingVertical: space.s},
});
