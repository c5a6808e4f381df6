import {useState} from 'react';
import {usePlacing} from '../../../components/dragging/usePlacing';
import {useServices} from '../../../data/services';
import {dealPuzzle} from '../../../logic/placing';
import {asCard} from '../../../logic/walk/activities';

/** Shuffles an activity's cards once, and plays them. */
export function useDeal(cards) {
  const {random} = useServices();
  const [puzzle] = useState(() => dealPuzzle(cards.map(asCard), random));
  return usePlacing(puzzle);
}
