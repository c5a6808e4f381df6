import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Card from '../layout/Card';
import {useScreen} from '../layout/useScreen';
import Pane from '../pictures/Pane';
import Picture from '../pictures/Picture';
import Lozenges from '../readers/Lozenges';
import Copy from '../text/Copy';

/** Crowned by the question's `imageKey`, or else its `emblem`. `marks` replaces the lozenges. */
export default function QuestionCard({
  question: {prompt, ask, imageKey, emblem, hue = 'violet'},
  index,
  total,
  marks,
}) {
  const {t} = useLanguage();
  const size = useScreen().height < 700 ? 56 : 88;
  return (
    <Card colour="vellum" style={[styles.card, {marginTop: size * 0.7}]}>
      <View style={{marginTop: -size * 0.7 - space.l}}>
        {imageKey ? (
          <Picture imageKey={imageKey} thumbnail width={size} />
        ) : (
          <Pane emblem={emblem} hue={hue} size={size * 1.15} />
        )}
      </View>
      <View style={arrange.wrappingRow}>
        {marks ?? <Lozenges count={total} current={index} />}
        <Copy colour="slate" testID="question.place" variant="tag">
          {t('common.question', {number: index + 1, total})}
        </Copy>
      </View>
      <Copy
        aria-live="polite"
        centred
        role="heading"
        testID="question.prompt"
        variant={prompt.length > 60 ? 'name' : 'head'}>
        {prompt}
      </Copy>
      {ask && (
        <Copy centred colour="pine" variant="smallLabel">
          {ask}
        </Copy>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {alignItems: 'center', gap: space.s}});
