// Arrangements that most pages need.
import {StyleSheet} from 'react-native';
import {space, widths} from './measures';

export const arrange = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  centre: {alignItems: 'center', justifyContent: 'center'},
  row: {alignItems: 'center', flexDirection: 'row', gap: space.m},
  tightRow: {alignItems: 'center', flexDirection: 'row', gap: space.s},
  wrappingRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    justifyContent: 'center',
  },
  stack: {gap: space.m},
  centredStack: {alignItems: 'center', gap: space.m},
  column: {
    alignSelf: 'center',
    maxWidth: widths.column + 2 * space.xxl,
    width: '100%',
  },
  /**
   * Covers its parent and takes no taps. Yoga takes percentages from the room
   * offered to the parent, less its padding, so the edges are pinned instead.
   * `auto` overrides an image's own size.
   */
  backdrop: {
    bottom: 0,
    height: 'auto',
    left: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: 'auto',
  },
});
