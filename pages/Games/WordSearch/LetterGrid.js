import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Tappable from '../../../components/buttons/Tappable';
import {useLanguage} from '../../../data/Store/hooks';
import {pointOf} from '../../../logic/games/letterGrid';
import {inRowsOf} from '../../../logic/lists';
import {radius, shadow} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {fonts} from '../../../styles/type';
import Quarries from './Quarries';
import Ribbon from './Ribbon';
import {useStroke} from './useStroke';

const FRAME = 4;

const Cell = memo(function LetterCell({
  cell,
  letter,
  side,
  fontSize,
  isChosen,
  isFound,
  isHinted,
  disabled,
  onTap,
}) {
  const {t} = useLanguage();
  const {x, y} = pointOf(cell, side);
  const isOnRibbon = isFound && !isChosen && !isHinted;
  return (
    <Tappable
      aria-checked={isChosen}
      disabled={disabled}
      label={t(`games.word-search.${isHinted ? 'ringedCell' : 'cell'}`, {
        letter,
        row: y + 1,
        column: x + 1,
      })}
      onPress={() => onTap(cell)}
      role="checkbox"
      style={[styles.cell, isHinted && styles.hinted]}
      testID={`search.cell.${cell}`}>
      <Text
        allowFontScaling={false}
        style={[styles.letter, isOnRibbon && styles.onRibbon, {fontSize}]}>
        {letter}
      </Text>
    </Tappable>
  );
});

/** A leaded window of letters, at most `width` across. */
export default function LetterGrid({round: {side, letters}, hunt, width}) {
  const cellSize = Math.floor((width - 2 * FRAME) / side);
  const grid = {side, cellSize};
  const {pan, stroke, tap} = useStroke({
    ...grid,
    enabled: !hunt.isComplete,
    onStroke: hunt.stroke,
    onTap: hunt.tap,
  });
  const chosen = stroke ?? hunt.run;
  const found = hunt.found.flatMap(word => word.cells);
  const cells = letters.map((letter, cell) => (
    <Cell
      cell={cell}
      disabled={hunt.isComplete}
      fontSize={6 + cellSize * 0.38}
      isChosen={chosen.includes(cell)}
      isFound={found.includes(cell)}
      isHinted={hunt.hinted?.cells[0] === cell && !chosen.includes(cell)}
      key={cell}
      letter={letter}
      onTap={tap}
      side={side}
    />
  ));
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
          {inRowsOf(side, cells).map((row, index) => (
            <View key={index} style={styles.row}>
              {row}
            </View>
          ))}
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
  row: {flex: 1, flexDirection: 'row'},
  cell: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  hinted: {
    backgroundColor: palette.glow,
    borderRadius: radius.round,
    boxShadow: `inset 0px 0px 0px 3px ${palette.bronze}, 0px 0px 10px 3px ${palette.amber}`,
  },
  letter: {
    color: palette.lead,
    fontFamily: fonts.strong,
    includeFontPadding: false,
  },
  onRibbon: {color: palette.white},
});
