import {StyleSheet, View} from 'react-native';
import Picture from '../../../../components/pictures/Picture';
import {library} from '../../../../data/Library';
import {space} from '../../../../styles/measures';

const WIDTHS = [68, 96, 68];

/** Three of the round's saints, as a triptych. */
export default function SaintsKeepsake({round}) {
  return (
    <View style={styles.triptych}>
      {round.saintIds.slice(-WIDTHS.length).map((id, i) => (
        <Picture
          imageKey={library.get('saints', id).imageKey}
          key={id}
          thumbnail
          width={WIDTHS[i]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  triptych: {alignItems: 'flex-end', flexDirection: 'row', gap: space.s},
});
