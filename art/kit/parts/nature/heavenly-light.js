// Light that breaks from heaven.
import {join, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, polar, range, spokes, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {inTurn, spaced} from '../../shared/scenery.js';

/** Falls from the origin for `reach`, fanning out by `spread` degrees. */
export function callingLight(pen, {glass = ['light', 'gold'], reach = 700, spread = 40}) {
  const arc = (radius, width) => spaced(13, width / 12, 180).map(angle => polar(0, 0, radius, angle));
  const ripples = range(Math.floor(reach / 96)).flatMap(i => [70, 96].map(radius => radius + i * 96));
  [reach, ...ripples.reverse()].forEach((radius, i) =>
    pen.glass([[0, 0], ...arc(radius, spread)], inTurn(glass, i), {lead: 5, tone: 0.9 - (radius / reach) * 0.6}),
  );
}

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

/** Rings and long beams, centred on the figure who stands in them. */
export function taborLight(pen) {
  spaced(20, 18).forEach((turn, i) =>
    pen.glass(taper([[0, 0], polar(0, 0, i % 2 ? 620 : 480, turn)], 110, 2), i % 2 ? 'light' : 'gold', {
      lead: 5,
      tone: 0.5,
    }),
  );
  pen.glass(oval(0, 0, 216, 362), 'light', {cuts: spokes(0, 0, 0, 400, 20), tone: 0.6, vary: 0.3, lead: 6});
  pen.glass(oval(0, 0, 192, 338), 'blue', {cuts: spokes(0, 0, 0, 400, 20, 0.5), tone: 0.5, vary: 0.5, lead: 5});
}

export function triangleOfLight(pen, {glass = 'white', trefoil = 'rose'}) {
  const thirds = (radius, from) => range(3).map(i => polar(0, 0, radius, from + i * 120));
  pen.glass(star(0, 0, 130, 98, 18), 'light', {lead: 3.5, cuts: spokes(0, 0, 0, 136, 18, 0.5)});
  pen.glass(join(...thirds(44, 60).map(([x, y]) => oval(x, y, 48))), trefoil, FINE);
  pen.glass(thirds(104, 0), glass, {lead: 4, tone: 1});
  crosslet(pen, 0, -2, 0.95);
}

/** Light fanning downwards from a hand. */
export function graceBeams(pen, {length = 420}) {
  [-18, 18, -9, 9, 0].forEach(turn =>
    pen
      .at(0, 0, {turn})
      .glass(points(`-3,0 3,0 27,${length - 44} 0,${length} -27,${length - 44}`), turn % 2 ? 'gold' : 'light', FINE),
  );
}
