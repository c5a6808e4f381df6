import {useScreen} from '../../../components/layout/useScreen';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import {space, widths} from '../../../styles/measures';

/** The header, the pager and the column's padding. */
const CHROME = 180;
/** Under this, a stage and all of its cards cannot be seen at once. */
const SHORT = 590;
/** Enough of what follows a panel to show that the page goes on. */
const GLIMPSE = 48;
export const PANEL_PADDING = space.s;

/** The room in a Panel: the `width` inside either half, and the `height` in view. */
export function usePanel() {
  const {width, height, gutter, columnWidth, isWide} = useScreen();
  const half = isWide ? Math.min(width, widths.most) / 2 - gutter : columnWidth;
  const room = {width: half - 2 * PANEL_PADDING, height: height - CHROME};
  return {
    ...room,
    isWide,
    isShort: !isWide && room.height < SHORT,
    /** The widest scene that leaves `trayHeight` in view beneath it, but never under `least`. */
    sceneWidth(trayHeight, least) {
      const free =
        room.height - 2 * PANEL_PADDING - (isWide ? GLIMPSE : trayHeight);
      return Math.min(room.width, 480, Math.max(least, free / PICTURE_RATIO));
    },
  };
}
