import {useScreen} from '../../../../components/layout/useScreen';
import {PICTURE_RATIO} from '../../../../components/pictures/Picture';
import {range} from '../../../../logic/lists';
import {space, widths} from '../../../../styles/measures';

export const SIDE_TRAY_WIDTH = 340;

/** About how much height goes to the header and progress, and to a tray beneath. */
const [ABOVE, TRAY] = [140, 210];

/** The room for a puzzle's places. On a screen held sideways the tray stands beside them. */
export function useStage() {
  const {width, height, hasLargeText} = useScreen();
  const isBeside = width > height && width >= widths.column;
  const isShort = height < 700;
  const across = width - (isBeside ? SIDE_TRAY_WIDTH : 0) - 2 * space.m;
  const handColumns = hasLargeText || (isBeside && !isShort) ? 1 : 2;
  const mostWordy = isBeside ? 4 : 2;
  const handWidth = isBeside ? SIDE_TRAY_WIDTH - 3 * space.l : across;
  return {
    width: Math.min(across, widths.tablet),
    height: height - ABOVE - (isBeside ? 0 : TRAY),
    isBeside,
    isShort,
    /** How many cards of several lines the tray has room for. */
    wordyCards: isShort ? 1 : mostWordy,
    /** About how wide a card is in a full hand. */
    cardWidth: handWidth / handColumns - 10,
    handColumns,
    hasLargeText,
  };
}

/**
 * The columns that give `count` pictures the most room, in cells at least
 * `leastWidth` wide that need `extraHeight` besides their picture.
 */
export function fitPictures(stage, {count, leastWidth, extraHeight}) {
  const least = stage.hasLargeText ? 2 * leastWidth : leastWidth;
  const most = Math.max(1, Math.min(count, Math.floor(stage.width / least)));
  return range(most)
    .map(i => {
      const columns = i + 1;
      const rowHeight = stage.height / Math.ceil(count / columns);
      const pictureWidth = Math.min(
        stage.width / columns - space.l,
        (rowHeight - extraHeight) / PICTURE_RATIO,
      );
      return {columns, pictureWidth};
    })
    .reduce((best, fit) => (fit.pictureWidth > best.pictureWidth ? fit : best));
}
