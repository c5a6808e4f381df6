// Two windows, five differences. Spots and taps are measured on the picture's own canvas.
import {nearestBox} from '../dropping';
import {dealWindows} from './storyWindows';

export const CANVAS_WIDTH = 800;
export const PAIRS = {small: 1, medium: 2, large: 3};

/** After this many misses in a row, a hint comes unasked. */
const MISSES_BEFORE_HELP = 4;

/** In the large game the changed window is seen in a mirror. */
export function dealSpotTheDifference({choice, ...table}) {
  const {differencesIn} = table.library;
  return {
    isMirrored: choice === 'large',
    windows: dealWindows(table, PAIRS[choice], differencesIn).map(pair => ({
      ...pair,
      spots: differencesIn(pair.imageKey),
    })),
  };
}

export const mirrored = spot => ({
  ...spot,
  x: CANVAS_WIDTH - spot.x - spot.width,
});

/** The spot with a `margin` all round, and at least `least` each way. */
export function widened(spot, margin, least) {
  const width = Math.max(spot.width + 2 * margin, least);
  const height = Math.max(spot.height + 2 * margin, least);
  return {
    ...spot,
    x: spot.x - (width - spot.width) / 2,
    y: spot.y - (height - spot.height) / 2,
    width,
    height,
  };
}

const holds = ({x, y, width, height}, point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

/** The spot that a tap was meant for. However small, each takes a tap from a `thumb` of that width. */
export const spotAt = (point, spots, thumb) =>
  nearestBox(point, spots) ??
  spots.find(spot => holds(widened(spot, 0, thumb), point));

export const NOTHING_SPOTTED = {
  foundIds: [],
  hintedId: null,
  hints: 0,
  misses: 0,
};

/** One hint stands at a time, until its difference is found. */
export function giveHint(spots, play) {
  const hidden = spots.find(({id}) => !play.foundIds.includes(id));
  return play.hintedId || !hidden
    ? play
    : {...play, hintedId: hidden.id, hints: play.hints + 1};
}

/** A tap on the spot of that `id`, or without one a miss, which takes nothing away. */
export function tapSpot(spots, play, id) {
  if (play.foundIds.includes(id) || play.foundIds.length === spots.length) {
    return play;
  }
  if (!id) {
    const missed = {...play, misses: play.misses + 1};
    return missed.misses < MISSES_BEFORE_HELP
      ? missed
      : giveHint(spots, missed);
  }
  return {
    ...play,
    foundIds: [...play.foundIds, id],
    hintedId: play.hintedId === id ? null : play.hintedId,
    misses: 0,
  };
}
