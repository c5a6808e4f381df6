import {range} from '../../logic/lists';
import {sceneCards} from '../../logic/walk/activities';

const carry = ({id}) => [`card.${id}`, `place.${id}`];

const SOLUTIONS = {
  discover: ({views}) =>
    views.flatMap(({spots}, index) => [
      ...(index ? [[`view.${index}`]] : []),
      ...spots.map(({id}) => [`spot.${id}`]),
    ]),
  order: ({cards, trace}) =>
    cards?.map(carry) ??
    trace.spots.map(({id}) => ['card.start', `place.${id}`]),
  match: ({cards}) => cards.map(carry),
  choose: ({options}) =>
    options.filter(({note}) => note).map(({id}) => [`option.${id}`]),
  place: ({things, leftovers}) => [
    ...sceneCards(things).map(carry),
    ...range(leftovers?.count ?? 0).map(index => [`leftover.${index}`]),
  ],
  still: ({options = []}) => [
    ...options.map(({id}) => [`option.${id}`]),
    ['activity.prayed'],
  ],
};

/** The moves that complete an activity: each is a test id to tap, or a card's and its place's. */
export const movesOf = activity => SOLUTIONS[activity.kind](activity);
