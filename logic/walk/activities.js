// The rules of the walk's activities. Cards and their places follow logic/placing.js.

/** A picture and its name, as the dragging parts know them. */
export const asCard = ({picture, name, target, ...rest}) => ({
  ...rest,
  imageKey: picture,
  text: name,
  target: target && asCard(target),
});

/** One card for each spot of a scene. The cards of one thing are interchangeable. */
export const sceneCards = things =>
  things.flatMap(({spots, ...thing}) =>
    spots.map((spot, index) => ({
      ...asCard(thing),
      id: spots.length > 1 ? `${thing.id}-${index + 1}` : thing.id,
      key: thing.id,
      spot,
    })),
  );

/** What has been touched, each once, with the latest last. */
export const withTouch = (ids, id) => [
  ...ids.filter(other => other !== id),
  id,
];

/**
 * Where some options are misses, every good one has to be found. Where none
 * is, one is enough and the child may have a change of mind.
 */
export function readChoices(options, touchedIds) {
  const last = options.find(({id}) => id === touchedIds.at(-1));
  const goodIds = options.filter(({hint}) => !hint).map(({id}) => id);
  const isFree = goodIds.length === options.length;
  const chosenIds = isFree
    ? touchedIds.slice(-1)
    : goodIds.filter(id => touchedIds.includes(id));
  return {
    last,
    chosenIds,
    isComplete: chosenIds.length === (isFree ? 1 : goodIds.length),
  };
}

export const NOTHING_TRACED = {count: 0, hasMissed: false};

/** Only the next spot moves a tracing on. Lingering on the last one is no miss. */
export function traceTo(spots, tracing, id) {
  const {count} = tracing;
  if (count === spots.length || id === spots[count - 1]?.id) {
    return tracing;
  }
  return id === spots[count].id
    ? {count: count + 1, hasMissed: false}
    : {count, hasMissed: true};
}
