import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import {radius, shadow} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Letters from './Letters';
import Quarries from './Quarries';
import Ribbon from './Ribbon';
import {useStroke} from './useStroke';

const FRAME = 4;

/** A leaded window of letters, at most `width` across. */
export default function LetterGrid({round, hunt, width}) {
  const {side} = round;
  const cellSize = Math.floor((width - 2 * FRAME) / side);
  const grid = {side, cellSize};
  const {pan, pressed, stroke} = useStroke({
    ...grid,
    enabled: !hunt.isComplete,
    onStroke: hunt.stroke,
  });
  const chosen = stroke ?? hunt.run;
  return (
    <GestureHandlerRootView
      style={[styles.frame, hunt.isComplete && styles.shining]}>
      <GestureDetector gesture={pan}>
        <View
          collapsable={false}
          style={{height: side * cellSize, width: side * cellSize}}>
          <Quarries side={side} />
          {hunt.found.map(word => (
            <Ribbon
              cells={word.cells}
              colour={word.hue}
              key={word.id}
              {...grid}
            />
          ))}
          {chosen.length > 0 && (
            <Ribbon cells={chosen} colour="amber" {...grid} />
          )}
          <Letters
            cellSize={cellSize}
            chosen={chosen}
            hunt={hunt}
            pressed={stroke ? null : pressed}
            round={round}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...shadow.lift,
    alignSelf: 'center',
    borderColor: palette.lead,
    borderRadius: radius.inset,
    borderWidth: FRAME,
    overflow: 'hidden',
  },
  shining: {
    boxShadow: `0px 0px 0px 3px ${palette.amber}, 0px 0px 18px 6px ${palette.glow}`,
  },
});
