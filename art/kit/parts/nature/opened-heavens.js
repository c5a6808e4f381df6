// Heaven breaking into the sky: parted clouds, a blaze of light and the dove of the Holy Spirit.
import {minus, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, polar, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';
import {eachSide, inTurn, spaced} from '../../shared/scenery.js';

/** A wreath of cloud around the origin. With `lip`, only its lower edge, to lay over someone standing inside. */
export function partedHeavens(pen, {glass = 'orange', lip = false}) {
  if (!lip) {
    pen.glass(oval(0, 0, 226), glass, {tone: -0.2});
    pen.glass(star(0, 0, 214, 120, 16), glass, {cuts: spokes(0, 0, 0, 230, 16, 0.5), lead: 4, tone: 0.9, vary: 0.2});
  }
  for (const angle of lip ? [150, 210, 180] : range(12).map(i => i * 30))
    pen
      .at(...polar(0, 0, 228, angle), {turn: angle})
      .glass(scallop(oval(0, 0, 52, 16), 20), 'white', BRIGHT)
      .lines(['-40,8 -30,-10 -12,-6 -16,8', '8,10 18,-8 36,-4 32,10'], 4, shade('sky'), 0.6);
}

/** Shafts of light fall from the origin for `reach`, fanning out by `spread` degrees. */
export function blindingLight(pen, {reach = 560, spread = 64}) {
  spaced(7, spread / 6, 180).forEach((angle, i) => {
    const length = reach * (i % 2 ? 1 : 0.84);
    const [left, right] = [-1, 1].map(side => polar(0, 0, length * 0.7, angle + (side * spread) / 12));
    pen.glass([[0, 0], left, polar(0, 0, length, angle), right], inTurn(['gold', 'light'], i), BRIGHT);
  });
  pen.at(0, 0, {turn: 15}).glass(star(0, 0, 220, 96, 12), 'gold', BRIGHT);
  pen.glass(star(0, 0, 176, 84, 12), 'light', BRIGHT);
  pen.glass(star(0, 0, 118, 50, 8), 'white', {lead: 4, tone: 1});
}

/** Seen from the front, coming down with its wings spread. */
export function hoveringDove(pen, {glass = 'ruby'}) {
  pen.glass(star(0, 6, 164, 120, 20), 'gold', BRIGHT);
  pen.glass(oval(0, 6, 122), glass, {cuts: spokes(0, 6, 0, 130, 10), lead: 5, vary: 0.4});
  [-30, 30, -15, 15, 0].forEach(turn => pen.at(0, -20, {turn}).glass(petal('0,10 0,-40 0,-92', 28), 'white', FINE));
  eachSide(pen, side => {
    for (const [x, y] of points('76,44 112,38 146,20 174,-6 194,-38 204,-74'))
      side.glass(petal(`${x * 0.2},-10 ${x * 0.6},${y * 0.4 - 2} ${x},${y}`, 34), 'white', {lead: 4, tone: 0.1});
    side
      .glass(minus(scallop('14,14! 20,-22 70,-46 140,-56! 100,-20 56,6', 9), oval(0, 0, 12, 60)), 'white', {
        lead: 4,
        tone: 1,
      })
      .lines(['42,-12 62,-14 78,-26', '76,-36 96,-36 112,-44'], 3, shade('steel'));
  });
  pen.glass('-14,76! 14,76! 0,116!', 'gold', {lead: 3, tone: 0.6});
  pen
    .glass(symmetric('0,-52 20,-34 35,0 20,36 25,58 15,78 0,83'), 'white', {lead: 5, tone: 1})
    .dots(points('-15,60 15,60'), 4.5);
}
