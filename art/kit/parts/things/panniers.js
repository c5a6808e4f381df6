// What a working animal wears and carries.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';
import {levels} from '../../shared/scenery.js';

/** A collar at the origin, with a lead that runs to `to`. */
export function collarAndLead(pen, {glass = 'ruby', to: [x, y] = [-160, -120]}) {
  const collar = '-42,-12 0,4 42,-12';
  pen.glass(rod(`0,18 ${x * 0.55},${Math.max(y, 18) + 34} ${x},${y}`, 11), glass, FINE);
  pen.glass(rod(collar, 20), glass, FINE).dots(along(collar, 20), 4, shade('gold', 1));
  pen.glass(oval(0, 18, 11), 'gold', FINE);
}

/** A basket of building stones, centred on its rim. */
export function stonePannier(pen, {glass = 'orange', stone = 'cream'}) {
  points('-64,-46 2,-48 -32,-90').forEach(([x, y]) =>
    pen
      .at(x, y, {turn: x / 12})
      .glass(slab(0, 0, 64, 52, 5), stone, BRIGHT)
      .lines(['12,14 32,12', '30,28 52,26'], 3),
  );
  pen
    .glass('-70,0! 70,0! 62,60 44,84! -44,84! -62,60', glass, paned(...levels([32, 58])))
    .lines([-44, -22, 0, 22, 44].map(x => `${x},4 ${x * 0.8},84`));
  pen.glass(rod('-70,0 70,0', 17), 'brown', BRIGHT);
}
