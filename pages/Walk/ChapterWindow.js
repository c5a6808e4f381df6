import {StyleSheet, View} from 'react-native';
import Settle from '../../components/dragging/Settle';
import Backdrop from '../../components/pictures/Backdrop';
import Drawing from '../../components/pictures/Drawing';
import Picture, {PICTURE_RATIO} from '../../components/pictures/Picture';
import {SURROUND_RATIO} from '../../components/pictures/StoneWindow';
import {useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';

/** How wide a step's picture is in each tier, from the sill up, in a window 800 wide. */
const PICTURE_WIDTHS = [118, 136, 102, 124, 100];

/** The drawing of all five tiers, cut to the one that starts at `top`. */
function TierGlass({top, width, light}) {
  return (
    <View style={[arrange.backdrop, styles.glass, {opacity: light}]}>
      <Drawing
        height={width * PICTURE_RATIO}
        name="five-tiers"
        style={{marginTop: -top}}
        width={width}
      />
    </View>
  );
}

function StepPane({step, width, isLit}) {
  const picture = <Picture imageKey={step.imageKey} thumbnail width={width} />;
  const arch = {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <View style={[styles.pane, arch]}>
      {isLit ? (
        <Settle delay={step.order * 50} scale={1}>
          {picture}
        </Settle>
      ) : (
        <View style={styles.unlit}>{picture}</View>
      )}
    </View>
  );
}

/** One window with a tier for each chapter, read from the sill upwards. Each step walked lights its own picture. */
export default function ChapterWindow({chapters, width, label}) {
  const {walked} = useSaved('walk');
  const inner = width * (800 / 880);
  const tierHeight = (inner * PICTURE_RATIO) / chapters.length;
  return (
    <View
      accessible
      aria-label={label}
      role="img"
      style={[styles.window, {width, height: width * SURROUND_RATIO}]}>
      <Backdrop name="surround-dark" />
      {chapters.map(({id, steps, done, number}, index) => (
        <View
          key={id}
          style={[
            styles.tier,
            {
              width: inner,
              height: tierHeight,
              gap: inner / (steps.length > 3 || index > 1 ? 200 : 12),
              paddingBottom: inner / 50,
            },
          ]}>
          <TierGlass
            light={0.2 + (0.8 * done) / steps.length}
            top={(chapters.length - number) * tierHeight}
            width={inner}
          />
          {steps.map(step => (
            <StepPane
              isLit={step.id in walked}
              key={step.id}
              step={step}
              width={(PICTURE_WIDTHS[index] * inner) / 800}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {alignItems: 'center', flexDirection: 'column-reverse'},
  tier: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'center',
  },
  glass: {overflow: 'hidden'},
  pane: {backgroundColor: palette.vigil},
  unlit: {opacity: 0.16},
});
