import {useCallback, useState} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDragEcho} from '../../../components/dragging/useDragEcho';
import {runAlong} from '../../../logic/games/letterGrid';

/** Follows a finger across the grid. `stroke` is the run beneath it, which goes to `onStroke` as it lifts. */
export function useStroke({side, cellSize, enabled, onStroke, onTap}) {
  const [stroke, setStroke] = useState(null);
  const start = useSharedValue({x: 0, y: 0});
  const echo = useDragEcho();
  const tap = useCallback(
    cell => !echo.isHeard() && onTap(cell),
    [echo, onTap],
  );
  const inCells = ({x, y}) => ({x: x / cellSize, y: y / cellSize});
  const runOf = (from, to) => runAlong(inCells(from), inCells(to), side);

  function follow(from, to) {
    const run = runOf(from, to);
    // The grid is drawn again only when the finger reaches another cell.
    setStroke(before => (`${before}` === `${run}` ? before : run));
  }

  function lift(from, to, isCutShort) {
    echo.start();
    setStroke(null);
    if (!isCutShort) {
      onStroke(runOf(from, to));
    }
  }

  const pan = usePanGesture({
    enabled,
    // Under a scroll view's own threshold, so that the stroke wins.
    minDistance: 4,
    onBegin: ({x, y}) => {
      'worklet';
      start.set({x, y});
    },
    onUpdate: ({x, y}) => {
      'worklet';
      scheduleOnRN(follow, start.get(), {x, y});
    },
    onDeactivate: ({x, y, canceled}) => {
      'worklet';
      scheduleOnRN(lift, start.get(), {x, y}, canceled);
    },
  });
  return {pan, stroke, tap};
}
