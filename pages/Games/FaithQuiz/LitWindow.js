import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Card from '../../../components/layout/Card';
import Column from '../../../components/layout/Column';
import {useScreen} from '../../../components/layout/useScreen';
import {useScrollToEnd} from '../../../components/layout/useScrollToEnd';
import AnswerRecap from '../../../components/questions/AnswerRecap';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import Onward from '../boards/Onward';
import PaneRing from './PaneRing';

/** The finished quiz. Each pane brings back its question, starting with the first one missed. */
export default function LitWindow({round, results, onContinue}) {
  const {t} = useLanguage();
  const {columnWidth, height} = useScreen();
  const [tapped, setTapped] = useState();
  const chosen = tapped ?? Math.max(0, results.indexOf(false));
  const column = useScrollToEnd(tapped !== undefined);

  function lookBack(index) {
    setTapped(index);
    column.ref.current?.scrollToEnd({animated: false});
  }

  return (
    <>
      <Column style={styles.tall} testID="quiz.window" {...column}>
        <Card
          colour="nave"
          style={[arrange.centredStack, arrange.centre, styles.tall]}>
          <Copy centred colour="vellum" role="heading" variant="head">
            {t('games.faith-quiz.lit')}
          </Copy>
          <PaneRing
            chosen={chosen}
            onChoose={lookBack}
            results={results}
            round={round}
            size={Math.min(
              columnWidth - 2 * space.l,
              Math.max(256, height * 0.45),
            )}
          />
          <Copy centred colour="linen" variant="note">
            {t('games.faith-quiz.lookBack')}
          </Copy>
        </Card>
        <AnswerRecap
          isRight={results[chosen]}
          question={round.questions[chosen]}
          testID="quiz.answer"
        />
      </Column>
      <Onward
        onPress={onContinue}
        testID="quiz.finish"
        text={t('common.finish')}
      />
    </>
  );
}

const styles = StyleSheet.create({tall: {flexGrow: 1}});
