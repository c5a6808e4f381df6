// Compares texts by the stems of their words, so that "rescuer" meets "rescuing".
import {foldText} from '../../search';

const STEM_LENGTH = 5;

const wordsIn = text =>
  foldText(text.replace(/’/g, ' ')).match(/[a-z]{3,}/g) ?? [];

const stemOf = word => word.replace(/(...)s$/, '$1').slice(0, STEM_LENGTH);

const LINKS = new Set('the and des les une del los las una'.split(' '));

export const stemsIn = text =>
  wordsIn(text)
    .filter(word => !LINKS.has(word))
    .map(stemOf);

/** English too common in our clues to tell one subject from another. */
const COMMON = new Set(
  stemsIn(`
    about after all any are asked away back became because been before being but
    called came can could each every everyone for from gave give had has have her
    him himself his how into its later like made make never not once one only
    other our out over own said say she someone something than that their them
    then there these they this those told tell took was went were what when where
    which while who whole whom whose with without would you your
    first great little name named old people person story thing word
    church god holy jesus mass saint
  `),
);

export const tellingStemsIn = english =>
  stemsIn(english).filter(stem => !COMMON.has(stem));

export const overlap = (first, second) =>
  first.some(item => second.includes(item));

/** Works `study` out once for each record. */
export function remembered(study) {
  const known = new WeakMap();
  return record => {
    if (!known.has(record)) {
      known.set(record, study(record));
    }
    return known.get(record);
  };
}
