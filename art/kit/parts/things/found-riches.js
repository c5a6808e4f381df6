// The pearl of great price, and the treasure hidden in a field.
import {scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {box, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';
import {coin} from './treasure.js';

/** Points of light to lay behind something precious. */
export function pointedLustre(pen, {glass = 'light'}) {
  pen.glass(star(0, 0, 170, 112, 14), glass, {cuts: spokes(0, 0, 0, 180, 14, 0.5), lead: 5, tone: 0.4, vary: 0.5});
}

/** An open chest, half out of the soil. */
export function unearthedChest(pen, {glass = 'ruby'}) {
  pen.glass('-128,-120! -136,-220 -90,-262 90,-262 136,-220 128,-120!', glass, {lead: 6, tone: 0.2});
  pen.glass('-106,-120! -112,-212 -80,-240 80,-240 112,-212 106,-120!', 'wine', {lead: 4.5, tone: -0.6});
  points('-22,-196 26,-192 -62,-168 66,-166 -16,-160 30,-156 -100,-136 102,-134 -54,-130 0,-126 56,-128').forEach(
    spot => coin(pen.at(...spot, {scale: 1.05}), {}),
  );
  [
    [-44, -156, 'green'],
    [50, -152, 'sky'],
  ].forEach(([x, y, gem]) => pen.glass(star(x, y, 25, 25, 3), gem, {...FINE, cuts: spokes(x, y, 0, 30, 3)}));
  pen.glass(box(-130, -120, 260, 124), glass, paned('-140,-56 140,-56'));
  [-98, 74].forEach(x => pen.glass(box(x, -120, 24, 124), 'gold', FINE).dots(points(`${x + 12},-80 ${x + 12},-44`), 4));
  pen.glass(slab(-138, -126, 276, 24), 'gold', BRIGHT);
  pen
    .glass(slab(-24, -108, 48, 56), 'gold', FINE)
    .dots([[0, -86]], 8, LEAD)
    .lines(['0,-86 0,-62'], 8, LEAD, 1);
  pen
    .glass(scallop('-170,14 -130,-10 0,4 130,-10 170,14 0,34', 18), 'chestnut', {lead: 6, tone: 0.5})
    .dots(points('-130,6 -70,18 -10,14 50,20 120,4'), 5, shade('tan'), 0.7);
}
