import {useState} from 'react';
import {NOTHING_PLACED, dropCard, readPlacing} from '../../logic/placing';

/**
 * Plays a puzzle from `dealPuzzle`. Progress is kept by id, so the puzzle's
 * words may change language midway.
 */
export function usePlacing(puzzle) {
  const [progress, setProgress] = useState(NOTHING_PLACED);
  return {
    ...readPlacing(puzzle, progress),
    drop: (cardId, placeId) =>
      setProgress(before => dropCard(puzzle, before, cardId, placeId)),
  };
}
