import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Book from './Book';

/** A book on the shelf, or its numbered gap. It is laid out lying down, then stood on end. */
export default function ShelfSlot({place, number, card, showsName, shape}) {
  const {length, thickness, isUpright} = shape;
  const lying = {width: length, minHeight: thickness};
  const spine = [lying, isUpright && styles.stood];
  const level = isUpright && styles.level;
  return (
    <View style={[arrange.centre, isUpright && {height: length}]}>
      {card ? (
        <View style={spine}>
          <Settle scale={1.15} style={styles.book}>
            <Book book={card} emblemStyle={level} length={length} />
          </Settle>
        </View>
      ) : (
        <View style={[spine, styles.gap]}>
          <Copy
            centred
            colour="glow"
            style={[styles.number, level]}
            variant="name">
            {number}
          </Copy>
          {showsName && (
            <Copy centred colour="linen" style={arrange.fill} variant="caption">
              {place.text}
            </Copy>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stood: {position: 'absolute', transform: [{rotate: '90deg'}]},
  level: {transform: [{rotate: '-90deg'}]},
  book: {flexGrow: 1},
  gap: {
    alignItems: 'center',
    backgroundColor: palette.nave,
    borderColor: palette.stone,
    borderRadius: 8,
    borderStyle: 'dashed',
    borderWidth: 1.5,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
  number: {minWidth: 26},
});
