import {useState} from 'react';
import {useDrag} from '../../../components/dragging/useDrag';
import {cellAt, runAlong} from '../../../logic/games/letterGrid';

/**
 * Follows a finger across the grid from the `pressed` cell. `stroke` is the run
 * beneath it, which goes to `onStroke` as it lifts.
 */
export function useStroke({side, cellSize, enabled, onStroke}) {
  const [stroke, setStroke] = useState(null);
  const [pressed, setPressed] = useState(null);
  const inCells = ({x, y}) => ({x: x / cellSize, y: y / cellSize});
  const runOf = (from, to) => runAlong(inCells(from), inCells(to), side);

  function follow(from, to) {
    const run = runOf(from, to);
    // The grid is drawn again only when the finger reaches another cell.
    setStroke(before => (`${before}` === `${run}` ? before : run));
  }

  function lift(from, to) {
    setStroke(null);
    if (to) {
      onStroke(runOf(from, to));
    }
  }

  const {pan} = useDrag({
    enabled,
    onTouch: point => setPressed(point && cellAt(inCells(point), side)),
    onMove: follow,
    onRelease: lift,
  });
  return {pan, pressed, stroke};
}
