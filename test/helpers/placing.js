import {library} from '../../data/Library';
import {SAINTS_AT_ONCE} from '../../logic/games/saintPuzzles';
import {NOTHING_PLACED, dropCard, fits, readPlacing} from '../../logic/placing';
import {areAllDifferent} from './sizedDeals';

/** Whether the places can be filled from first to last out of a hand of `size`. */
function canBeFilled(puzzle, size) {
  const end = puzzle.places.reduce((progress, place) => {
    const {hand, isPlaced} = readPlacing(puzzle, progress);
    const card = hand(size).find(held => !isPlaced(held) && fits(held, place));
    return card ? dropCard(puzzle, progress, card.id, place.id) : progress;
  }, NOTHING_PLACED);
  return readPlacing(puzzle, end).isComplete;
}

/** The rules that hold for every round of placing, for `faultsInDeals`. */
export const placingRules = ({puzzles}, handSize) => ({
  'can be solved': puzzles.every(puzzle => canBeFilled(puzzle, handSize)),
  'is not dealt in order': puzzles.every(({cards, places}) =>
    cards.some((card, i) => !fits(card, places[i])),
  ),
  'cards that read alike are interchangeable, and no others': puzzles.every(
    ({cards}) =>
      cards.every(a => cards.every(b => (a.text === b.text) === fits(a, b))),
  ),
});

export const saintsOf = round =>
  round.saintIds.map(id => library.get('saints', id));

export const saintRules = (round, {choice, previous}) => ({
  ...placingRules(round),
  'has its size': round.puzzles.every(
    ({places}) => places.length === SAINTS_AT_ONCE[choice],
  ),
  'repeats no saint, even from the last round': areAllDifferent([
    ...round.saintIds,
    ...(previous?.saintIds ?? []),
  ]),
  'shows no Host': !saintsOf(round).some(({imageKey}) =>
    library.showsHost(imageKey),
  ),
});
