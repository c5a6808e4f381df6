// Things from David's youth: the giant's crest, Jonathan's bow and the king's cut cloak.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, ribbon, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points} from '../../shared/ornaments.js';
import {spaced} from '../../shared/scenery.js';
import {arrow} from './arms.js';

/** A Philistine's ring of feathers. The origin is the middle of its band. */
export function philistineCrest(pen, {glass = 'ruby', band = 'gold'}) {
  [-3, 3, -2, 2, -1, 1, 0].forEach(place => {
    const quill = `${place * 22},20 ${place * 28},-50 ${place * 39},${Math.abs(place) * 9 - 122}`;
    pen.glass(petal(quill, 44), glass, {lead: 5, tone: place % 2 ? 0 : 0.7}).lines([quill], 4);
  });
  pen.glass(rod('-80,14 0,0 80,14', 32), band, BRIGHT).dots(along('-84,14 0,0 84,14', 24), 6, shade('brown'));
}

/** Held at the origin and aimed to the right, its string pulled `draw` back. */
export function drawnBow(pen, {glass = 'brown', draw = 330}) {
  pen.glass(rod(points(`-104,-264 ${-draw},0 -104,264`), 7), 'cream', {lead: 3.5});
  pen.glass(
    ribbon('-98,-296 -98,-250 -26,-140 0,0 -26,140 -98,250 -98,296', t => 42 - 46 * Math.abs(t - 0.5)),
    (x, y) => (Math.abs(y) < 40 ? 'gold' : glass),
    paned(...spaced(4, 116).map(y => `-120,${y} 40,${y}`)),
  );
  const shaft = pen.at(-draw + 124, 0, {turn: 90});
  arrow(
    shaft.bent(([x, y]) => [x * 1.25, y < 0 ? y + 150 - draw : y]),
    {},
  );
}

function royalCloth(pen, outline, {glass, trim, hem, folds, flowers}) {
  const cloth = pen.glass(outline, glass, {cuts: folds, tone: 0.6, vary: 0.4});
  points(flowers).forEach(([x, y]) => cloth.wash(star(x, y, 17, 6, 4), shade(trim, 0.4)));
  pen.glass(within(rod(hem, 48), outline), trim, FINE);
}

/** Held out by a hand at 300,130 from the wearer's neck. Dots mark where its corner was. */
export function cornerlessCloak(pen, {glass = 'wine', trim = 'gold'}) {
  beads(pen, along('384,540 402,660 410,790! 300,806 190,810', 36), 9, glass);
  royalCloth(
    pen,
    '60,40! 130,60! 300,120! 350,320 382,530! 330,532! 332,596! 276,602! 280,668! 224,674! 228,740! 174,746! 176,812! 60,810!',
    {
      glass,
      trim,
      hem: '300,120 350,320 382,530 410,790! 176,812 60,810',
      folds: ['280,100 270,380 240,690', '240,90 180,400 130,820'],
      flowers: '306,470 298,350 222,440 206,570 186,660 226,320',
    },
  );
}

/** The piece cut from `cornerlessCloak`, hanging from one end of its ragged edge. */
export function cutCloakCorner(pen, {glass = 'wine', trim = 'gold'}) {
  const hem = '224,64 170,130 120,214 46,280! 30,190 -4,100 -8,-10';
  royalCloth(pen, `${hem.replace(' ', '! ')}! 40,-22! 60,16! 106,-4! 122,40! 166,18! 184,62!`, {
    glass,
    trim,
    hem,
    folds: ['10,-20 66,130 56,280'],
    flowers: '88,70 140,92 98,156',
  });
  const tassel = pen.at(46, 284);
  tassel.glass('-8,0! 8,0! 24,64! 0,70 -24,64!', trim, paned('-3,-6 -8,76', '3,-6 8,76'));
  tassel.glass(oval(0, 0, 14), 'blue', FINE);
}
