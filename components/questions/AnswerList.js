import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Card from '../layout/Card';
import {useHasLargeText} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Copy from '../text/Copy';

/** Lettered choices. Once one is `chosenIndex`, the right one turns emerald; a miss never turns red. */
export default function AnswerList({
  choices,
  correctIndex,
  chosenIndex,
  onChoose,
}) {
  const {t} = useLanguage();
  const hasRoom = !useHasLargeText();
  const isAnswered = chosenIndex !== undefined;
  return choices.map((text, index) => {
    const isRight = isAnswered && index === correctIndex;
    const isMiss = index === chosenIndex && !isRight;
    return (
      <Card
        colour={isRight ? 'emerald' : 'linen'}
        key={index}
        label={isRight ? t('question.rightAnswer', {answer: text}) : text}
        onPress={() => !isAnswered && onChoose(index)}
        style={[arrange.row, styles.answer, isMiss && styles.miss]}
        testID={`answer.${index}`}>
        {hasRoom && (
          <View style={[arrange.centre, styles.letter]}>
            <Copy colour="sapphire" variant="name">
              {'ABCDEF'[index]}
            </Copy>
          </View>
        )}
        <Copy
          colour={isRight ? 'white' : 'lead'}
          style={arrange.fill}
          variant={isRight ? 'label' : 'body'}>
          {text}
        </Copy>
        {isRight && <Icon colour="white" name="check-circle" size={28} />}
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  answer: {
    borderColor: 'transparent',
    borderWidth: 2,
    minHeight: 60,
    padding: space.s,
  },
  miss: {
    backgroundColor: palette.mist,
    borderColor: palette.stone,
    borderStyle: 'dashed',
  },
  letter: {
    backgroundColor: palette.haze,
    borderRadius: radius.round,
    height: 40,
    width: 40,
  },
});
