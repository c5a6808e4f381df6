// An open motor car of about 1915, with children aboard.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';
import {spaced, spokedDisc} from '../../shared/scenery.js';

/** `riders` lists the figure options of up to three children, from the back seat forward. */
export function touringCar(pen, {glass = 'ruby', riders = []}, drawPart) {
  riders.forEach((rider, i) =>
    drawPart(pen, {
      part: 'halfLength',
      at: [i * 84 - 142, -196],
      scale: 0.46,
      depth: 160,
      age: 'child',
      halo: false,
      ...rider,
    }),
  );
  pen.glass(points('66,-146 72,-236 92,-236 92,-146'), 'sky', {lead: 5.5, tone: 1});
  pen.glass(slab(176, -148, 26, 96), 'gold', BRIGHT);
  pen
    .glass(
      '-204,-164! -150,-146 60,-144! 88,-156! 182,-140! 182,-52! -170,-52! -196,-96',
      glass,
      paned('-62,-170 -62,-40', '40,-170 40,-40', '90,-170 90,-40'),
    )
    .lines(
      spaced(4, 17, 136).map(x => `${x},-138 ${x},-112`),
      5,
    )
    .wash(points('-36,-84 -42,-122 -24,-104 -11,-128 2,-104 20,-122 14,-84'), shade('gold', 0.4));
  pen.glass(oval(208, -122, 14, 21), 'light', FINE);
  pen.glass(
    rod('-186,-52 -164,-96 -122,-110 -80,-94 -56,-50! 62,-50! 86,-94 128,-108 170,-94 192,-60', 14),
    'black',
    FINE,
  );
  for (const x of [-122, 128]) {
    pen.glass(oval(x, -48, 48), 'raven', BRIGHT);
    spokedDisc(pen, x, -48, 28, 'cream', 'gold');
  }
}
