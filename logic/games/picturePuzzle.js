// A window cut into a square grid. A piece is known by the number of the cell it belongs in.
import {shuffle} from '../chance';
import {range, unique} from '../lists';
import {dealWindows} from './storyWindows';

export const SIDES = {small: 3, medium: 4, large: 5};

/** After this many swaps in a row that set nothing, the moved piece's cell is pointed out. */
const MISSES_BEFORE_HELP = 2;

const countSet = order => order.filter((piece, cell) => piece === cell).length;

function allAstray(count, random) {
  const order = shuffle(range(count), random);
  return countSet(order) ? allAstray(count, random) : order;
}

/** `order` gives the piece in each cell, row by row. */
export function dealPicturePuzzle({choice, ...table}) {
  const side = SIDES[choice];
  return {
    windows: dealWindows(table, 1),
    side,
    order: allAstray(side * side, table.random),
  };
}

export const asDealt = ({order}) => ({
  order,
  lastSwap: null,
  misses: 0,
  helped: [],
});

/** Any two loose pieces may change places. One that is home is set, and moves no more. */
export function swapPieces(play, moved, displaced) {
  const [from, to] = [moved, displaced].map(piece => play.order.indexOf(piece));
  if (from === to || from === moved || to === displaced) {
    return play;
  }
  const order = Object.assign([...play.order], {
    [from]: displaced,
    [to]: moved,
  });
  const misses = countSet(order) > countSet(play.order) ? 0 : play.misses + 1;
  const isHelped = misses >= MISSES_BEFORE_HELP;
  return {
    order,
    lastSwap: {moved, displaced, to},
    misses,
    helped: isHelped ? unique([...play.helped, moved]) : play.helped,
  };
}

/** Everything that the board shows of a puzzle in progress. */
export const readPieces = ({order, lastSwap, misses, helped}) => ({
  order,
  lastSwap,
  /** The piece whose cell is pointed out. */
  hinted: misses >= MISSES_BEFORE_HELP ? lastSwap.moved : undefined,
  hasJustSet: Boolean(lastSwap) && misses === 0,
  done: countSet(order),
  total: order.length,
  correct: countSet(order) - helped.length,
});
