import {StyleSheet, View} from 'react-native';
import Settle from '../../components/dragging/Settle';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Backdrop from '../../components/pictures/Backdrop';
import Drawing from '../../components/pictures/Drawing';
import Picture, {PICTURE_RATIO} from '../../components/pictures/Picture';
import {SURROUND_RATIO} from '../../components/pictures/StoneWindow';
import {useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';

/** The width of a step's picture in each tier, from the sill up, and the gap beside it, in a window 800 wide. */
const TIERS = [
  {pane: 118, gap: 4},
  {pane: 136, gap: 66},
  {pane: 102, gap: 4},
  {pane: 124, gap: 4},
  {pane: 100, gap: 4},
];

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
  // The stone surround is 880 wide.
  const unit = width / 880;
  const inner = 800 * unit;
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
              gap: TIERS[index].gap * unit,
              paddingBottom: 16 * unit,
            },
          ]}>
          <TierGlass
            light={0.2 + (0.8 * done) / steps.length}
            top={(chapters.length - number) * tierHeight}
            width={inner}
          />
          <AfterFirstFrame>
            {steps.map(step => (
              <StepPane
                isLit={step.id in walked}
                key={step.id}
                step={step}
                width={TIERS[index].pane * unit}
              />
            ))}
          </AfterFirstFrame>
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
