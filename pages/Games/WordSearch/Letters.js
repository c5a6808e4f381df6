import {memo, useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {takeTap} from '../../../components/buttons/taps';
import {useLanguage} from '../../../data/Store/hooks';
import {range} from '../../../logic/lists';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {fonts} from '../../../styles/type';

// There are up to a hundred, so each is one Text, not a Text in a Tappable.
const Cell = memo(function LetterCell({
  cell,
  letter,
  place,
  state,
  size,
  onTap,
}) {
  const {t} = useLanguage();
  const remark = ['chosen', 'ringed'].includes(state)
    ? `, ${t(`games.word-search.${state}`)}`
    : '';
  return (
    <Text
      allowFontScaling={false}
      aria-disabled={!onTap}
      aria-label={`${letter}, ${place}${remark}`}
      onPress={onTap && (event => takeTap(event) && onTap(cell))}
      role="button"
      style={[styles.letter, styles[state], size]}
      testID={`search.cell.${cell}`}>
      {letter}
    </Text>
  );
});

/** The grid's letters. `chosen` lists the cells under the finger or the first tap. */
export default function Letters({
  round: {side, letters},
  hunt,
  chosen,
  pressed,
  cellSize,
}) {
  const {t} = useLanguage();
  const [rows, columns] = useMemo(
    () =>
      ['row', 'column'].map(axis =>
        range(side).map(i => t(`games.word-search.${axis}`, {number: i + 1})),
      ),
    [side, t],
  );
  const size = useMemo(
    () => ({fontSize: 6 + cellSize * 0.38, lineHeight: cellSize}),
    [cellSize],
  );
  const found = hunt.found.flatMap(word => word.cells);
  const stateOf = cell =>
    (cell === pressed && 'pressed') ||
    (chosen.includes(cell) && 'chosen') ||
    (hunt.hinted?.cells[0] === cell && 'ringed') ||
    (found.includes(cell) && 'found');

  return rows.map((row, y) => (
    <View key={y} style={styles.row}>
      {columns.map((column, x) => {
        const cell = y * side + x;
        return (
          <Cell
            cell={cell}
            key={x}
            letter={letters[cell]}
            onTap={hunt.isComplete ? undefined : hunt.tap}
            place={`${row}, ${column}`}
            size={size}
            state={stateOf(cell)}
          />
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  letter: {
    color: palette.lead,
    flex: 1,
    fontFamily: fonts.strong,
    includeFontPadding: false,
    textAlign: 'center',
  },
  pressed: {backgroundColor: palette.glow, borderRadius: radius.round},
  found: {color: palette.white},
  ringed: {
    backgroundColor: palette.glow,
    borderRadius: radius.round,
    boxShadow: `0px 0px 0px 3px ${palette.bronze}, 0px 0px 10px 5px ${palette.amber}`,
  },
});
