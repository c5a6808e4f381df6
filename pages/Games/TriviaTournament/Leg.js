import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Icon from '../../../components/pictures/Icon';
import Pane from '../../../components/pictures/Pane';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {scoreOf} from '../../../logic/questions';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Rays from '../boards/Rays';
import {STAGE_PANES, stageName} from './stagePanes';
import {centredOn} from './switchbacks';
import {WALK_MS} from './WalkingLamp';

/** Dark until its question is asked, then lit, with a tick if the child knew it. */
function SteppingStone({isRight, size}) {
  const colour = isRight ? 'emerald' : 'glow';
  return (
    <View
      style={[
        arrange.centre,
        styles.stone,
        isRight !== undefined && [
          styles.lit,
          {backgroundColor: palette[colour]},
        ],
      ]}>
      {isRight && <Icon colour="white" name="check" size={size * 0.7} />}
    </View>
  );
}

/** One round: a stepping stone for each question, its name beneath, and its pane at the end. */
export default function Leg({
  stage,
  answers,
  leg: {from, to, y},
  paneSize,
  isNew,
  isNext,
}) {
  const {t} = useLanguage();
  const name = stageName(stage, t);
  const total = stage.questions.length;
  const size = Math.round(Math.max(20, paneSize * 0.33));
  const way = Math.sign(to - from);
  // The lamp needs room at the start of each leg, and at the end of the last.
  const start = from + way * paneSize * 0.35;
  const end = to - way * paneSize * (stage.id === 'final' ? 1.12 : 0.5);

  function stone({id}, index) {
    const share = (index + 0.5) / total;
    const Place = isNew ? Settle : View;
    return (
      <Place
        key={id}
        style={centredOn(start + (end - start) * share, y, size)}
        {...(isNew && {delay: WALK_MS * (0.2 + share * 0.35), scale: 1.6})}>
        <SteppingStone isRight={answers?.[index]} size={size} />
      </Place>
    );
  }

  const score =
    answers && t('common.outOf', {done: scoreOf(answers).correct, total});
  // Enlarged, the name goes below the pane and takes the leg's whole length.
  const [drop, indent] = useHasLargeText()
    ? [paneSize / 2, 0]
    : [size / 2 + 2, paneSize / 2];
  const beneath = {
    left: Math.min(from, to) + (way < 0 ? indent : 0),
    top: y + drop,
    width: Math.abs(to - from) - indent,
  };
  return (
    <>
      <View style={[arrange.centre, centredOn(to, y, paneSize)]}>
        {isNew && (
          <Rays
            delay={WALK_MS * 0.6}
            size={paneSize * (stage.id === 'final' ? 3.4 : 2)}
          />
        )}
        <Pane {...STAGE_PANES[stage.id]} size={paneSize} />
      </View>
      {stage.questions.map(stone)}
      <View
        accessible
        aria-label={score ? `${name}, ${score}` : name}
        role="img"
        style={[styles.name, beneath]}
        testID={`tournament.leg.${stage.id}`}>
        <Copy
          centred
          colour={isNext ? 'glow' : 'linen'}
          variant={paneSize > 64 ? 'smallLabel' : 'tag'}>
          {name}
        </Copy>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stone: {
    backgroundColor: palette.vigil,
    borderColor: palette.ledge,
    borderRadius: radius.round,
    borderWidth: 2,
    flex: 1,
  },
  lit: {borderColor: palette.vellum},
  name: {position: 'absolute'},
});
