// A knitted glove that leaves the fingers bare.
import {shade} from '../../../engine/palette.js';
import {spaced} from '../../shared/scenery.js';

/** Laid over an open or resting hand: wrist at the origin, fingers up, thumb to the left. */
export function fingerlessMitt(pen, {glass = 'chestnut'}) {
  pen
    .glass('-23,2! -29,-16 -45,-38! -29,-50! -28,-68! 0,-74 33,-62! 29,-28 23,2!', glass, {lead: 4.5, tone: -0.1})
    .lines(
      spaced(4, 11).map(x => `${x},-4 ${x * 1.15},-58`),
      3,
      shade(glass, 1),
    );
  pen.glass('-29,-72! 0,-78 34,-66! 32,-55! 0,-65 -29,-60!', glass, {lead: 3.5, tone: 0.8});
}
