import {StyleSheet, View} from 'react-native';
import {useScreen} from '../../../components/layout/useScreen';
import Backdrop from '../../../components/pictures/Backdrop';
import Picture from '../../../components/pictures/Picture';

/** All five decades, around the window of the round's mystery. */
export default function WholeRosary({round}) {
  const width = Math.min(220, useScreen().height / 4);
  return (
    <View
      style={[
        styles.rosary,
        {width, height: width * 1.6, paddingTop: width * 0.15},
      ]}>
      <Backdrop name="rosary" />
      <Picture imageKey={round.mystery.imageKey} width={width * 0.48} />
    </View>
  );
}

const styles = StyleSheet.create({rosary: {alignItems: 'center'}});
