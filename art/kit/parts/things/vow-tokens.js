// Signs of a life promised to God: an arm ring and a lock of cut hair.
import {minus} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, points, slab} from '../../shared/ornaments.js';

export function crossBracelet(pen, {glass = 'gold', enamel = 'ruby'}) {
  pen.glass(minus(oval(0, -8, 104, 76), oval(0, 2, 84, 56)), glass, DEEP);
  pen.glass('-104,-14! -72,20 0,36 72,20 104,-14! 104,28 72,68 0,84 -72,68 -104,28', glass, BRIGHT);
  beads(pen, points('-66,46 -90,24 66,46 90,24'), 10, 'teal', 'white');
  pen.glass(oval(0, 54, 48), glass, BRIGHT);
  pen.glass(oval(0, 54, 37), enamel, {lead: 4});
  crosslet(pen, 0, 54, 0.72, 'white');
}

/** The origin is the tie; the hair hangs below it. */
export function shornLock(pen, {glass = 'blond', tie = 'ruby'}) {
  const tress = '-32,-52! 34,-58! 20,0 52,70 44,134 70,200! 32,184! 34,238! -4,200! -26,226! -42,156 -30,84 -20,0';
  pen
    .glass(tress, glass, paned('-10,-70 -6,0 -2,84 -14,150 -4,206', '14,-70 7,0 26,76 16,136 34,190'))
    .lines(
      ['-14,30 -16,90 -28,150 -22,196', '6,40 10,90 2,150 22,206', '28,40 38,84 32,136 50,180'],
      4,
      shade(glass, -1),
    );
  pen.glass(slab(-27, -11, 54, 22), tie, FINE);
}
