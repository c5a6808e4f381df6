// The coins and standing stones of the kingdom of Aksum.
import {join} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, polar, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, paned, slab} from '../../shared/ornaments.js';
import {levels, spaced, twinCorners} from '../../shared/scenery.js';

export function aksumCoin(pen, {glass = 'gold'}) {
  pen.glass(oval(9, 4, 100), 'orange', BRIGHT).lines(spokes(9, 4, 84, 104, 48), 2.5);
  pen.glass(oval(0, 0, 100), glass, BRIGHT).dots(
    range(20).map(i => polar(0, 0, 86, i * 18)),
    5.5,
    shade('brown', 0.4),
  );
  pen.glass(oval(0, 0, 72), glass, {cuts: spokes(0, 0, 0, 80, 4, 0.5), lead: 4, tone: -0.9, vary: 0.1});
  crosslet(pen, 0, 0, 1.4, 'light');
}

/** A stone carved like a tall house, with a false door and storeys of windows. */
export function aksumStele(pen, {glass = 'silver'}) {
  const storeys = spaced(6, 52, -226);
  const stone = pen.glass(
    join(twinCorners('30,-384 48,0'), oval(0, -400, 38)),
    glass,
    paned(...levels([-70, ...storeys.map(y => y - 26)])),
  );
  storeys.forEach(y => [-21, 5].forEach(x => stone.wash(box(x, y - 12, 16, 24), shade('black'))));
  stone.dots([[0, -408]], 13, shade('grey', -1));
  pen.glass(box(-19, -60, 38, 52), 'grey', FINE);
  pen.glass(slab(-66, -14, 132, 22), glass, BRIGHT);
}
