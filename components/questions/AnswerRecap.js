import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {answerTo} from '../../logic/questions';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Card from '../layout/Card';
import Icon from '../pictures/Icon';
import Copy from '../text/Copy';

/** A question that has been asked, with its right answer. */
export default function AnswerRecap({question, isRight, testID}) {
  const {t} = useLanguage();
  return (
    <Card aria-live="polite" colour="vellum" style={styles.card}>
      <Copy colour="bronze" variant="tag">
        {t(isRight ? 'stories.remembered' : 'stories.toRemember')}
      </Copy>
      <Copy variant="note">{question.prompt}</Copy>
      <View style={arrange.tightRow}>
        <Icon colour="emerald" name="check-circle" />
        <Copy
          colour="emerald"
          style={arrange.fill}
          testID={testID}
          variant="label">
          {answerTo(question)}
        </Copy>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingVertical: space.m},
});
