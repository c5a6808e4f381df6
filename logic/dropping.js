/** A drop this near a spot still counts, since a finger hides what it carries. */
const REACH = 28;

const gapTo = ({x, y}, box) =>
  Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );

const offCentre = ({x, y}, box) =>
  Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y);

/** Of boxes `{x, y, width, height}`, the one that a drop at `point` was meant for. */
export const nearestBox = (point, boxes) =>
  boxes
    .filter(box => gapTo(point, box) <= REACH)
    .sort(
      (a, b) =>
        gapTo(point, a) - gapTo(point, b) ||
        offCentre(point, a) - offCentre(point, b),
    )[0];

/** A finger that strays less than this meant to tap. */
const WOBBLE = 14;

export const isWobble = (from, to) =>
  Math.hypot(to.x - from.x, to.y - from.y) < WOBBLE;

/** What can be seen of boxes that scroll up and down inside `frame`. */
export const visibleParts = (boxes, frame) =>
  boxes
    .map(box => {
      const y = Math.max(box.y, frame.y);
      const foot = Math.min(box.y + box.height, frame.y + frame.height);
      return {...box, y, height: foot - y};
    })
    .filter(({height}) => height > 0);

const EDGE = 56;

/** How hard a finger near an edge of `frame` pulls it: from -1 (up) to 1 (down). */
export function edgePull({x, y}, frame) {
  const [fromTop, fromFoot] = [y - frame.y, frame.y + frame.height - y];
  // The cards wait beneath the frame or beside it.
  if (fromFoot < 0 || x < frame.x || x > frame.x + frame.width) {
    return 0;
  }
  const nearness = gap => Math.min(1, Math.max(0, 1 - gap / EDGE));
  return nearness(fromFoot) - nearness(fromTop);
}

const MARGIN = 20;

/** The least scroll that brings `box` inside `frame`. */
export function scrollToShow(box, frame) {
  const toTop = box.y - MARGIN - frame.y;
  const toFoot = box.y + box.height + MARGIN - frame.y - frame.height;
  return Math.min(toTop, Math.max(0, toFoot));
}
