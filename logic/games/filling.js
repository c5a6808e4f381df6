// Filling gaps from tiles, some of which may fit nowhere. It is a placing
// puzzle with one gap lit, the `aim`, where a tapped tile goes.
import {NOTHING_PLACED, dropCard, fits, readPlacing} from '../placing';

export const NOTHING_FILLED = {...NOTHING_PLACED, aimId: null, isHelped: false};

export function readFilling(puzzle, progress) {
  const {cardAt, isPlaced, isComplete, missed} = readPlacing(puzzle, progress);
  const open = puzzle.places.filter(place => !cardAt(place));
  const aim = open.find(({id}) => id === progress.aimId) ?? open[0];
  return {
    aim,
    /** A tile that fits the lit gap. */
    wanted:
      aim && puzzle.cards.find(card => !isPlaced(card) && fits(card, aim)),
    isUnaided: !progress.isHelped && progress.missedIds.length === 0,
    cardAt,
    isComplete,
    isPlaced,
    missed,
  };
}

export const aimAt = (progress, aimId) => ({...progress, aimId, missId: null});

/** After a miss the same gap stays lit. */
export const fillGap = (puzzle, progress, cardId, placeId) => ({
  ...dropCard(puzzle, progress, cardId, placeId),
  aimId: placeId,
});

export function fillByHint(puzzle, progress) {
  const {aim, wanted} = readFilling(puzzle, progress);
  return aim
    ? {...fillGap(puzzle, progress, wanted.id, aim.id), isHelped: true}
    : progress;
}
