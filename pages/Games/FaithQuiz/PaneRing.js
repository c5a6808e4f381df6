import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import Settle from '../../../components/dragging/Settle';
import Pane from '../../../components/pictures/Pane';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {TOPIC_PANES} from '../../Lessons/topicPanes';
import {hueAt} from '../boards/LitPanes';
import Rays from '../boards/Rays';

const RIM = 3;

/** The round's panes in a circle about its topic. A tick marks each that the child knew. */
export default function PaneRing({
  round: {topic, questions},
  results,
  size,
  chosen,
  onChoose,
}) {
  const {t} = useLanguage();
  const total = questions.length;
  const side = Math.round(size * 0.2);
  const reach = (size - side) / 2;
  const arch = {borderTopLeftRadius: side / 2, borderTopRightRadius: side / 2};

  function pane({id, emblem}, index) {
    const angle = (2 * Math.PI * index) / total;
    const place = {
      left: reach * (1 + Math.sin(angle)),
      top: reach * (1 - Math.cos(angle)),
    };
    return (
      <Settle
        delay={index * 70}
        key={id}
        scale={0.6}
        style={[styles.place, place]}>
        <Tappable
          aria-checked={index === chosen}
          label={t('common.question', {number: index + 1, total})}
          onPress={() => onChoose(index)}
          role="radio"
          style={[styles.rim, arch, index === chosen && styles.chosen]}
          testID={`quiz.pane.${index}`}>
          <Pane emblem={emblem} hue={hueAt(index)} size={side - 2 * RIM} />
          {results[index] && <Badge kind="placed" />}
        </Tappable>
      </Settle>
    );
  }

  return (
    <View
      role="radiogroup"
      style={[arrange.centre, {width: size, height: size}]}>
      <Rays delay={total * 70} size={size} />
      <Pane
        emblem={TOPIC_PANES[topic]?.emblem ?? 'lamp'}
        hue="amber"
        size={size * 0.34}
      />
      {questions.map(pane)}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {position: 'absolute'},
  rim: {borderRadius: radius.inset - RIM, padding: RIM},
  chosen: {backgroundColor: palette.glow},
});
