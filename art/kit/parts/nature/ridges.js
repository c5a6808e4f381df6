// Rocky skylines, with the origin at the middle of the base.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {FINE, paned, points} from '../../shared/ornaments.js';

export function sawtoothRidge(pen, {glass = 'grey', scrub = 'green'}) {
  pen.glass(
    points('-190,0 -112,-230 -90,-196 -58,-290 -34,-244 0,-336 34,-252 60,-296 88,-204 110,-232 190,0'),
    glass,
    paned('-58,-290 -70,-180! -46,-120! -70,4', '0,-336 -10,-220! 14,-160! -4,4', '60,-296 50,-190! 78,-120! 66,4'),
  );
  pen
    .glass(points('-170,0 -84,-150 -52,-108 -8,-186 36,-112 66,-146 160,0'), 'violet', {
      ...paned('-8,-186 -18,-100! 8,4', '-84,-150 -76,4'),
      tone: 0.7,
    })
    .lines(['4,-130 26,-84', '-60,-84 -44,-52'], 5, shade(glass, 1));
  for (const [x, y] of points('-70,-22 10,-18')) pen.glass(scallop(oval(x, y, 40, 16), 13), scrub, FINE);
}
