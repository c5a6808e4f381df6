// The rules of putting cards in their places, for ordering and matching alike.
// A puzzle is `{places, cards}`: the same items, as they belong and as they are dealt.
import {scramble} from './chance';
import {inRowsOf, unique} from './lists';

/** Items that share a `key` are interchangeable. */
const keyOf = item => item.key ?? item.id;
const withId = (items, id) => items.find(item => item.id === id);

export const fits = (card, place) => keyOf(card) === keyOf(place);

/** Mixed an `armful` at a time, a hand of that size always holds the card that comes next. */
export const dealPuzzle = (items, random, armful = items.length) => ({
  places: items,
  cards: inRowsOf(armful, items).flatMap(some => scramble(some, random, keyOf)),
});

/** `moves` are the right drops so far, each `{cardId, placeId}`; `missId` is the card that has just missed. */
export const NOTHING_PLACED = {moves: [], missedIds: [], missId: null};

const isPlaced = ({moves}, id) => moves.some(({cardId}) => cardId === id);
const moveTo = ({moves}, id) => moves.find(({placeId}) => placeId === id);

/** A right drop stays and a miss takes nothing away. A full place ignores the drop. */
export function dropCard({cards, places}, progress, cardId, placeId) {
  if (isPlaced(progress, cardId) || moveTo(progress, placeId)) {
    return progress;
  }
  return fits(withId(cards, cardId), withId(places, placeId))
    ? {...progress, moves: [...progress.moves, {cardId, placeId}], missId: null}
    : {
        ...progress,
        missedIds: unique([...progress.missedIds, cardId]),
        missId: cardId,
      };
}

/** The cards on offer. The next in the pack takes a placed card's slot, so the others keep still. */
function handOf(cards, {moves}, size) {
  const [hand, pack] = [cards.slice(0, size), cards.slice(size)];
  moves.forEach(({cardId}) => {
    const slot = hand.findIndex(({id}) => id === cardId);
    if (slot < 0) {
      // It was played from a larger hand, before the screen turned.
      pack.splice(pack.indexOf(withId(pack, cardId)), 1);
    } else if (pack.length) {
      hand[slot] = pack.shift();
    }
  });
  return hand;
}

/** Everything that a board shows of a puzzle in progress. */
export function readPlacing({cards, places}, progress) {
  const {moves, missedIds, missId} = progress;
  const missed = withId(cards, missId);
  const open = places.filter(({id}) => !moveTo(progress, id));
  return {
    places,
    missed,
    /** Where the card that has just missed belongs. */
    hinted: missed && open.find(place => fits(missed, place)),
    lastFilled: withId(places, moves.at(-1)?.placeId),
    upcoming: open[0],
    placedCount: moves.length,
    isComplete: open.length === 0,
    /** Cards that found their place at the first try. */
    correct: moves.filter(({cardId}) => !missedIds.includes(cardId)).length,
    cardAt: place => withId(cards, moveTo(progress, place.id)?.cardId),
    isPlaced: card => isPlaced(progress, card.id),
    hand: (size = cards.length) => handOf(cards, progress, size),
  };
}
