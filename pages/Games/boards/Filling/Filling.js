import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PillButton from '../../../../components/buttons/PillButton';
import RoundButton from '../../../../components/buttons/RoundButton';
import DragArea from '../../../../components/dragging/DragArea';
import Column from '../../../../components/layout/Column';
import {useScrollToEnd} from '../../../../components/layout/useScrollToEnd';
import LampNote from '../../../../components/text/LampNote';
import {useLanguage} from '../../../../data/Store/hooks';
import {arrange} from '../../../../styles/arrange';
import {useFilling} from './logic';
import PaneRow from './PaneRow';

function Turn({gameId, puzzles, index, Sheet, Tray, hasHint, onNext}) {
  const {t} = useLanguage();
  const puzzle = puzzles[index];
  const filling = useFilling(puzzle);
  const {isComplete, missed, wanted} = filling;
  const say = (key, values) => t(`games.${gameId}.${key}`, values);
  return (
    <Column style={styles.grow} {...useScrollToEnd(isComplete)}>
      <DragArea
        aimId={filling.aim?.id}
        onDrop={filling.fill}
        style={[arrange.stack, styles.grow]}>
        <PaneRow
          label={say('place', {number: index + 1, total: puzzles.length})}
          current={index}
          isLit={isComplete}
          puzzles={puzzles}
        />
        <Sheet filling={filling} index={index} puzzle={puzzle} />
        {isComplete ? (
          <PillButton
            iconAfter="arrow-forward"
            onPress={() => onNext(filling.isUnaided)}
            testID="filling.next"
            text={index + 1 < puzzles.length ? say('next') : t('common.finish')}
          />
        ) : (
          <>
            <View style={arrange.tightRow}>
              <View style={arrange.fill}>
                <LampNote
                  lead={missed && t('question.goodTry')}
                  testID="filling.note"
                  text={
                    missed ? say('miss', {answer: wanted.text}) : say('prompt')
                  }
                />
              </View>
              {hasHint && (
                <RoundButton
                  icon="lightbulb"
                  label={say('hint')}
                  onPress={filling.hint}
                  testID="filling.hint"
                  tone="gold"
                />
              )}
            </View>
            <Tray filling={filling} puzzle={puzzle} />
          </>
        )}
      </DragArea>
    </Column>
  );
}

/**
 * Plays each of `puzzles` (see logic/games/filling) in turn. Its `Sheet` holds
 * the Gaps and its `Tray` the Tiles. The words are the game's `place`, `prompt`,
 * `miss`, `next` and, if it `hasHint`, `hint`.
 */
export default function Filling({onFinish, ...turn}) {
  const [{index, correct}, setScore] = useState({index: 0, correct: 0});
  const total = turn.puzzles.length;
  function next(isUnaided) {
    const count = correct + Number(isUnaided);
    if (index + 1 < total) {
      setScore({index: index + 1, correct: count});
    } else {
      onFinish({correct: count, total});
    }
  }
  return <Turn index={index} key={index} onNext={next} {...turn} />;
}

const styles = StyleSheet.create({grow: {flexGrow: 1}});
