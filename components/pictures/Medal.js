import {StyleSheet, View} from 'react-native';
import AfterFirstFrame from '../layout/AfterFirstFrame';
import Backdrop from './Backdrop';
import Drawing from './Drawing';

const HUES = {
  stars: 'ruby',
  streak: 'sapphire',
  stories: 'emerald',
  games: 'amber',
  lessons: 'violet',
  prayers: 'teal',
};

/** Glass when earned, carved stone when locked. */
export default function Medal({medal, isEarned, size}) {
  return (
    <View
      style={[
        styles.medal,
        {width: size, height: size * 1.06, paddingTop: size * 0.23},
      ]}>
      <AfterFirstFrame>
        <Backdrop
          name={`medal-${isEarned ? HUES[medal.criterionType] : 'stone'}`}
        />
        <Drawing
          name={`${isEarned ? 'emblem' : 'stone'}-${medal.emblem}`}
          width={size * 0.46}
        />
      </AfterFirstFrame>
    </View>
  );
}

const styles = StyleSheet.create({medal: {alignItems: 'center'}});
