import {
  edgePull,
  isWobble,
  nearestBox,
  scrollToShow,
  visibleParts,
} from '../../logic/dropping';

const FRAME = {x: 0, y: 100, width: 300, height: 400};
const boxAt = y => ({id: y, x: 0, y, width: 50, height: 50});

test.each([
  [120, 100],
  [158, 160],
  [235, 160],
  [240, undefined],
])('a drop at height %i goes to the box at %s', (y, id) => {
  expect(nearestBox({x: 25, y}, [100, 160].map(boxAt))?.id).toBe(id);
});

test('a spot scrolled out of sight takes no drop', () => {
  const seen = visibleParts([40, 480, 510].map(boxAt), FRAME);
  expect(seen).toEqual([{...boxAt(480), height: 20}]);
});

test('a wobbly tap is not a drag', () => {
  expect(isWobble({x: 0, y: 0}, {x: 6, y: 8})).toBe(true);
  expect(isWobble({x: 0, y: 0}, {x: 0, y: 30})).toBe(false);
});

test.each([
  [150, 60, -1],
  [150, 128, -0.5],
  [150, 300, 0],
  [150, 500, 1],
  [150, 520, 0],
  [320, 490, 0],
])('a finger at %i, %i pulls by %d', (x, y, pull) => {
  expect(edgePull({x, y}, FRAME)).toBe(pull);
});

test.each([
  [60, -60],
  [300, 0],
  [600, 170],
])('a box at %i is shown by scrolling %i', (y, distance) => {
  expect(scrollToShow(boxAt(y), FRAME)).toBe(distance);
});
