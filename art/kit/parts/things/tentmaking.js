// A tentmaker's needle and finished work.
import {join, minus, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE} from '../../shared/ornaments.js';
import {eachSide, twinCorners} from '../../shared/scenery.js';

/** Its thread trails down and to the right, towards the cloth. */
export function tentNeedle(pen, {glass = 'gold'}) {
  pen.glass(minus(join(taper('0,-110 0,86', 17, 4), oval(0, -128, 17, 36)), oval(0, -130, 6, 19)), 'white', FINE);
  pen.glass(rod('0,-130 50,-150 84,-90 96,-10 150,20 240,-10', 10), glass, {lead: 3, tone: 0.7});
}

export function stitchedTent(pen, {glass = 'orange', stripe = 'ruby', flap = 'cream'}) {
  pen.glass(rods(['-18,-272 10,-226', '18,-272 -10,-226'], 11), 'brown', FINE);
  pen.glass(twinCorners('0,-240 120,0'), 'night', DEEP);
  eachSide(pen, side => {
    const seam = '0,-244 76,-110 160,0';
    side
      .glass('0,-244! 110,-120 230,0! 90,0! 30,-90 0,-180!', x => (x > 100 ? stripe : glass), {
        ...BRIGHT,
        cuts: [seam],
        vary: 0,
      })
      .lines(
        along(seam, 20).map(([x, y]) => `${x - 9},${y + 5} ${x + 9},${y - 5}`),
        5,
        shade('white', 1),
      );
    side.glass('0,-180! 30,-90 90,0! 96,-46! 46,-104', flap, FINE);
  });
}
