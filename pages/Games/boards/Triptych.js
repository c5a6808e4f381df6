import {StyleSheet, View} from 'react-native';
import Picture from '../../../components/pictures/Picture';
import {space} from '../../../styles/measures';

const WIDTHS = {1: [140], 2: [110, 110], 3: [68, 96, 68]};

/** The last three of a round's windows, side by side. Fewer stand larger. */
export default function Triptych({imageKeys}) {
  const shown = imageKeys.slice(-3);
  return (
    <View style={styles.triptych}>
      {shown.map((imageKey, i) => (
        <Picture
          imageKey={imageKey}
          key={imageKey}
          thumbnail={shown.length === 3}
          width={WIDTHS[shown.length][i]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  triptych: {alignItems: 'flex-end', flexDirection: 'row', gap: space.s},
});
