import {StyleSheet} from 'react-native';
import DragArea from './DragArea';
import Draggable from './Draggable';

/** A card that nobody can see or reach, which exercises the gesture libraries. */
export default function UnseenDrag() {
  return (
    <DragArea style={styles.unseen}>
      <Draggable aria-hidden disabled />
    </DragArea>
  );
}

const styles = StyleSheet.create({
  unseen: {opacity: 0, pointerEvents: 'none', position: 'absolute'},
});
