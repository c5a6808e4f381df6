// A pickup truck of the 1940s, facing right and standing on the origin.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';

export function pickupTruck(pen, {glass = 'green'}) {
  pen.glass(slab(-200, -128, 190, 86), glass, paned('-206,-100 0,-100'));
  pen
    .glass('90,-140! 164,-132 194,-104 196,-42! 90,-42!', glass, BRIGHT)
    .lines(['120,-120 170,-114'], 5, shade('cream'));
  pen
    .glass('-18,-42! -18,-180 6,-212 60,-212 84,-196 106,-138! 106,-42!', glass, BRIGHT)
    .feature(rod('4,-118 26,-118', 7), shade('cream'));
  pen
    .glass('2,-140! 2,-180 14,-194 58,-194 70,-184 86,-140!', 'sky', FINE)
    .lines(['22,-150 46,-184'], 8, shade('white'));
  for (const x of [-116, 128]) {
    pen.glass(within(oval(x, -42, 64, 60), box(x - 70, -110, 140, 72)), glass, DEEP);
    pen.glass(oval(x, -42, 42), 'raven', BRIGHT);
    pen.glass(oval(x, -42, 23), 'cream', FINE).dots([[x, -42]], 9, shade('ruby'));
  }
  pen.glass(oval(192, -104, 12, 17), 'light', FINE);
  ['-208,-42 -184,-42', '-46,-38 58,-38', '188,-42 210,-42'].forEach(bar => pen.glass(rod(bar, 14), 'steel', FINE));
}
