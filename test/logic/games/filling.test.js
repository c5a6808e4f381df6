import {
  NOTHING_FILLED,
  aimAt,
  fillByHint,
  fillGap,
  readFilling,
} from '../../../logic/games/filling';

const places = [...'ABBA'].map((text, id) => ({id, key: text, text}));
const decoy = {id: 'decoy', text: 'Z'};
const puzzle = {places, cards: [decoy, ...[...places].reverse()]};
const read = progress => readFilling(puzzle, progress);

test('identical letters are interchangeable, and the light moves on', () => {
  const progress = [3, 2, 1, 0].reduce(
    (before, cardId) => fillGap(puzzle, before, cardId, read(before).aim.id),
    NOTHING_FILLED,
  );
  expect(read(progress)).toMatchObject({isComplete: true, isUnaided: true});
});

test('a miss keeps its gap lit and shows the tile that fits', () => {
  expect(read(fillGap(puzzle, NOTHING_FILLED, 'decoy', 2))).toMatchObject({
    aim: places[2],
    missed: decoy,
    wanted: {text: 'B'},
    isUnaided: false,
  });
});

test('a hint fills the lit gap, and does nothing to a finished word', () => {
  const hinted = read(fillByHint(puzzle, aimAt(NOTHING_FILLED, 1)));
  expect(hinted.cardAt(places[1]).text).toBe('B');
  expect(hinted).toMatchObject({aim: places[0], isUnaided: false});
  const finished = places.reduce(
    before => fillByHint(puzzle, before),
    NOTHING_FILLED,
  );
  expect(read(finished).isComplete).toBe(true);
  expect(fillByHint(puzzle, finished)).toBe(finished);
});
