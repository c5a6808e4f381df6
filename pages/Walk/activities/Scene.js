import {Pressable, StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Picture from '../../../components/pictures/Picture';
import {frameOf} from '../../../logic/walk/scenes';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** A window with things laid over it. A tap on none of them calls `onStray`. */
export default function Scene({imageKey, width, onStray, children}) {
  return (
    <View>
      <Pressable
        accessible={false}
        onPress={onStray}
        tabIndex={-1}
        testID="activity.scene">
        <Picture imageKey={imageKey} width={width} />
      </Pressable>
      {children}
    </View>
  );
}

/** A card's picture come to rest in a `box` of a scene. */
export function Resting({imageKey, box, sceneWidth}) {
  const frame = frameOf(box, sceneWidth);
  return (
    <Settle style={[frame, styles.untouchable]}>
      <Picture imageKey={imageKey} width={frame.width} />
    </Settle>
  );
}

/** Marks a spot on any glass: dashed while it waits, golden once it `isLit`. */
export function Ring({isLit}) {
  return <View style={[arrange.backdrop, styles.ring, isLit && styles.lit]} />;
}

const styles = StyleSheet.create({
  untouchable: {pointerEvents: 'none'},
  ring: {
    borderColor: palette.white,
    borderRadius: radius.round,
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
