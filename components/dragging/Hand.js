import {StyleSheet, View} from 'react-native';
import {radius, space, target} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Badge from './Badge';
import CardFace from './CardFace';
import Draggable from './Draggable';
import Settle from './Settle';

const plainFace = card => <CardFace card={card} />;

/** The cards to place, `size` at a time. Once the pack runs out, each leaves a tick behind. */
export default function Hand({placing, size, columns, renderCard = plainFace}) {
  // One wrapping row, since a carried card can only rise above its own siblings.
  const slot = [styles.slot, {width: `${Math.floor(1000 / columns) / 10}%`}];
  return (
    <View style={styles.hand}>
      {placing.hand(size).map(card =>
        placing.isPlaced(card) ? (
          <View aria-hidden key={card.id} style={slot}>
            <View style={[styles.card, styles.gone]}>
              <View style={styles.unseen}>{renderCard(card)}</View>
              <Badge kind="gone" />
            </View>
          </View>
        ) : (
          <Draggable
            frameStyle={slot}
            id={card.id}
            key={card.id}
            style={styles.card}
            testID={`card.${card.id}`}>
            <Settle scale={0.9} style={styles.face}>
              {renderCard(card)}
            </Settle>
          </Draggable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hand: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -space.xs,
  },
  slot: {padding: space.xs},
  card: {flexGrow: 1, minHeight: target.least},
  face: {flexGrow: 1},
  gone: {
    backgroundColor: palette.mist,
    borderRadius: radius.inset,
    justifyContent: 'center',
    padding: 3,
  },
  unseen: {opacity: 0},
});
