import {feastOf} from '../feastDays';
import {range} from '../lists';
import {SAINTS_AT_ONCE, dealSaints, isWellKnown} from './saintPuzzles';

/** Half of the saints are ones the child has met, as far as there are any; the rest are well known. */
export function dealFeastDayMatch({choice, locale, stars, ...table}) {
  const isMet = ({id}) => id in stars;
  return dealSaints(table, {
    wishes: range(SAINTS_AT_ONCE[choice]).map(i =>
      i % 2 ? isWellKnown : isMet,
    ),
    // The youngest need only tell the months apart.
    marksOf: saint => [
      saint.name[locale],
      choice === 'small' ? saint.month : feastOf(saint),
    ],
    itemsOf: saints =>
      [...saints]
        .sort((a, b) => a.month - b.month || a.day - b.day)
        .map(saint => ({
          id: saint.id,
          imageKey: saint.imageKey,
          text: saint.name[locale],
          feast: feastOf(saint),
        })),
  });
}
