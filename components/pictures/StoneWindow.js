import {StyleSheet, View} from 'react-native';
import {pictureSource} from '../../data/Library/images';
import Backdrop from './Backdrop';
import Bitmap from './Bitmap';

/** The surround is drawn 880 by 1040 around a picture of 800 by 1000. */
export const SURROUND_RATIO = 1040 / 880;

/** A picture set in its stone surround. `style` gives its width or its height. */
export default function StoneWindow({imageKey, isDark, style}) {
  return (
    <View style={[styles.surround, style]}>
      <Backdrop name={isDark ? 'surround-dark' : 'surround'} />
      <Bitmap source={pictureSource(imageKey)} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  surround: {aspectRatio: 1 / SURROUND_RATIO},
  picture: {
    bottom: 0,
    height: '96.15%',
    left: '4.55%',
    position: 'absolute',
    width: '90.9%',
  },
});
