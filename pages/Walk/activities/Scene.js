import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Settle from '../../../components/dragging/Settle';
import Picture from '../../../components/pictures/Picture';
import {frameOf} from '../../../logic/walk/scenes';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';

/**
 * A window with things laid over it. A tap on none of them calls `onStray`.
 * All of its `imageKeys` are loaded at once, so that changing one never blinks.
 */
export default function Scene({
  imageKey,
  imageKeys = [imageKey],
  width,
  onStray,
  children,
}) {
  return (
    <View>
      {imageKeys.map(key => (
        <Picture
          imageKey={key}
          key={key}
          style={key !== imageKey && styles.waiting}
          width={width}
        />
      ))}
      <Tappable
        accessible={false}
        onPress={onStray}
        role="none"
        style={StyleSheet.absoluteFill}
        tabIndex={-1}
        testID="activity.scene"
      />
      {children}
    </View>
  );
}

/** A card's picture come to rest in a `box` of a scene, or the ghost of one that is awaited. */
export function Resting({imageKey, box, sceneWidth, isGhost}) {
  const frame = frameOf(box, sceneWidth);
  return (
    <Settle style={[frame, styles.untouchable]}>
      <Picture
        imageKey={imageKey}
        style={isGhost && styles.ghost}
        width={frame.width}
      />
    </Settle>
  );
}

/** Marks a spot on any glass: dashed while it waits, golden once it `isLit`. */
export function Ring({isLit}) {
  return <View style={[arrange.backdrop, styles.ring, isLit && styles.lit]} />;
}

const styles = StyleSheet.create({
  waiting: {opacity: 0, position: 'absolute'},
  ghost: {opacity: 0.35},
  untouchable: {pointerEvents: 'none'},
  ring: {
    borderColor: palette.white,
    borderRadius: '50%',
    borderStyle: 'dashed',
    borderWidth: 3,
    boxShadow: `0px 0px 0px 2px ${palette.lead}, inset 0px 0px 0px 1px ${palette.lead}`,
  },
  lit: {
    borderColor: palette.amber,
    borderStyle: 'solid',
    boxShadow: `0px 0px 0px 2px ${palette.lead}, 0px 0px 12px 5px ${palette.glow}`,
  },
});
