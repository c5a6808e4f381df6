import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Badge from '../../../components/dragging/Badge';
import {arrange} from '../../../styles/arrange';
import Arrival from './Arrival';
import Fragment from './Fragment';
import LoosePiece, {LiftedPiece} from './LoosePiece';
import {useCarrying} from './useCarrying';

/** Set pieces join up into the window. Any two loose ones can change places. */
export default function Pieces({cut, pieces}) {
  const {order, lastSwap, hinted, isPeeking, swap} = pieces;
  const cells = order.map((piece, cell) => ({cut, piece, cell}));
  const set = cells.filter(({piece, cell}) => piece === cell);
  const loose = cells.filter(({piece, cell}) => piece !== cell);
  const {drag, held, over, tap} = useCarrying({cut, loose, onSwap: swap});
  const lifted = loose.find(({piece}) => piece === held);

  function renderPiece(placed) {
    const {piece, cell} = placed;
    return (
      <Arrival {...placed} key={`${piece}.${cell}`} lastSwap={lastSwap}>
        {piece === cell ? (
          <View
            style={[styles.set, cut.boxOf(cell)]}
            testID={`puzzle.set.${piece}`}>
            <Fragment cut={cut} piece={piece} />
          </View>
        ) : (
          <LoosePiece
            {...placed}
            isAimedAt={piece === over}
            isHeld={piece === held}
            isHinted={[piece, cell].includes(hinted)}
            onPress={() => tap(piece)}
          />
        )}
      </Arrival>
    );
  }

  return (
    <GestureHandlerRootView style={[arrange.fill, isPeeking && styles.unseen]}>
      <GestureDetector gesture={drag.pan}>
        <View collapsable={false} style={arrange.fill}>
          {[...set, ...loose].map(renderPiece)}
          {lifted && <LiftedPiece {...lifted} drag={drag} key={held} />}
          {hinted !== undefined && (
            <View style={[styles.pointer, cut.boxOf(hinted)]}>
              <Badge kind="hinted" testID="windows.hint" />
            </View>
          )}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  set: {overflow: 'hidden', pointerEvents: 'none', position: 'absolute'},
  pointer: {marginTop: 10, pointerEvents: 'none', position: 'absolute'},
  unseen: {opacity: 0},
});
