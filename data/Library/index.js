// The read-only content. A file is opened the first time one of its records is asked for.
import feasts from '../../content/index/feasts.json';
import files from '../../content/index/files';
import hostPictures from '../../content/index/hostPictures.json';
import idsByFile from '../../content/index/ids.json';
import {pickIndex} from '../../logic/dailyPicks';
import {citeScripture} from '../../logic/scripture';

const ids = Object.fromEntries(
  Object.entries(idsByFile).map(([name, lists]) => [name, lists.flat()]),
);
const opened = {};

const all = collection =>
  (opened[collection] ??= files[collection].flatMap(open => open()));

function get(collection, id) {
  const lists = idsByFile[collection];
  const file = lists.findIndex(list => list.includes(id));
  return files[collection][file]?.()[lists[file].indexOf(id)];
}

const pickOn = (collection, day) =>
  get(collection, ids[collection][pickIndex(day, ids[collection].length)]);

export const library = {
  /** Each collection's ids, in order. */
  ids,
  all,
  get,
  /** A date's own saint, then its second if it has one. */
  saintIdsOn: feast => feasts[feast],
  saintsOn: feast => feasts[feast].map(id => get('saints', id)),
  wordOn: day => pickOn('words', day),
  verseOn: day => pickOn('verses', day),
  /** Such a picture never becomes a game piece. */
  showsHost: imageKey => hostPictures.includes(imageKey),
  /** Where a picture differs from its changed twin, if it has one. */
  differencesIn: imageKey =>
    require('../../assets/differenceSpots.json')[imageKey],
  cite: (ref, locale) => citeScripture(ref, locale, all('books')),
};
