import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import Pane from '../../../components/pictures/Pane';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {radius, space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {CLUE_PANES} from './logic';

export const CLUE_WIDTH = 68;

/** Ticked once asked for, and on vellum while its clue is the one being read. */
export default function ClueButton({kind, isAsked, isShown, onPress}) {
  const {t} = useLanguage();
  const name = t(`games.guess-the-saint.clues.${kind}`);
  return (
    <Tappable
      aria-expanded={isShown}
      label={t('games.guess-the-saint.clue', {name})}
      onPress={onPress}
      style={[styles.button, isShown && styles.shown]}
      testID={`guess.clue.${kind}`}>
      <View>
        <Pane {...CLUE_PANES[kind]} size={target.least} />
        {isAsked && <Badge kind="placed" />}
      </View>
      <Copy centred colour={isShown ? 'lead' : 'linen'} variant="tag">
        {name}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: palette.vigil,
    borderRadius: radius.inset,
    gap: 2,
    minWidth: CLUE_WIDTH,
    paddingBottom: space.xs,
    paddingTop: 6,
  },
  shown: {backgroundColor: palette.vellum},
});
