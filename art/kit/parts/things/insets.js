// Small fields set into a window to hold a second subject: a roundel, a row of niches, a thought, a word.
import {grow, join, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, spokes} from '../../../engine/shapes.js';
import {BRIGHT, points} from '../../shared/ornaments.js';
import {archway, brickwork, spaced} from '../../shared/scenery.js';

export function pearledRoundel(pen, {glass = 'blue', rim = 'ruby'}) {
  pen.glass(oval(0, 0, 100), rim, {lead: 8, tone: 0.2}).dots(along(oval(0, 0, 91), 19), 4, shade('light', 0.6));
  pen.glass(oval(0, 0, 82), glass, {cuts: spokes(0, 0, 0, 90, 8, 0.5), lead: 5, vary: 0.35});
}

/** Two niches across the foot of the window, 330 deep. The origin is the middle of the top edge. */
export function twinNiches(pen, {glass = ['blue', 'teal'], wall = 'wine', trim = 'gold'}) {
  pen.glass(box(-400, 0, 800, 340), wall, {cuts: brickwork(-400, 0, 800, 340, 48), lead: 5, vary: 0.5});
  spaced(2, 330).forEach((x, i) => {
    const niche = archway(x, 340, 280, 304);
    pen.glass(grow(niche, 15), 'cream', {cuts: spokes(x, 180, 0, 300, 14), lead: 5, vary: 0.5});
    pen.glass(niche, glass[i], {cuts: spokes(x, 200, 0, 300, 14, 0.5), lead: 5, vary: 0.5});
  });
  pen.glass(box(-400, -8, 800, 24), trim, BRIGHT).dots(along('-400,4 400,4', 22), 4.5, shade(wall));
}

/** Its trail falls to the lower left. */
export function musingCloud(pen) {
  for (const [x, y, radius] of points('-112,152,13 -84,116,20')) pen.glass(oval(x, y, radius), 'white', BRIGHT);
  pen.glass(scallop(oval(0, 0, 112, 66), 30), 'white', {tone: 0.6});
}

/** Its tail points to the lower left. */
export function spokenWords(pen, {glass = 'violet'}) {
  pen
    .glass(join(oval(0, 0, 104, 66), '-62,40! -84,116! -8,58!'), 'white', {tone: 0.6})
    .dots(points('-46,0 0,0 46,0'), 15, shade(glass));
}
