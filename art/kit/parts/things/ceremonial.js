// The cross, candles, incense and open ciborium of the liturgy.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, petal, symmetric} from '../../../engine/shapes.js';
import {FINE, beads, crosslet, paned, points, slab} from '../../shared/ornaments.js';
import {levels} from '../../shared/scenery.js';
import {plainHost} from './altarware.js';
import {crucifix} from './crosses.js';
import {chalice} from './vessels.js';

/** The origin is the grip, with the crucifix's top 620 above it. */
export function processionalCross(pen, {glass = 'brown'}) {
  pen.glass(rod('0,-290 0,330', 18), 'gold', paned(...levels([-120, 140])));
  crucifix(pen.at(0, -362, {scale: 1.25}), {glass});
  beads(pen, [[0, -278]], 26, 'gold');
}

/** Unlit, with its wick 290 above its foot. */
export function pillarCandle(pen, {glass = 'ruby'}) {
  pen.glass(rod('0,-270 -1,-286 4,-298', 6), 'umber', {lead: 3});
  pen
    .glass(slab(-42, -274, 84, 220), 'cream', {lead: 6, tone: -0.2})
    .wash(rods(['-30,-274 -30,-246', '-10,-274 -10,-226', '10,-274 10,-252', '30,-274 30,-238'], 20), shade('white', 1))
    .wash(box(-42, -108, 84, 22), shade(glass))
    .dots(along('-42,-97 42,-97', 17), 4, shade('light'));
  crosslet(pen, 0, -160, 0.66, glass);
  pen.glass(symmetric('0,-66 66,-66! 22,-40! 26,-22 58,0! 0,0'), 'gold', paned(...levels([-40])));
}

/** The origin is where it meets a wick. */
export function wickFlame(pen) {
  pen.glass('0,10 -48,-10 -68,-60 -50,-120 -12,-168 12,-220! 30,-160 58,-110 68,-58 48,-10', 'orange', {tone: 0.2});
  pen.glass('0,4 -32,-12 -44,-50 -28,-98 4,-150! 28,-98 44,-50 32,-12', 'gold', FINE);
  pen.glass('0,0 -16,-10 -20,-36 1,-82! 20,-36 16,-10', 'light', {lead: 3, tone: 0.9});
}

/** Rises 330 from the origin. */
export function incenseSmoke(pen, {glass = 'white'}) {
  for (const wisp of [
    '-6,0 -34,-60 -14,-126 -44,-196',
    '4,0 26,-80 -4,-164 26,-250 8,-330',
    '34,-110 58,-170 48,-220 66,-268',
  ])
    pen.glass(petal(wisp, 26), glass, FINE).lines([wisp], 5, shade('steel'));
}

/** The ciborium with its lid off, for Communion. */
export function openCiborium(pen) {
  for (const [x, y] of points('-22,-108 22,-108 -44,-100 44,-100 0,-100')) plainHost(pen.at(x, y, {scale: 0.31}), {});
  chalice(pen.at(0, -102, {scale: 0.55}), {});
}
