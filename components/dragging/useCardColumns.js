import {useScreen} from '../layout/useScreen';

/** The narrowest that a card can be, with a picture or with words alone. */
const LEAST = {pictured: 112, worded: 200};

/** How many of `cards` stand side by side in `width` (a Column's by default), in rows as even as can be. */
export function useCardColumns(cards, width) {
  const {columnWidth, hasLargeText} = useScreen();
  const isPictured = cards.some(({imageKey, emblem}) => imageKey || emblem);
  const least = LEAST[isPictured ? 'pictured' : 'worded'];
  const most = Math.floor(
    (width ?? columnWidth) / (hasLargeText ? 2 * least : least),
  );
  const rows = Math.ceil(cards.length / Math.max(1, most));
  return Math.ceil(cards.length / rows);
}
