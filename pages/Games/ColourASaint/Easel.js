import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import RoundButton from '../../../components/buttons/RoundButton';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, shadow, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Rays from '../boards/Rays';
import Canvas from './Canvas';

const WAYS = [
  {id: 'up', side: 'top', across: 0, down: -1},
  {id: 'left', side: 'left', across: -1, down: 0},
  {id: 'right', side: 'right', across: 1, down: 0},
  {id: 'down', side: 'bottom', across: 0, down: 1},
];

/** Holds the page in the dark of the nave. Enlarged, it moves by dragging or by its arrows. */
export default function Easel({page, painting: {fills, fill, progress}, lens}) {
  const {t} = useLanguage();
  const {width} = lens;
  return (
    <GestureHandlerRootView
      style={[arrange.centre, styles.easel, progress.isComplete && styles.lit]}>
      <GestureDetector
        gesture={lens.gesture}
        touchAction={lens.isZoomed ? 'none' : 'pan-y'}>
        <View
          collapsable={false}
          onLayout={lens.measure}
          style={[StyleSheet.absoluteFill, arrange.centre]}
          testID="colouring.easel">
          {progress.isComplete && <Rays size={2 * width} />}
          {width > 0 && (
            <Animated.View style={[styles.floating, lens.sliding]}>
              <Canvas
                fills={fills}
                marked={progress.lastFew}
                onFill={fill}
                page={page}
                width={width}
                zoom={lens.zoom}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {WAYS.filter(lens.canMove).map(way => (
        <View key={way.id} style={[styles.floating, {[way.side]: space.xs}]}>
          <RoundButton
            icon={`keyboard-arrow-${way.id}`}
            label={t(`games.colour-a-saint.look.${way.id}`)}
            onPress={() => lens.move(way)}
            testID={`colouring.look.${way.id}`}
            tone="dark"
          />
        </View>
      ))}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  easel: {
    ...shadow.rest,
    backgroundColor: palette.nave,
    borderRadius: radius.card,
    flexGrow: 1,
    minHeight: 260,
    overflow: 'hidden',
  },
  lit: {boxShadow: `0px 0px 12px 4px ${palette.glow}`},
  floating: {position: 'absolute'},
});
