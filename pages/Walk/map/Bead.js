import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import AfterFirstFrame from '../../../components/layout/AfterFirstFrame';
import Backdrop from '../../../components/pictures/Backdrop';
import Drawing from '../../../components/pictures/Drawing';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {glassBeads} from './glassBeads';

/** How much larger the lamp is than the other beads. */
const LAMP_SCALE = 1.16;

/** One step of the map: glass once walked, dim before, and the lamp where the child is. */
export default function Bead({
  step,
  hue,
  x,
  y,
  size,
  isWalked,
  isHere,
  onOpen,
}) {
  const {t, locale} = useLanguage();
  const around = width => ({
    height: width,
    left: x - width / 2,
    top: y - width / 2,
    width,
  });
  const state = (isHere && 'here') || (isWalked && 'walked') || 'ahead';
  const emblem = {
    here: 'emblem-lamp',
    walked: `emblem-${step.emblem}`,
    ahead: `stone-${step.emblem}`,
  }[state];
  return (
    <>
      {isHere && (
        <View style={[styles.glow, around(size * 2.6)]}>
          <Backdrop name="glow" />
        </View>
      )}
      <Tappable
        label={t(`walk.bead.${state}`, {
          number: step.order,
          title: step.title[locale],
        })}
        onPress={() => onOpen(step.id)}
        style={[
          arrange.centre,
          styles.bead,
          state === 'ahead' && {borderColor: palette[hue]},
          state === 'walked' ? glassBeads[hue] : styles[state],
          around(isHere ? size * LAMP_SCALE : size),
        ]}
        testID={`walkMap.step.${step.id}`}>
        <AfterFirstFrame>
          <Drawing
            name={emblem}
            style={state === 'ahead' && styles.faint}
            width={size * (isHere ? 0.8 : 0.62)}
          />
        </AfterFirstFrame>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  bead: {borderRadius: radius.round, position: 'absolute'},
  here: {
    backgroundColor: palette.vellum,
    borderColor: palette.amber,
    borderWidth: 4,
    zIndex: 1,
  },
  ahead: {backgroundColor: palette.nave, borderWidth: 3},
  faint: {opacity: 0.85},
  // Android honours pointerEvents on a View, but not on an Image.
  glow: {pointerEvents: 'none', position: 'absolute'},
});
