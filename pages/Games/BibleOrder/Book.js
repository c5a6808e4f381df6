import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Emblem from '../../../components/pictures/Emblem';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {bindingOf} from './bindings';

/** About what a letter takes of the spine, and what the bands and emblem take together. */
const [LETTER, TRIM] = [8.6, 60];

/** A spine `length` long, lying down. A long word takes the emblem's room. */
export default function Book({book: {id, text}, length, emblemStyle}) {
  const {colour, emblem} = bindingOf(id);
  const letter = useHasLargeText() ? 2 * LETTER : LETTER;
  const longest = Math.max(...text.split(' ').map(word => word.length));
  const isRoomy = text.length * letter * 1.2 + TRIM <= length;
  return (
    <View style={[styles.spine, {backgroundColor: palette[colour]}]}>
      <View style={styles.band} />
      {longest * letter + TRIM <= length && (
        <View style={[arrange.centre, styles.roundel, emblemStyle]}>
          <Emblem name={emblem} size={26} />
        </View>
      )}
      <Copy
        centred
        colour="white"
        style={arrange.fill}
        variant={isRoomy ? 'smallLabel' : 'tag'}>
        {text}
      </Copy>
      <View style={styles.band} />
    </View>
  );
}

const styles = StyleSheet.create({
  spine: {
    alignItems: 'center',
    borderColor: palette.lead,
    borderRadius: 8,
    borderWidth: 1.5,
    // The round of the spine.
    boxShadow: `inset 0px 7px 6px -4px ${palette.white}66, inset 0px -8px 8px -4px ${palette.lead}88`,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 3,
  },
  band: {
    alignSelf: 'stretch',
    borderColor: palette.amber,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    width: 5,
  },
  roundel: {
    backgroundColor: palette.vellum,
    borderColor: palette.amber,
    borderRadius: radius.round,
    borderWidth: 1.5,
    height: 34,
    width: 34,
  },
});
