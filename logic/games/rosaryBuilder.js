import {pickOne} from '../chance';
import {range} from '../lists';
import {languageFor} from '../localization';
import {dealPuzzle} from '../placing';
import {MYSTERIES, SET_EMBLEMS} from './mysteries';

/** The cards on offer at once. The next prayer is always among them. */
export const HANDFUL = 4;

/** Playing a set again goes on to its next mystery, as the Rosary does. */
function pickMystery(set, random, last) {
  const ids = Object.keys(MYSTERIES[set]);
  const id =
    last?.set === set ? ids[last.number % ids.length] : pickOne(ids, random);
  return {id, set, number: ids.indexOf(id) + 1, imageKey: MYSTERIES[set][id]};
}

/** A prayer's first two lines, trailing off. */
const firstWordsOf = text =>
  `${text
    .split(/\n+/, 2)
    .join(' ')
    .replace(/[\s.,;:!]+$/, '')}…`;

/** The opening, then a decade, where one card fills all ten small beads. */
export function dealRosaryBuilder({library, locale, random, choice, previous}) {
  const {t} = languageFor(locale);
  const mystery = pickMystery(choice, random, previous?.mystery);

  function prayer(key, part, id = key) {
    const {title, text, emblem} = library.get('prayers', key);
    const words = firstWordsOf(text[locale]);
    return {id, key, part, emblem, text: title[locale], words};
  }

  const opening = [
    prayer('sign-of-the-cross', 'cross'),
    prayer('apostles-creed', 'cross'),
    prayer('our-father', 'large'),
    ...range(3).map(i => prayer('hail-mary', 'small', `hail-mary-${i + 1}`)),
    prayer('glory-be', 'chain'),
  ];
  const hailMary = prayer('hail-mary', 'small');
  const decade = [
    {
      id: 'mystery',
      key: 'mystery',
      part: 'window',
      emblem: SET_EMBLEMS[choice],
      text: t(`games.rosary-builder.mysteries.${mystery.id}`),
    },
    prayer('our-father', 'large'),
    {
      ...hailMary,
      text: t('games.rosary-builder.tenTimes', {prayer: hailMary.text}),
    },
    prayer('glory-be', 'chain'),
    prayer('fatima-prayer', 'chain'),
  ];
  return {
    mystery,
    puzzles: Object.entries({opening, decade}).map(([stretch, items]) => ({
      stretch,
      ...dealPuzzle(items, random, HANDFUL),
    })),
  };
}
