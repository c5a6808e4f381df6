// The geometry that arms and legs share.
import {join} from '../../../engine/cut.js';
import {oval, range, ribbon} from '../../../engine/shapes.js';

export const between = (from, to, amount) => from.map((value, i) => value + (to[i] - value) * amount);

/** A tapering length of limb with a gentle swell, rounded at its root and square at its end. */
export const limb = (from, to, rootWidth, endWidth, swell = 6) =>
  join(
    oval(...from, rootWidth / 2),
    ribbon(
      range(11).map(i => between(from, to, i / 10)),
      t => rootWidth + (endWidth - rootWidth) * t + swell * Math.sin(Math.PI * t ** 0.8),
    ),
  );
