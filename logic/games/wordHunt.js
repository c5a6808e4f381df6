// Playing a word search. `run` is the cells tapped so far, and `shownId` the
// word being talked about: its clue while it is hidden, its meaning once found.
import {unique} from '../lists';
import {DIRECTIONS, runFrom} from './letterGrid';

export const NOTHING_FOUND = {
  foundIds: [],
  helpedIds: [],
  run: [],
  shownId: null,
  hasMissed: false,
};

/** A shorter stroke is a slip of the finger. */
const SHORTEST_TRY = 3;

const hiddenWords = ({words}, {foundIds}) =>
  words.filter(({id}) => !foundIds.includes(id));
const overlap = ({cells}, run) =>
  cells.filter(cell => run.includes(cell)).length;

/** Showing a word that is still hidden is a hint. */
export const showWord = (hunt, {id}) => ({
  ...hunt,
  helpedIds: hunt.foundIds.includes(id)
    ? hunt.helpedIds
    : unique([...hunt.helpedIds, id]),
  run: [],
  shownId: id,
  hasMissed: false,
});

const findWord = (hunt, word) =>
  showWord({...hunt, foundIds: [...hunt.foundIds, word.id]}, word);

/** A word is found by its two ends in either order, or letter by letter. Any other tap starts afresh. */
export function tapCell(round, hunt, cell) {
  const {run} = hunt;
  const joins = (end, otherEnd) => end === cell && run.includes(otherEnd);
  const word = hiddenWords(round, hunt).find(
    ({cells}) => joins(cells[0], cells.at(-1)) || joins(cells.at(-1), cells[0]),
  );
  if (word) {
    return findWord(hunt, word);
  }
  const longer = run.at(-1) === cell ? run : [...run, cell];
  const isStraight = DIRECTIONS.some(
    direction =>
      `${runFrom(longer[0], direction, longer.length, round.side)}` ===
      `${longer}`,
  );
  return {...hunt, run: isStraight ? longer : [cell]};
}

/** A stroke may go either way, and one cell too far. A miss points to the word it came nearest. */
export function strokeRun(round, hunt, run) {
  if (run.length < SHORTEST_TRY) {
    return tapCell(round, hunt, run[0]);
  }
  const hidden = hiddenWords(round, hunt).sort(
    (a, b) => overlap(b, run) - overlap(a, run),
  );
  const [nearest] = hidden;
  if (
    !nearest ||
    round.words.some(
      word => !hidden.includes(word) && overlap(word, run) === run.length,
    )
  ) {
    return hunt;
  }
  const {length} = nearest.cells;
  return overlap(nearest, run) === length && run.length <= length + 1
    ? findWord(hunt, nearest)
    : {...showWord(hunt, nearest), hasMissed: true};
}
