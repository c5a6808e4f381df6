import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {DragContext} from '../../../../components/dragging/context';
import DropSpot from '../../../../components/dragging/DropSpot';
import {useLanguage} from '../../../../data/Store/hooks';
import {palette} from '../../../../styles/palette';

/** A hollow that waits for a Tile. A tap lights it, or drops in the tile that is held. */
export default function Gap({filling, place, number, style}) {
  const {t} = useLanguage();
  const {heldId, drop} = useContext(DragContext);
  const isLit = filling.aim === place;
  return (
    <DropSpot
      id={place.id}
      label={t(isLit ? 'games.filling.litGap' : 'games.filling.gap', {number})}
      onPress={() =>
        heldId === null ? filling.aimAt(place.id) : drop(heldId, place.id)
      }
      overStyle={styles.over}
      style={[styles.gap, style, isLit && styles.lit]}
      testID={`gap.${place.id}`}
    />
  );
}

const styles = StyleSheet.create({
  gap: {
    backgroundColor: palette.mist,
    borderColor: palette.stone,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  lit: {
    backgroundColor: palette.honey,
    borderColor: palette.bronze,
    borderStyle: 'solid',
    boxShadow: `0px 0px 10px 2px ${palette.amber}`,
  },
  over: {backgroundColor: palette.amber},
});
