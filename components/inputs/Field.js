import {StyleSheet, TextInput, View} from 'react-native';
import {radius, space, target} from '../../styles/measures';
import {palette} from '../../styles/palette';
import {typeScale} from '../../styles/type';
import Icon from '../pictures/Icon';

export default function Field({icon, label, ...inputProps}) {
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        // The selection menu can start a web search, which would bypass the gate.
        contextMenuHidden
        maxFontSizeMultiplier={2}
        placeholder={label}
        placeholderTextColor={palette.slate}
        style={styles.input}
        {...inputProps}
      />
      <Icon name={icon} style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  icon: {left: space.l, pointerEvents: 'none', position: 'absolute'},
  input: {
    backgroundColor: palette.white,
    borderColor: palette.stone,
    borderRadius: radius.card,
    borderWidth: 1.5,
    color: palette.lead,
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    minHeight: target.main,
    paddingLeft: target.least,
    paddingRight: space.l,
  },
});
