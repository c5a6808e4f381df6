import {useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {glide} from '../../../components/layout/motion';
import {useStillness} from '../../../components/layout/useStillness';
import Backdrop from '../../../components/pictures/Backdrop';
import Picture from '../../../components/pictures/Picture';
import {arrange} from '../../../styles/arrange';
import Rays from '../boards/Rays';
import {CLUE_PANES} from './logic';

const FADE_MS = 500;

function Veil({name, isLifted, duration}) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isLifted) {
      const fading = glide(opacity, 0, duration);
      fading.start();
      return () => fading.stop();
    }
  }, [duration, isLifted, opacity]);
  return (
    <Animated.View
      style={[arrange.backdrop, {opacity}]}
      testID={`guess.veil.${name}`}>
      <Backdrop name={`veil-${name}`} />
    </Animated.View>
  );
}

/** A portrait behind plain glass. The clues `asked` clear their panes; the face waits for the answer. */
export default function VeiledWindow({imageKey, width, asked, isAnswered}) {
  const isStill = useStillness();
  return (
    <View style={arrange.centre}>
      {isAnswered && <Rays delay={FADE_MS} size={width * 2} />}
      <Picture imageKey={imageKey} width={width} />
      {Object.entries(CLUE_PANES).map(([kind, {hue}]) => (
        <Veil
          duration={isStill ? 150 : FADE_MS}
          isLifted={isAnswered || asked.includes(kind)}
          key={kind}
          name={hue}
        />
      ))}
      <Veil
        duration={isStill ? 150 : 2 * FADE_MS}
        isLifted={isAnswered}
        name="face"
      />
    </View>
  );
}
