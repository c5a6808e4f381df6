// A carpenter's bench and what lies on it.
import {rod} from '../../../engine/cut.js';
import {box} from '../../../engine/shapes.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';
import {corners, spaced, uprights} from '../../shared/scenery.js';

/** As wide as the window. The origin is the middle of its top. */
export function joinersBench(pen, {glass = 'chestnut'}) {
  pen.glass(box(-380, 30, 760, 240), glass, {cuts: uprights(spaced(6, 116)), vary: 0.5});
  pen
    .glass(slab(-390, 0, 780, 48), 'tan', {cuts: uprights([-130, 150]), vary: 0.3})
    .lines(['-320,18 -240,28 -150,18', '-100,30 10,18 120,28', '180,18 250,28 330,20'], 3.5, undefined, 0.45)
    .dots(corners('-300,34 300,34'), 5);
}

export function woodShaving(pen) {
  pen.glass(rod('-44,-6 0,-6 24,-26 10,-52 -14,-44 -6,-26', 13), 'cream', FINE);
}

export function joinersPlane(pen) {
  pen.glass(corners('4,-40 -34,-104 -10,-116 32,-40'), 'steel', FINE);
  pen.glass(rod('58,-44 58,-72 72,-90', 22), 'chestnut', FINE);
  pen
    .glass(slab(-86, -54, 172, 54, 12), 'ginger', BRIGHT)
    .lines(['-66,-34 -20,-28 20,-36', '-20,-14 24,-18 68,-14'], 3.5, undefined, 0.5);
}
