import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {pointOf} from '../../../logic/games/letterGrid';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** A strip of coloured glass behind a run of letters. */
export default function Ribbon({cells, colour, side, cellSize}) {
  const [from, to] = [cells[0], cells.at(-1)].map(cell => pointOf(cell, side));
  const [across, down] = [to.x - from.x, to.y - from.y];
  const height = cellSize * 0.82;
  const width = Math.hypot(across, down) * cellSize + height;
  const place = {
    height,
    left: ((from.x + to.x + 1) * cellSize - width) / 2,
    top: ((from.y + to.y + 1) * cellSize - height) / 2,
    transform: [{rotate: `${Math.atan2(down, across)}rad`}],
    width,
  };
  return (
    <View style={[styles.ribbon, place]}>
      <Settle
        scale={1.12}
        style={[styles.glass, {backgroundColor: palette[colour]}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {pointerEvents: 'none', position: 'absolute'},
  glass: {
    borderColor: palette.lead,
    borderRadius: radius.round,
    borderWidth: 2,
    boxShadow: `inset 0px 0px 6px 1px ${palette.white}66`,
    flex: 1,
  },
});
