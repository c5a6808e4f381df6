import {useState} from 'react';
import {useDrag} from '../../../components/dragging/useDrag';
import {isWobble, nearestBox} from '../../../logic/dropping';

/** Swaps two `loose` pieces by a drag or by a tap on each. One gesture serves the whole board. */
export function useCarrying({cut, loose, onSwap}) {
  const [chosen, setChosen] = useState();
  const [carried, setCarried] = useState();
  const [over, setOver] = useState();

  const pieceUnder = point =>
    loose.find(({cell}) => cell === cut.cellAt(point))?.piece;
  const pieceNear = point =>
    nearestBox(
      point,
      loose.map(({piece, cell}) => {
        const {left, top, ...size} = cut.boxOf(cell);
        return {piece, x: left, y: top, ...size};
      }),
    )?.piece;

  /** With nothing to swap with, `piece` stays held, ready for a tap on another. */
  function bring(piece, other) {
    setChosen(other === undefined ? piece : undefined);
    if (other !== undefined) {
      onSwap(piece, other);
    }
  }

  const choose = piece =>
    chosen === undefined ? bring(piece) : bring(chosen, piece);

  function carry(from, to) {
    const piece = pieceUnder(from);
    setCarried(piece);
    setOver(piece === undefined ? undefined : pieceNear(to));
  }

  function release(from, to) {
    const piece = pieceUnder(from);
    setCarried(undefined);
    setOver(undefined);
    if (!to || piece === undefined) {
      return;
    }
    if (isWobble(from, to)) {
      choose(piece);
    } else {
      bring(piece, pieceNear(to));
    }
  }

  return {
    drag: useDrag({
      enabled: loose.length > 0,
      onMove: carry,
      onRelease: release,
    }),
    held: carried ?? chosen,
    over,
    tap: choose,
  };
}
