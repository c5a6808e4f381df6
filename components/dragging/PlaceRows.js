import {StyleSheet, View} from 'react-native';
import {inRowsOf} from '../../logic/lists';
import {space} from '../../styles/measures';
import Place from './Place';

/**
 * A puzzle's places in equal columns, a short last row centred. `labelOf` and
 * `renderPlace` are given `{place, number, card, isHinted}`.
 */
export default function PlaceRows({
  placing,
  columns,
  gap = space.s,
  rowStyle,
  labelOf,
  renderPlace,
}) {
  const cells = placing.places.map((place, index) => ({
    place,
    number: index + 1,
    card: placing.cardAt(place),
    isHinted: placing.hinted === place,
  }));
  const share = {padding: gap / 2, width: `${100 / columns}%`};
  return (
    <View style={[styles.rows, {margin: -gap / 2}]}>
      {inRowsOf(columns, cells).map((row, index) => (
        <View key={index} style={[styles.row, rowStyle]}>
          {row.map(cell => (
            <View
              key={cell.place.id}
              style={[share, cell.isHinted && styles.raised]}>
              <Place
                label={labelOf(cell)}
                place={cell.place}
                placing={placing}
                style={styles.place}>
                {renderPlace(cell)}
              </Place>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {alignSelf: 'stretch'},
  row: {flexDirection: 'row', justifyContent: 'center'},
  place: {flexGrow: 1},
  raised: {zIndex: 1},
});
