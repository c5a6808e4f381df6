import {StyleSheet, Text, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';
import {fonts} from '../../styles/type';
import Backdrop from './Backdrop';

/** A letter or two, illuminated on a pane. It is a picture, so it keeps its size. */
export default function Initial({letters, width, hue = 'violet'}) {
  const fontSize = width * (letters.length > 1 ? 0.28 : 0.46);
  return (
    <View aria-hidden style={[arrange.centre, {width, height: width * 1.2}]}>
      <Backdrop name={`initial-${hue}`} />
      <Text
        allowFontScaling={false}
        style={[styles.letters, {color: palette[hue], fontSize}]}>
        {letters}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  letters: {fontFamily: fonts.serif, includeFontPadding: false},
});
