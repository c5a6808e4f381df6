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
