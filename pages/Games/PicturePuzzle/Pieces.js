import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/dragging/Badge';
import DragArea from '../../../components/dragging/DragArea';
import DropSpot from '../../../components/dragging/DropSpot';
import AfterFirstFrame from '../../../components/layout/AfterFirstFrame';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';
import Arrival from './Arrival';
import Fragment from './Fragment';
import LoosePiece, {CORNER} from './LoosePiece';

/** Set pieces join up into the window. Each loose one lies in a hollow, where another can be dropped. */
export default function Pieces({cut, pieces}) {
  const {order, lastSwap, hinted, isPeeking, swap} = pieces;
  const cells = order.map((piece, cell) => ({piece, cell}));
  const set = cells.filter(({piece, cell}) => piece === cell);
  const loose = cells.filter(({piece, cell}) => piece !== cell);
  const at = cell => [styles.cell, cut.boxOf(cell)];
  return (
    <DragArea
      isSwapping
      onDrop={swap}
      style={[arrange.fill, isPeeking && styles.unseen]}>
      <AfterFirstFrame>
        {loose.map(({piece, cell}) => (
          <DropSpot
            aria-hidden
            id={piece}
            key={cell}
            style={[at(cell), styles.hollow]}
            tabIndex={-1}
          />
        ))}
      </AfterFirstFrame>
      {set.map(({piece}) => (
        <View key={piece} style={at(piece)} testID={`puzzle.set.${piece}`}>
          <Arrival cell={piece} cut={cut} lastSwap={lastSwap} piece={piece}>
            <Fragment cut={cut} piece={piece} />
          </Arrival>
        </View>
      ))}
      {loose.map(({piece, cell}) => (
        <LoosePiece
          cell={cell}
          cut={cut}
          frameStyle={at(cell)}
          hinted={hinted}
          key={`${piece}.${cell}`}
          lastSwap={lastSwap}
          piece={piece}
        />
      ))}
      {hinted !== undefined && (
        <View style={[at(hinted), styles.pointer]}>
          <Badge kind="hinted" testID="windows.hint" />
        </View>
      )}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  cell: {position: 'absolute'},
  hollow: {backgroundColor: palette.vigil, borderRadius: CORNER},
  pointer: {marginTop: 10, pointerEvents: 'none'},
  unseen: {opacity: 0},
});
