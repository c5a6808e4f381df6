// Memory cards. Two that differ stay face up until the next is turned, so nobody is hurried.
import {shuffle} from '../chance';
import {unique} from '../lists';
import {dealWindows} from './storyWindows';

export const PAIRS = {small: 4, medium: 6, large: 10};

/** A slip is a miss when the twin had already been seen. After this many, the twin is pointed out. */
const SLIPS_BEFORE_HELP = 2;

/** With twins side by side all along, the game would lie already solved. */
function mixWell(cards, random) {
  const mixed = shuffle(cards, random);
  const sideBySide = mixed.filter(
    ({pairId}, i) => pairId === mixed[i + 1]?.pairId,
  );
  return sideBySide.length > 1 ? mixWell(cards, random) : mixed;
}

export function dealMatchGame({choice, ...table}) {
  const windows = dealWindows(table, PAIRS[choice]);
  const cards = windows.flatMap(({id, ...face}) =>
    [1, 2].map(copy => ({...face, id: `${id}.${copy}`, pairId: id})),
  );
  return {windows, cards: mixWell(cards, table.random)};
}

/** `open` cards are face up and unmatched; `named` is the matched card whose story is being told. */
export const ALL_FACE_DOWN = {
  open: [],
  named: null,
  foundIds: [],
  seenIds: [],
  slips: {},
};

const twinOf = (card, {cards}) =>
  cards.find(({id, pairId}) => pairId === card.pairId && id !== card.id);

export function turnCard(round, play, card) {
  const {open, foundIds, seenIds, slips} = play;
  const first = open.length === 1 ? open[0] : undefined;
  if (foundIds.includes(card.pairId)) {
    return {...play, named: card};
  }
  if (card.id === first?.id) {
    return play;
  }
  const turned = {...play, named: null, seenIds: unique([...seenIds, card.id])};
  if (!first) {
    return {...turned, open: [card]};
  }
  const {pairId} = first;
  if (pairId === card.pairId) {
    return {...turned, open: [], named: card, foundIds: [...foundIds, pairId]};
  }
  const isSlip = seenIds.includes(twinOf(first, round).id);
  return {
    ...turned,
    open: [first, card],
    slips: {...slips, [pairId]: (slips[pairId] ?? 0) + Number(isSlip)},
  };
}

/** Everything that the board shows of a game in progress. */
export function readCards(round, {open, named, foundIds, slips}) {
  const needsHelp = pairId => slips[pairId] >= SLIPS_BEFORE_HELP;
  const isFound = card => foundIds.includes(card.pairId);
  const isHelped = open.length === 1 && needsHelp(open[0].pairId);
  return {
    named,
    openCount: open.length,
    hinted: isHelped ? twinOf(open[0], round) : undefined,
    done: foundIds.length,
    total: round.windows.length,
    correct: foundIds.filter(pairId => !needsHelp(pairId)).length,
    isFound,
    isFaceUp: card => isFound(card) || open.some(({id}) => id === card.id),
  };
}
