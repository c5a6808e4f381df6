import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import Copy from '../text/Copy';
import Tappable from './Tappable';
import {TONE_INKS, toneSurfaces} from './tones';

/** One choice among a few. Each of `choices` is `{id, text}`. */
export default function Chips({choices, chosen, onChoose, testID, style}) {
  return (
    <View role="radiogroup" style={[styles.chips, style]}>
      {choices.map(({id, text}) => {
        const tone = id === chosen ? 'teal' : 'light';
        return (
          <Tappable
            aria-checked={id === chosen}
            key={id}
            onPress={() => onChoose(id)}
            role="radio"
            style={[arrange.centre, styles.chip, toneSurfaces[tone]]}
            testID={`${testID}.${id}`}>
            <Copy centred colour={TONE_INKS[tone]} variant="smallLabel">
              {text}
            </Copy>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {
    borderRadius: target.least / 2,
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: target.least,
    minWidth: target.least,
    paddingHorizontal: space.m,
  },
});
