// `random` is a function like Math.random, handed in so that tests can seed it.
export const pickOne = (items, random) =>
  items[Math.floor(random() * items.length)];

export function shuffle(items, random) {
  const shuffled = [...items];
  for (let i = shuffled.length - 1; i > 0; i--) {
    const j = Math.floor(random() * (i + 1));
    [shuffled[i], shuffled[j]] = [shuffled[j], shuffled[i]];
  }
  return shuffled;
}

export const pickSome = (items, count, random) =>
  shuffle(items, random).slice(0, count);

/** A shuffle that never reads like the original. Equal keys are interchangeable. */
export function scramble(items, random, keyOf = item => item) {
  const shuffled = shuffle(items, random);
  const isSolved = shuffled.every((item, i) => keyOf(item) === keyOf(items[i]));
  return isSolved ? [...shuffled.slice(1), shuffled[0]] : shuffled;
}
