import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useScreen} from '../../../components/layout/useScreen';
import Pane from '../../../components/pictures/Pane';
import {space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {hueAt} from '../boards/LitPanes';

const GAP = 2;

/** A small arch for each question, glazed once it has been answered. */
export default function PaneRow({questions, litCount}) {
  const room = useScreen().columnWidth - 2 * space.l;
  const size = Math.min(38, Math.floor(room / questions.length) - GAP);
  const arch = {
    width: size,
    height: size,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
  };

  function mark({id, emblem}, index) {
    if (index >= litCount) {
      return (
        <View
          key={id}
          style={[styles.empty, arch, index === litCount && styles.current]}
        />
      );
    }
    const pane = (
      <Pane emblem={emblem} hue={hueAt(index)} key={id} size={size} />
    );
    return index === litCount - 1 ? (
      <Settle key={id} scale={1.8}>
        {pane}
      </Settle>
    ) : (
      pane
    );
  }

  return (
    <View aria-hidden style={styles.row}>
      {questions.map(mark)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GAP},
  empty: {
    backgroundColor: palette.mist,
    borderColor: palette.ledge,
    borderRadius: 3,
    borderWidth: 1.2,
  },
  current: {
    backgroundColor: palette.amber,
    borderColor: palette.lead,
    borderWidth: 2,
  },
});
