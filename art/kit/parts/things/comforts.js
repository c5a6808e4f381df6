// Hot soup, white bread, clean linen and a soft cushion.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, paned, points} from '../../shared/ornaments.js';

/** The origin is the middle of the foot. */
export function steamingSoup(pen, {glass = 'blue', soup = 'orange'}) {
  pen
    .glass(symmetric('0,-100 108,-100! 90,-44 44,-14! 50,0! 0,0'), glass, paned(...bothSides(['44,-104 38,-50 16,6'])))
    .dots(along('-88,-64 0,-48 88,-64', 22), 5.5, shade('cream'));
  pen.glass(oval(0, -100, 110, 32), 'cream', BRIGHT);
  pen
    .glass(oval(0, -100, 94, 22), soup, FINE)
    .dots(points('-60,-100 -12,-92 26,-108'), 7, shade('green'))
    .dots(points('-34,-108 16,-90 66,-96'), 7, shade('ruby'));
  pen.glass(rod('52,-104 104,-168', 16), 'tan', FINE);
  for (const [x, y] of points('-52,-122 -8,-132 36,-126'))
    pen.at(x, y).glass(petal('0,0 -10,-30 10,-62 0,-96', 20), 'white', {lead: 3, tone: 0.6});
}

/** A cloth gathered and tied round something precious. */
export function tiedLinenBundle(pen, {glass = 'white', trim = 'ruby'}) {
  pen.glass(symmetric('0,-108! 20,-90! 54,-102! 24,-56! 0,-56'), glass, paned(...bothSides(['8,-50 21,-96'])));
  pen
    .glass(symmetric('0,-62 24,-60! 76,-12 80,50 44,80 0,84'), glass, paned(...bothSides(['14,-66 54,0 48,90'])))
    .dots(along('-70,50 0,70 70,50', 16), 4, shade('gold', -0.5));
  pen.glass(rod('-26,-58 26,-58', 14), 'gold', FINE);
  crosslet(pen, 0, 4, 0.92, trim);
}

/** Hangs from the origin. */
export function hemmedHandkerchief(pen, {glass = 'white', trim = 'blue'}) {
  pen.glass(scallop('0,40! 60,118! 6,176! -58,124!', 9), 'sky', FINE);
  pen
    .glass(
      '-16,-30! 0,-14! 20,-30! 14,10 62,116! 6,170! -60,122! -14,10',
      glass,
      paned('0,-20 -8,70 -28,160', '2,-20 16,70 36,150'),
    )
    .dots(along('-48,114 6,154! 52,108', 14), 4, shade(trim));
}

export function crossScoredLoaf(pen, {glass = 'cream'}) {
  pen
    .glass(symmetric('0,-46 42,-34 62,6 48,36 0,42'), glass, BRIGHT)
    .blush(oval(0, 30, 64, 30), shade('tan', -0.3), 0.8)
    .lines(['-42,-2 0,-14 42,-2', '2,-40 -4,-12 0,22'], 10, shade('brown', 0.8));
}

export function relicCushion(pen, {glass = 'ruby', trim = 'gold'}) {
  for (const tassel of bothSides(['112,-72 150,-50', '132,70 158,108'])) pen.glass(petal(tassel, 22), trim, FINE);
  pen.glass(symmetric('0,-76 118,-80! 122,0 140,78! 0,84'), trim, BRIGHT);
  pen.glass(symmetric('0,-64 106,-67! 110,0 123,66! 0,71'), glass, {lead: 3.5});
}
