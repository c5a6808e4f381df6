import {StyleSheet, View} from 'react-native';
import {space} from '../../styles/measures';
import AfterFirstFrame from '../layout/AfterFirstFrame';
import {useScreen} from '../layout/useScreen';
import Drawing from '../pictures/Drawing';
import StoneWindow, {SURROUND_RATIO} from '../pictures/StoneWindow';

/** A Reader's picture between two lancets. `share` is how much of a phone's height it takes. */
export default function NaveWindow({
  imageKey,
  share = 0.38,
  widthShare = 0.64,
}) {
  const {width, height, isWide} = useScreen();
  const size = Math.min(
    width * widthShare,
    380,
    (height * (isWide ? 0.7 : share)) / SURROUND_RATIO,
  );
  const lancet = (
    <AfterFirstFrame>
      <Drawing height={size * 0.78} name="lancet" width={size * 0.14} />
    </AfterFirstFrame>
  );
  return (
    <View style={styles.row}>
      {lancet}
      <StoneWindow imageKey={imageKey} isDark style={{width: size}} />
      {lancet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', flexDirection: 'row', gap: space.l},
});
