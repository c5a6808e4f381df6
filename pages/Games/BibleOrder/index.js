import {
  WHOLE_BIBLE,
  booksIn,
  dealBibleOrder,
  sectionsOf,
} from '../../../logic/games/bibleOrder';
import {inTurn} from '../boards/placing/inTurn';
import {SECTION_EMBLEMS} from './bindings';
import Section from './Section';

function choices({t, locale, library}) {
  const canon = library.all('books');
  return [...sectionsOf(canon), WHOLE_BIBLE].map(id => {
    const books = booksIn(id, canon);
    return {
      id,
      emblem: SECTION_EMBLEMS[id],
      text: t(`games.bible-order.sections.${id}.name`),
      caption: t('games.bible-order.books', {
        count: books.length,
        first: books[0].name[locale],
        last: books.at(-1).name[locale],
      }),
    };
  });
}

export default {choices, deal: dealBibleOrder, Board: inTurn(Section)};
