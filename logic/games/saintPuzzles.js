// Chooses the saints of a round of matching, and lays them out as two puzzles.
import {shuffle} from '../chance';
import {range} from '../lists';
import {dealPuzzle} from '../placing';

const PUZZLES = 2;

export const SAINTS_AT_ONCE = {small: 3, medium: 4, large: 6};

export const isWellKnown = ({wellKnown}) => Boolean(wellKnown);

/**
 * Each puzzle takes a saint who passes each test in `wishes`, or else a well-known
 * one. No two in the round share one of their `marksOf`, and none was in the last
 * round. `itemsOf` turns a puzzle's saints into its items.
 */
export function dealSaints(
  {library, random, previous},
  {wishes, marksOf, itemsOf},
) {
  const pool = shuffle(library.all('saints'), random).filter(
    ({id, imageKey}) =>
      !library.showsHost(imageKey) && !previous?.saintIds.includes(id),
  );
  const taken = new Set();
  const firstFree = isWished =>
    pool.find(
      saint => isWished(saint) && !marksOf(saint).some(mark => taken.has(mark)),
    );

  function draw(isWished) {
    const drawn = firstFree(isWished) ?? firstFree(isWellKnown);
    marksOf(drawn).forEach(mark => taken.add(mark));
    return drawn;
  }

  const puzzles = range(PUZZLES).map(() =>
    dealPuzzle(itemsOf(shuffle(wishes.map(draw), random)), random),
  );
  return {
    puzzles,
    saintIds: puzzles.flatMap(({places}) => places.map(({id}) => id)),
  };
}
