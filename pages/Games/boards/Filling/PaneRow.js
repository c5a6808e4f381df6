import {StyleSheet, View} from 'react-native';
import Settle from '../../../../components/dragging/Settle';
import Card from '../../../../components/layout/Card';
import {useScreen} from '../../../../components/layout/useScreen';
import Backdrop from '../../../../components/pictures/Backdrop';
import Drawing from '../../../../components/pictures/Drawing';
import Initial from '../../../../components/pictures/Initial';
import Pane from '../../../../components/pictures/Pane';
import {arrange} from '../../../../styles/arrange';
import {space} from '../../../../styles/measures';
import {hueAt} from '../LitPanes';

/** A `waiting` pane is dark, an `asking` one holds a question mark and a `lit` one its emblem. */
function PuzzlePane({state, emblem, hue, size, shines}) {
  return (
    <View style={[arrange.centre, {height: size, width: size}]}>
      {state === 'waiting' && (
        <Drawing name={`pane-${hue}`} style={styles.unlit} width={size} />
      )}
      {state === 'asking' && (
        <Initial hue={hue} letters="?" width={size / 1.2} />
      )}
      {state === 'lit' && (
        <Settle scale={0.7} style={arrange.centre}>
          {shines && (
            <Drawing name="sunburst" style={styles.light} width={size * 2.4} />
          )}
          <Pane emblem={emblem} hue={hue} size={size} />
        </Settle>
      )}
    </View>
  );
}

/** A window for each puzzle in the dark nave. They light up one by one. */
export default function PaneRow({puzzles, current, isLit, label}) {
  const {height, hasLargeText} = useScreen();
  const hasRoom = height >= 700 && !hasLargeText;
  const size = Math.min(220, (height - 500) / 3);
  const paneAt = index => ({
    emblem: puzzles[index].emblem,
    hue: hueAt(index),
    state: ['lit', isLit ? 'lit' : 'asking', 'waiting'][
      Math.sign(index - current) + 1
    ],
  });
  const lancet = hasRoom && (
    <Drawing height={size + 24} name="lancet" width={size / 4} />
  );
  return (
    <Card
      accessible
      aria-label={label}
      colour="nave"
      role="img"
      style={styles.nave}
      testID={`filling.puzzle.${puzzles[current].id}`}>
      <Backdrop name="nave" />
      {lancet}
      <View style={[styles.windows, hasRoom && styles.roomy]}>
        {hasRoom && <PuzzlePane shines size={size} {...paneAt(current)} />}
        <View style={arrange.tightRow}>
          {puzzles.map(({id}, index) => (
            <PuzzlePane key={id} size={38} {...paneAt(index)} />
          ))}
        </View>
      </View>
      {lancet}
    </Card>
  );
}

const styles = StyleSheet.create({
  nave: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    padding: 0,
  },
  windows: {alignItems: 'center', gap: space.s, paddingVertical: space.s},
  roomy: {paddingVertical: space.m},
  light: {position: 'absolute'},
  unlit: {opacity: 0.35},
});
