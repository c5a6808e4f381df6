import DragArea from './DragArea';
import Hand from './Hand';
import PlacingNote from './PlacingNote';
import {useCardColumns} from './useCardColumns';

/**
 * A whole activity within a page: the places, the lamp's words (PlacingNote's
 * props) and the cards. `children` is an Ordering, a Matching or a scene of Places.
 *
 * @example
 * // Each item is {id, key?, text, imageKey | emblem, target?}, in its right order.
 * const [puzzle] = useState(() => dealPuzzle(items, random));
 * const placing = usePlacing(puzzle);
 * <Placing closing={closing} placing={placing} prompt={prompt}>
 *   <Ordering placing={placing} />
 * </Placing>
 */
export default function Placing({placing, renderCard, children, ...words}) {
  const columns = useCardColumns(placing.places);
  return (
    <DragArea offeredId={placing.missed?.id} onDrop={placing.drop}>
      {children}
      <PlacingNote placing={placing} {...words} />
      {!placing.isComplete && (
        <Hand columns={columns} placing={placing} renderCard={renderCard} />
      )}
    </DragArea>
  );
}
