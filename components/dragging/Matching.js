import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import {useHasLargeText} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import CardFace from './CardFace';
import PlaceRows from './PlaceRows';
import Socket from './Socket';

function Pair({place, card}) {
  const isRow = !useHasLargeText();
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <View style={isRow && arrange.fill}>
        <CardFace card={place.target} colour="linen" />
      </View>
      <View style={isRow && arrange.fill}>
        <Socket empty={<Icon colour="ledge" name="question-mark" />} isDark>
          {card && <CardFace card={card} />}
        </Socket>
      </View>
    </View>
  );
}

const besideTarget = cell => <Pair {...cell} />;

/**
 * Each item's `target`, `{text, imageKey | emblem}`, with room for its card
 * beside it. PlaceRows' props give it another look.
 */
export default function Matching(props) {
  return (
    <PlaceRows
      columns={1}
      labelOf={({place}) => place.target.text}
      renderPlace={besideTarget}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pair: {
    backgroundColor: palette.nave,
    borderRadius: radius.inset,
    flexGrow: 1,
    gap: space.xs,
    padding: space.xs,
  },
  row: {flexDirection: 'row'},
});
