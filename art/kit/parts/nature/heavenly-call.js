// The voice of God, shown as light that ripples outwards.
import {polar, range} from '../../../engine/shapes.js';
import {inTurn, spaced} from '../../shared/scenery.js';

/** Falls from the origin for `reach`, fanning out by `spread` degrees. */
export function callingLight(pen, {glass = ['light', 'gold'], reach = 700, spread = 40}) {
  const arc = (radius, width) => spaced(13, width / 12, 180).map(angle => polar(0, 0, radius, angle));
  const ripples = range(Math.floor(reach / 96)).flatMap(i => [70, 96].map(radius => radius + i * 96));
  [reach, ...ripples.reverse()].forEach((radius, i) =>
    pen.glass([[0, 0], ...arc(radius, spread)], inTurn(glass, i), {lead: 5, tone: 0.9 - (radius / reach) * 0.6}),
  );
}
