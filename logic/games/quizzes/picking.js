// What the question games share in dealing.
import {shuffle} from '../../chance';

/** Goes through `items` until `make(item, made)` has given `count` things. */
export function gather(items, count, make) {
  const made = [];
  for (const item of items) {
    if (made.length >= count) {
      break;
    }
    const thing = make(item, made);
    if (thing) {
      made.push(thing);
    }
  }
  return made;
}

export const putFirst = (items, isWanted) => [
  ...items.filter(isWanted),
  ...items.filter(item => !isWanted(item)),
];

/** A shuffle that leaves whatever has one of `askedIds` until last. */
export const unaskedFirst = (items, askedIds, random) =>
  putFirst(shuffle(items, random), ({id}) => !askedIds.includes(id));

/** The right record among the wrong ones, each shown as `textOf` it. */
export function mixChoices(right, wrong, textOf, random) {
  const mixed = shuffle([right, ...wrong], random);
  return {choices: mixed.map(textOf), correctIndex: mixed.indexOf(right)};
}
