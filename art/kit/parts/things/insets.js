// Frames within a window, speech and thought.
import {grow, join, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, polar, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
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

const LETTERS = {
  latin: ['-26,30 0,-32! 26,30', '-16,10 16,10'],
  greek: ['-32,30 -12,30! -12,20! -28,-6 0,-32 28,-6 12,20! 12,30! 32,30'],
  hebrew: ['-24,-30 26,30', '25,-30 22,-10 8,6', '-10,-10 -23,6 -24,30! -14,30'],
};

/** `tail` is the side the speaker is on: -1 left, 1 right. */
export function spokenLetter(pen, {glass = 'ruby', alphabet = 'latin', tail = -1}) {
  pen
    .glass(join(oval(0, 0, 62, 58), points(`0,-14 ${tail * 84},52 0,44`)), 'white', BRIGHT)
    .feature(rods(LETTERS[alphabet], 13), shade(glass, -0.2));
}

const TONGUES = {
  angular: ['-74,18 -74,-18 -40,-18 -40,18 -74,18', '-20,-18 0,20 20,-18 -20,-18', '58,-24 78,0 58,24 38,0 58,-24'].map(
    points,
  ),
  curly: [
    range(26).map(i => polar(-42, 0, 3 + i * 1.2, i * 26)),
    '22,-18 32,-35 54,-34 60,-14 42,2 41,12',
    '41,32 41,34',
  ],
};

/** Words that nobody can read: `tongue` is angular or curly. The tail points down, and `tail` shifts its tip. */
export function babble(pen, {glass = 'ruby', tongue = 'angular', tail = 0}) {
  pen
    .glass(join(oval(0, 0, 104, 62), points(`-26,50 ${tail},108 26,50`)), 'white', {tone: 0.6})
    .feature(rods(TONGUES[tongue], 11), shade(glass));
}
