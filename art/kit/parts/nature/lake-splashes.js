// Water stirred by someone who stands on it or sinks into it.
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {FINE} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

export function footRipples(pen, {glass = 'sky'}) {
  [1, 0.8, 0.58].forEach((size, i) =>
    pen.glass(oval(0, 0, 220 * size, 56 * size), glass, {lead: 4.5, tone: i * 0.7 - 0.4}),
  );
}

/** Goes in front of the sinking figure, with the origin on the waterline. */
export function sinkingSplash(pen, {glass = 'sky'}) {
  eachSide(pen, side => {
    side
      .glass('70,20! 112,-40 156,-78 176,-60 150,-30! 188,-36 196,-12 140,26!', glass, {lead: 5, tone: 0.6})
      .lines(['104,0 128,-36 158,-62'], 7, shade('white', 1));
    [
      [176, -96, 30],
      [212, -52, 60],
    ].forEach(([x, y, turn]) => side.at(x, y, {turn}).glass('0,8! -11,-14 0,-28 11,-14', 'white', FINE));
  });
  const swell =
    '-170,20! -136,12 -112,-16! -78,12 -38,-6! 0,20 38,-6! 78,12 112,-16! 136,12 170,20! 100,70 0,80 -100,70';
  pen.glass(swell, 'white', FINE);
  pen.at(0, 20).glass(swell, 'teal', {lead: 5, tone: 0.5});
}
