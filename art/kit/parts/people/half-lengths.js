// People shown to the waist on a card with no frame, and the ledge that they rise from.
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {figure} from '../../people/figure.js';
import {slab} from '../../shared/ornaments.js';

/** A `figure` that ends `depth` below its neck. */
export function halfLength(pen, {depth = 360, ...look}, drawPart) {
  const cropped = pen.bent(([x, y]) => [x, Math.min(y, depth)]);
  figure(cropped, look, drawPart);
}

export function beadedLedge(pen, {glass = 'blue', width = 740}) {
  pen
    .glass(slab(-width / 2, -26, width, 52, 20), glass, {lead: 11, tone: 0.2})
    .dots(along(`${-width / 2},0 ${width / 2},0`, width / 14), 9, shade('light'));
}
