import {range} from '../lists';
import {SAINTS_AT_ONCE, dealSaints, isWellKnown} from './saintPuzzles';

/** How many of a puzzle's saints are less known; the rest are famous. */
const NEW_FACES = {small: 0, medium: 1, large: 2};

const isLessKnown = saint => !isWellKnown(saint);

/** A card bears a name and an epithet, or in the large game the epithet alone. */
export function dealSaintsMatch({choice, locale, ...table}) {
  const isNamed = choice !== 'large';
  return dealSaints(table, {
    wishes: range(SAINTS_AT_ONCE[choice]).map(i =>
      i < NEW_FACES[choice] ? isLessKnown : isWellKnown,
    ),
    marksOf: ({name, epithet}) => [name[locale], epithet[locale]],
    itemsOf: saints =>
      saints.map(({id, imageKey, name, epithet, clue}) => ({
        id,
        name: name[locale],
        text: (isNamed ? name : epithet)[locale],
        caption: isNamed ? epithet[locale] : undefined,
        // A screen reader tells the clue in place of the picture.
        target: {imageKey, text: clue[locale]},
      })),
  });
}
