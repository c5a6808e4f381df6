import {StyleSheet, View} from 'react-native';
import Bitmap from '../../../components/pictures/Bitmap';
import {pictureSource} from '../../../data/Library/images';

/** One piece's share of the window. It fills its parent. */
export default function Fragment({cut, piece, style}) {
  const {left, top} = cut.boxOf(piece);
  return (
    <View style={[styles.fragment, style]}>
      <Bitmap
        resizeMode="stretch"
        source={pictureSource(cut.imageKey)}
        style={[styles.window, {left: -left, top: -top}]}
        {...cut.whole}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fragment: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
  window: {position: 'absolute'},
});
