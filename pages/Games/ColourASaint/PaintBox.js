import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Card from '../../../components/layout/Card';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {inRowsOf} from '../../../logic/lists';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import {paints} from '../../../styles/paints';
import {palette} from '../../../styles/palette';

const NAMES = Object.keys(paints);

function Pot({name, isChosen, onChoose}) {
  const {t} = useLanguage();
  return (
    <Tappable
      aria-checked={isChosen}
      label={t(`games.colour-a-saint.paints.${name}`)}
      onPress={() => onChoose(name)}
      role="radio"
      style={[styles.pot, isChosen && styles.chosen]}
      testID={`colouring.paint.${name}`}>
      <View
        style={[arrange.centre, styles.paint, {backgroundColor: paints[name]}]}>
        {isChosen && (
          <View style={styles.tick}>
            <Icon colour="lead" name="check" size={18} />
          </View>
        )}
      </View>
    </Tappable>
  );
}

/** The paints, under the chosen one's name and a `prompt`. In few `rows` they scroll sideways. */
function PaintBox({paint, prompt, rows, onChoose}) {
  const {t} = useLanguage();
  return (
    <Card colour="vellum" style={styles.box}>
      <Copy
        aria-live="polite"
        centred
        colour="slate"
        style={styles.note}
        testID="colouring.note"
        variant="caption">
        <Copy variant="tag">{`${t(`games.colour-a-saint.paints.${paint}`)}. `}</Copy>
        {t(`games.colour-a-saint.prompts.${prompt}`)}
      </Copy>
      <ScrollView
        contentContainerStyle={styles.shelf}
        horizontal
        persistentScrollbar>
        <View aria-label={t('games.colour-a-saint.paintBox')} role="radiogroup">
          {inRowsOf(Math.ceil(NAMES.length / rows), NAMES).map(row => (
            <View key={row[0]} style={styles.row}>
              {row.map(name => (
                <Pot
                  isChosen={name === paint}
                  key={name}
                  name={name}
                  onChoose={onChoose}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

export default memo(PaintBox);

const styles = StyleSheet.create({
  box: {overflow: 'hidden', padding: 0},
  note: {paddingHorizontal: space.s, paddingTop: space.s},
  shelf: {flexGrow: 1, justifyContent: 'center', padding: space.xs},
  row: {flexDirection: 'row'},
  pot: {height: target.least, padding: space.xs, width: target.least},
  chosen: {padding: 0},
  paint: {
    borderColor: palette.lead,
    borderRadius: radius.round,
    borderWidth: 2.5,
    boxShadow: `inset 2px 4px 4px -1px ${palette.white}80`,
    flex: 1,
  },
  tick: {
    backgroundColor: palette.white,
    borderRadius: radius.round,
    padding: 1,
  },
});
