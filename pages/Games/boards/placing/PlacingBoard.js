import {StyleSheet, View} from 'react-native';
import DragArea from '../../../../components/dragging/DragArea';
import DragScroller from '../../../../components/dragging/DragScroller';
import Hand from '../../../../components/dragging/Hand';
import PlacingNote from '../../../../components/dragging/PlacingNote';
import Settle from '../../../../components/dragging/Settle';
import Card from '../../../../components/layout/Card';
import Backdrop from '../../../../components/pictures/Backdrop';
import {arrange} from '../../../../styles/arrange';
import {space} from '../../../../styles/measures';
import {palette} from '../../../../styles/palette';
import Progress from './Progress';
import Tray from './Tray';
import {useStage} from './useStage';

/**
 * Places that scroll in the nave, and a tray of cards that stays put. `words`
 * go to the PlacingNote. When `isOrdered`, the next place is kept in view.
 */
export default function PlacingBoard({
  turn,
  words,
  handSize,
  renderCard,
  peek,
  isOrdered,
  children,
}) {
  const {placing} = turn;
  const {isBeside, isShort, hasLargeText, handColumns} = useStage();
  const size = hasLargeText
    ? Math.ceil(handSize / (isShort ? 4 : 2))
    : handSize;
  const waiting = placing.hand(size).filter(card => !placing.isPlaced(card));
  // With only one card to choose, a tap on its place is enough.
  const offered = waiting.length === 1 ? waiting[0] : placing.missed;
  // A large prompt scrolls with the places, so they wait until it has been acted on.
  const isReading = hasLargeText && !placing.places.some(placing.cardAt);
  const upcoming = isOrdered && !isReading ? placing.upcoming : undefined;
  const note = <PlacingNote placing={placing} {...words} />;
  return (
    <DragArea
      offeredId={offered?.id}
      onDrop={placing.drop}
      style={[styles.board, isBeside && styles.beside]}>
      <Backdrop name="nave" />
      {placing.isComplete && (
        <Settle scale={0.8} style={arrange.backdrop}>
          <View style={styles.rays}>
            <Backdrop name="sunburst" />
          </View>
        </Settle>
      )}
      <View style={arrange.fill}>
        <Progress peek={peek} turn={turn} />
        <DragScroller
          contentContainerStyle={styles.stage}
          shownId={(placing.hinted ?? upcoming)?.id}
          testID="placing.stage">
          {hasLargeText && <Card style={styles.note}>{note}</Card>}
          {children}
        </DragScroller>
      </View>
      <Tray note={!hasLargeText && note} turn={turn}>
        <Hand
          columns={Math.min(size, handColumns)}
          placing={placing}
          renderCard={renderCard}
          size={size}
        />
      </Tray>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  board: {backgroundColor: palette.nave, flex: 1},
  beside: {flexDirection: 'row'},
  rays: {flex: 1, opacity: 0.4},
  stage: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.l,
    justifyContent: 'center',
    paddingBottom: space.m,
    paddingHorizontal: space.m,
    paddingTop: space.l,
  },
  note: {alignSelf: 'stretch', padding: space.s},
});
