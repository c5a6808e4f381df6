// Garments that are held out rather than worn.
import {rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points} from '../../shared/ornaments.js';

/** A cloak tied to a staff and filled with wind. The origin is the grip. */
export function cloakSail(pen, {glass = 'black', lining = 'white'}) {
  const folds = ['0,-350 50,-170 62,40 20,300', '0,-350 104,-190 124,20 30,300', '0,-356 150,-210 176,0 40,300'];
  pen.glass('0,-350! 120,-100 30,300! 30,110 22,-120', lining, BRIGHT);
  pen
    .glass('0,-356! 130,-300 214,-150 222,30 150,200 26,304! 72,110 62,-130', glass, {
      cuts: folds,
      tone: 0.4,
      vary: 0.5,
    })
    .lines(['110,-286 180,-170 198,-20', '120,-190 150,-50 132,110'], 6, shade('steel'), 0.7);
  pen.glass(rods(['0,-420 0,400', '-28,-392 28,-392'], 18), 'brown', paned('-20,-160 20,-170', '-20,160 20,150'));
  for (const y of [-346, 296]) {
    pen.glass(petal(`0,${y} -22,${y + 22} -28,${y + 56}`, 22), glass, FINE);
    pen.glass(oval(4, y, 23, 16), glass, FINE);
  }
}

/** Held up by its shoulders, with the origin at the neck. */
export function giftChasuble(pen, {glass = 'white', trim = 'gold', stars = 'blue'}) {
  const outline = symmetric('0,14 30,-6! 88,12! 128,66 166,146! 122,184! 104,262 66,306 0,320');
  const cloth = pen.glass(outline, glass, paned('-88,8 -102,110 -124,190', '88,8 102,110 124,190'));
  for (const [x, y] of points('-60,130 60,130 -66,194 66,194 -52,258 52,258'))
    cloth.wash(star(x, y, 19, 7, 4), shade(stars));
  const orphreys = ['0,20 0,330', '0,112 -80,2', '0,112 80,2'];
  pen.glass(within(rods(orphreys, 32), outline), trim, FINE).dots(
    orphreys.flatMap(line => along(line, 26)),
    5,
    shade('ruby'),
  );
  pen.glass(oval(0, 8, 44, 26), trim, FINE);
  pen.glass(oval(0, 4, 29, 14), stars, FINE);
  beads(pen, [[0, 108]], 21, stars);
}
