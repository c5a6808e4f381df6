import {useState} from 'react';
import {
  NOTHING_FILLED,
  aimAt,
  fillByHint,
  fillGap,
  readFilling,
} from '../../../../logic/games/filling';

export function useFilling(puzzle) {
  const [progress, setProgress] = useState(NOTHING_FILLED);
  return {
    ...readFilling(puzzle, progress),
    aimAt: placeId => setProgress(before => aimAt(before, placeId)),
    fill: (cardId, placeId) =>
      setProgress(before => fillGap(puzzle, before, cardId, placeId)),
    hint: () => setProgress(before => fillByHint(puzzle, before)),
  };
}
