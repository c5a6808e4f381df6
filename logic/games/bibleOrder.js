import {unique} from '../lists';
import {dealPuzzle} from '../placing';

export const WHOLE_BIBLE = 'whole-bible';

/** The books on offer at once. The next one on the shelf is always among them. */
export const ARMFUL = 4;

export const sectionsOf = books => unique(books.map(({section}) => section));

export const booksIn = (choice, books) =>
  books.filter(({section}) => choice === WHOLE_BIBLE || section === choice);

const packOf = ({puzzles}) =>
  puzzles.flatMap(({cards}) => cards.map(({id}) => id)).join();

/** One section, or all seven in turn. */
export function dealBibleOrder(table) {
  const {library, locale, random, choice, previous} = table;
  const books = booksIn(choice, library.all('books'));
  const puzzles = sectionsOf(books).map(section => {
    const items = booksIn(section, books).map(({code, name}) => ({
      id: code,
      text: name[locale],
    }));
    return {section, ...dealPuzzle(items, random, ARMFUL)};
  });
  const round =
    choice === WHOLE_BIBLE ? {variant: WHOLE_BIBLE, puzzles} : {puzzles};
  return previous && packOf(previous) === packOf(round)
    ? dealBibleOrder(table)
    : round;
}
