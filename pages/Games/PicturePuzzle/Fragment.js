import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Bitmap from '../../../components/pictures/Bitmap';
import {pictureSource} from '../../../data/Library/images';

/** The window, placed so that its parent crops it to one piece, less an `inset` on each side. */
function Fragment({cut, piece, inset = 0}) {
  const {left, top} = cut.boxOf(piece, inset);
  return (
    <Bitmap
      resizeMode="stretch"
      source={pictureSource(cut.imageKey)}
      style={[styles.window, {left: -left, top: -top}]}
      {...cut.whole}
    />
  );
}

export default memo(Fragment);

const styles = StyleSheet.create({
  window: {pointerEvents: 'none', position: 'absolute'},
});
