import {useState} from 'react';
import {usePlacing} from '../../../components/dragging/usePlacing';
import {fits} from '../../../logic/placing';
import {sceneCards} from '../../../logic/walk/activities';

/** Things set out on a scene, then any leftovers counted. */
export function useSetOut({things, isInTurn, leftovers}) {
  const [cards] = useState(() => sceneCards(things));
  const played = usePlacing({places: cards, cards});
  const [strayedAt, setStrayedAt] = useState();
  const [counted, setCounted] = useState([]);

  const open = cards.filter(place => !played.cardAt(place));
  const [next] = open;
  // After a miss the hint is about what comes next, not about the thing that was too early.
  const hinted =
    played.missed || strayedAt === played.placedCount ? next : undefined;
  const wanted =
    next && cards.find(card => fits(card, next) && !played.isPlaced(card));
  const isCounting = !next && Boolean(leftovers);
  const isComplete = !next && counted.length === (leftovers?.count ?? 0);
  const countingNote = isComplete ? undefined : leftovers?.prompt;
  return {
    placing: {...played, hinted},
    shown: isInTurn ? open.slice(0, 1) : open,
    offeredId: hinted || things.length === 1 ? wanted?.id : undefined,
    note: isCounting ? countingNote : played.lastFilled?.spot.note,
    isCounting,
    isComplete,
    counted,
    setCounted,
    stray: () => setStrayedAt(played.placedCount),
  };
}
