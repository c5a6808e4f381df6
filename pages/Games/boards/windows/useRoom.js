import {useScreen} from '../../../../components/layout/useScreen';
import {PICTURE_RATIO} from '../../../../components/pictures/Picture';
import {range} from '../../../../logic/lists';
import {space} from '../../../../styles/measures';
import {SIDE_TRAY_WIDTH, useStage} from '../placing/useStage';

const HEADER = 68;
export const SILL_HEIGHT = 112;
/** Five rows of pieces need this much to suit a thumb; a shorter screen scrolls. */
const LEAST_HEIGHT = 325;

/** The room for the glass. It never depends on what the lamp is saying, so nothing moves under a finger. */
export function useRoom() {
  const {width, height, hasLargeText} = useScreen();
  const {isBeside: isSideways, isShort} = useStage();
  const isBeside = isSideways && isShort;
  const margin = isShort ? space.s : space.m;
  const sill = hasLargeText ? 2.2 * SILL_HEIGHT : SILL_HEIGHT;
  const down = height - HEADER - (isBeside ? 0 : sill) - 2 * margin;
  return {
    width: width - (isBeside ? SIDE_TRAY_WIDTH : 0) - 2 * margin,
    height: Math.max(LEAST_HEIGHT, down),
    gap: margin - space.xs,
    margin,
    isBeside,
  };
}

/** The columns in which `count` windows stand largest, and how wide each then is. */
export const fitWindows = ({width, height, gap}, count) =>
  range(count)
    .map(index => index + 1)
    .map(columns => {
      const across = (width + gap) / columns - gap;
      const down = (height + gap) / Math.ceil(count / columns) - gap;
      return {
        columns,
        width: Math.floor(Math.min(across, down / PICTURE_RATIO)),
      };
    })
    .reduce((best, fit) => (fit.width > best.width ? fit : best));
