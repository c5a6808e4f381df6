import {StyleSheet, View} from 'react-native';
import Badge from '../../../../components/dragging/Badge';
import Draggable from '../../../../components/dragging/Draggable';
import {arrange} from '../../../../styles/arrange';
import {radius, space, target} from '../../../../styles/measures';
import {palette} from '../../../../styles/palette';

/** A piece of amber glass to tap or drag. Once placed it leaves a hollow, so that the others keep still. */
export default function Tile({filling, card, frameStyle, children}) {
  const frame = [styles.frame, frameStyle];
  if (filling.isPlaced(card)) {
    return (
      <View aria-hidden style={frame}>
        <View style={[styles.tile, styles.hollow]}>
          <View style={styles.unseen}>{children}</View>
        </View>
      </View>
    );
  }
  return (
    <Draggable
      aria-checked={undefined}
      frameStyle={frame}
      id={card.id}
      label={card.text}
      role="button"
      style={[
        arrange.centre,
        styles.tile,
        filling.missed === card ? styles.missed : styles.glass,
      ]}
      testID={`tile.${card.id}`}>
      {children}
      {filling.missed && filling.wanted === card && (
        <Badge kind="hinted" testID="filling.arrow" />
      )}
    </Draggable>
  );
}

const styles = StyleSheet.create({
  frame: {padding: space.xs},
  tile: {
    borderRadius: radius.inset,
    borderWidth: 2,
    flexGrow: 1,
    minHeight: target.least,
  },
  glass: {
    backgroundColor: palette.glow,
    borderColor: palette.lead,
    boxShadow: `inset 0px -16px 16px -8px ${palette.amber}, 0px 3px 0px ${palette.bronze}`,
  },
  missed: {
    backgroundColor: palette.mist,
    borderColor: palette.stone,
    borderStyle: 'dashed',
  },
  hollow: {
    backgroundColor: palette.ledge,
    borderColor: palette.ledge,
    opacity: 0.5,
  },
  unseen: {opacity: 0},
});
