// How each book is bound: its colour, and an emblem of something inside it.
import {sum} from '../../../logic/lists';

export const SECTION_EMBLEMS = {
  pentateuch: 'tablets',
  history: 'crown',
  wisdom: 'song',
  prophets: 'scroll',
  gospels: 'jesus',
  paul: 'letter',
  catholic: 'lamb',
  'whole-bible': 'shelf',
};

const BOOKS_BY_EMBLEM = {
  anchor: 'HEB',
  angel: 'TOB MAT',
  basket: 'AMO',
  bell: 'ZEP',
  boat: 'MRK',
  bread: '2TH',
  candle: '1MA 1JN',
  church: '2CH HAG',
  clock: 'ECC',
  cloud: '1TH',
  coat: '2TI',
  crook: '2SA',
  cross: 'ROM',
  crown: '1KI EST COL',
  door: 'NEH',
  dove: 'JOL ACT',
  drop: 'JER',
  ear: '1SA',
  eye: 'HAB',
  family: '2MA 1TI',
  fish: 'JON',
  flame: 'EXO 2KI',
  font: 'TIT',
  footprints: 'NUM 2JN',
  friends: 'SIR',
  gift: '2CO',
  grapes: 'JHN GAL',
  hands: 'JDT JUD',
  handshake: 'PHM',
  heart: '1CO',
  house: '3JN',
  incense: 'LEV',
  keys: '1PE',
  lamb: 'REV',
  lamp: 'WIS',
  lily: 'SNG',
  flower: 'HOS',
  manger: 'LUK',
  moon: 'DAN',
  mountain: 'OBA 2PE',
  oil: 'JAS',
  palm: 'ZEC',
  path: 'PRO BAR',
  rainbow: 'GEN',
  scales: 'JDG',
  scroll: 'EZR',
  seed: 'ISA',
  shield: 'JOS EPH',
  smile: 'PHP',
  song: '1CH PSA',
  star: 'MIC',
  storm: 'JOB NAM',
  sun: 'MAL',
  tablets: 'DEU',
  tear: 'LAM',
  wheat: 'RUT',
  wind: 'EZK',
};

const COLOURS = ['ruby', 'sapphire', 'emerald', 'violet', 'verdigris'];

/** Books of one name, such as the two of Samuel, share a colour. */
export function bindingOf(code) {
  const letters = [...code.replace(/\d/, '')];
  const shade = sum(letters.map((letter, i) => letter.charCodeAt(0) * (i + 1)));
  return {
    colour: COLOURS[shade % COLOURS.length],
    emblem: Object.keys(BOOKS_BY_EMBLEM).find(name =>
      BOOKS_BY_EMBLEM[name].includes(code),
    ),
  };
}
