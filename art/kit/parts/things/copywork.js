// Things to sing from and to learn letters on, centred on the origin.
import {rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {oval, range, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';

export function carolSheet(pen, {glass = 'ruby'}) {
  const page = pen.glass('-92,-112! 92,-112! 86,0 94,112! -90,112! -96,0', 'cream', BRIGHT);
  for (const top of [-44, 34])
    page.lines(
      range(4).map(i => `-78,${top + i * 13} 76,${top + i * 13}`),
      3,
      shade(glass),
    );
  for (const [x, y] of points('-58,-8 -22,-16 14,-8 50,-22 -58,56 -22,70 14,62 50,72'))
    page
      .feature(oval(x, y, 12, 9), LEAD)
      .feature(rod(`${x + 10},${y} ${x + 10},${y - 34}! ${x + 21},${y - 22}`, 4.5), LEAD);
  [-46, 46].forEach(x => page.wash(star(x, -78, 14, 6, 5), shade('blue')));
  [-116, 114].forEach(y => pen.glass(rod(`-94,${y} 96,${y}`, 18), glass, FINE));
  pen.glass(star(0, -76, 27, 12, 5), 'gold', {lead: 3, tone: 0.3});
}

export function romanWaxTablet(pen, {glass = 'tan', wax = 'wine'}) {
  pen.glass(slab(-104, -78, 208, 156), glass, paned('-110,-84 110,84', '110,-84 -110,84'));
  pen
    .glass(slab(-82, -56, 164, 112, 4), wax, {lead: 4.5, tone: -0.2})
    .feature(
      rods(
        [
          '-68,16 -49,-36! -30,16',
          '-60,0 -38,0',
          '-14,-12 10,-18 8,-32 -14,-36! -14,16! 12,11 14,-4 -14,-12',
          '66,-30 44,-34 31,-10 44,14 66,10',
        ],
        7,
      ),
      shade('light', 0.6),
    );
}
