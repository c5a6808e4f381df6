import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Emblem from '../pictures/Emblem';
import Picture from '../pictures/Picture';
import Copy from '../text/Copy';

/** A card's `imageKey` or `emblem`, if it has one, over its `text`, or beside it when `isRow`. */
export default function CardFace({card, isRow, pictureWidth = 64, colour}) {
  const {imageKey, emblem, text} = card;
  return (
    <View style={[arrange.centre, styles.face, isRow && styles.row]}>
      {imageKey ? (
        <Picture imageKey={imageKey} thumbnail width={pictureWidth} />
      ) : (
        emblem && <Emblem name={emblem} size={pictureWidth} />
      )}
      <Copy
        centred
        colour={colour}
        style={isRow ? arrange.fill : styles.text}
        variant={pictureWidth > 140 ? 'label' : 'tag'}>
        {text}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {alignSelf: 'stretch', flexGrow: 1, gap: space.xs, padding: 3},
  row: {flexDirection: 'row'},
  text: {maxWidth: '100%'},
});
