import {
  DIRECTIONS,
  runAlong,
  runFrom,
  searchFor,
} from '../../../logic/games/letterGrid';
import {RUDE_WORDS} from '../../../logic/games/rudeWords';
import {NOTHING_FOUND, strokeRun, tapCell} from '../../../logic/games/wordHunt';
import {SIZES, deal, fillSpareCells} from '../../../logic/games/wordSearch';
import {range} from '../../../logic/lists';
import {areAllDifferent, faultsInDeals} from '../../helpers/sizedDeals';

const LINES = [x => x, (x, y) => y, (x, y) => x + y, (x, y) => x - y];
const patternOf = words =>
  new RegExp(
    `(?=(${[...words].sort((a, b) => b.length - a.length).join('|')}))`,
    'g',
  );
const RUDE = patternOf(RUDE_WORDS);

/** Reads every row, column and diagonal both ways, without the game's own search. */
function readerOf({side, letters}) {
  const cells = LINES.flatMap(lineOf => {
    const lines = {};
    range(side * side).forEach(cell =>
      (lines[lineOf(cell % side, Math.floor(cell / side))] ??= []).push(cell),
    );
    return Object.values(lines).flatMap(line => [
      ...line,
      -1,
      ...line.reverse(),
      -1,
    ]);
  });
  const text = cells.map(cell => letters[cell] ?? ' ').join('');
  return pattern =>
    [...text.matchAll(pattern)].map(({index, 1: word}) =>
      cells.slice(index, index + word.length),
    );
}

test.each(['en', 'fr', 'es'])(
  '1,000 grids in %s are fair and clean',
  locale => {
    const faults = faultsInDeals(deal, locale, (round, {choice, previous}) => {
      const {side, count, directions} = SIZES[choice];
      const {letters, words} = round;
      const read = readerOf(round);
      const steps = directions.map(([across, down]) => down * side + across);
      return {
        'is full': new RegExp(`^[A-ZÑ]{${side * side}}$`).test(
          letters.join(''),
        ),
        'has all its words': words.length === count,
        'hides each word once': words.every(
          word => read(patternOf([word.letters])).join('|') === `${word.cells}`,
        ),
        'keeps to its directions': words.every(({cells}) =>
          steps.includes(cells[1] - cells[0]),
        ),
        'spells nothing rude': read(RUDE).every(run =>
          words.some(({cells}) => run.every(cell => cells.includes(cell))),
        ),
        'repeats no word': areAllDifferent(
          [...words, ...(previous?.words ?? [])].map(({id}) => id),
        ),
      };
    });
    expect(faults).toEqual([]);
  },
);

test.each(DIRECTIONS)(
  'a rude word is seen going %i across and %i down',
  (across, down) => {
    const run = runFrom(24, [across, down], 4, 7);
    const letters = range(49).map(cell => 'CACA'[run.indexOf(cell)] ?? 'W');
    expect(searchFor(RUDE_WORDS)(letters, 7)).toEqual([run]);
  },
);

describe('filling the spare cells', () => {
  const fill = (rows, words, spare = '') => {
    const queue = [...spare];
    const letters = [...rows].map(letter => (letter === '.' ? null : letter));
    return fillSpareCells(
      {side: 4, letters, words},
      () => queue.shift() ?? 'W',
    )?.join('');
  };
  const mass = {letters: 'MASS', cells: [0, 1, 2, 3]};

  test('lets a word keep the letters inside it', () => {
    expect(fill('MASS............', [mass])).toBe('MASSWWWWWWWWWWWW');
  });

  test('draws again when spare letters spell something rude, or a copy', () => {
    expect(fill('MASS............', [mass], 'IPIPWWWWSSAM')).toBe(
      'MASSWWWWWWWWWWWW',
    );
  });

  test('gives up when the words are rude between them', () => {
    const words = ['CIEL', 'ONDE', 'NOEL'].map((letters, row) => ({
      letters,
      cells: runFrom(row * 4, [1, 0], 4, 4),
    }));
    expect(fill('CIELONDENOEL....', words)).toBeUndefined();
  });
});

describe('the hunt', () => {
  const round = {
    side: 6,
    words: [
      {id: 'amen', cells: [0, 1, 2, 3]},
      {id: 'joy', cells: [12, 19, 26]},
    ],
  };
  const tapping = (...cells) =>
    cells.reduce((hunt, cell) => tapCell(round, hunt, cell), NOTHING_FOUND);
  const stroking = (...runs) =>
    runs.reduce((hunt, run) => strokeRun(round, hunt, run), NOTHING_FOUND);

  test.each([
    ['its ends', [0, 3]],
    ['its ends, last first', [3, 0]],
    ['each letter', [0, 1, 2, 3]],
    ['its ends after a stray tap', [30, 0, 3]],
    ['each end twice', [0, 0, 3, 3]],
  ])('a word is found once by tapping %s', (_, cells) => {
    expect(tapping(...cells)).toMatchObject({
      foundIds: ['amen'],
      helpedIds: [],
    });
  });

  test('a stroke may run backwards or one cell over, but not sweep the row', () => {
    expect(stroking([26, 19, 12], [0, 1, 2, 3, 4]).foundIds).toEqual([
      'joy',
      'amen',
    ]);
    expect(stroking(range(6)).foundIds).toEqual([]);
  });

  test('a miss points to the nearest word and takes nothing away', () => {
    expect(stroking([18, 19, 20])).toMatchObject({
      shownId: 'joy',
      hasMissed: true,
    });
    expect(stroking([0, 1, 2, 3], [18, 19, 20]).foundIds).toEqual(['amen']);
  });

  test('going over a found word again is no miss', () => {
    expect(stroking(range(4), range(4))).toEqual(stroking(range(4)));
  });

  test('a crooked stroke is straightened, and stops at the edge', () => {
    const from = {x: 0.2, y: 2.9};
    expect(runAlong(from, {x: 2.9, y: 4.2}, 6)).toEqual([12, 19, 26]);
    expect(runAlong(from, {x: 1.1, y: -4}, 6)).toEqual([12, 6, 0]);
    expect(runAlong(from, {x: 0.4, y: 2.7}, 6)).toEqual([12]);
  });
});
