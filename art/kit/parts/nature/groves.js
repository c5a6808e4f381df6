// Trees large enough to stand under, the serpent's tree, and the wild growth of desert and mountain.
import {join, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, petal, polar, ribbon, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {inTurn, spaced} from '../../shared/scenery.js';
import {apple} from '../things/food.js';
import {leaf, wheat} from './plants.js';

/** A crown of leaves as wide as the window, centred on the origin. */
export function leafyCanopy(pen, {glass = ['green', 'lime'], fruit}) {
  pen.glass(scallop('-330,80 -250,-80 0,-160 250,-80 330,80 170,96 0,70 -170,96', 30), 'forest', {tone: 0.2, lead: 8});
  [
    '-320,56 -170,58 0,30 170,58 320,56',
    '-290,-6 -150,-2 0,-28 150,-2 290,-6',
    '-230,-66 0,-86 230,-66',
    '-150,-130 0,-146 150,-130',
  ].forEach((bough, row) =>
    along(bough, 54).forEach(([x, y], i) =>
      leaf(pen.at(x, y, {turn: 180 - x / 6 + jitter(x, y) * 22, scale: 1.12}), {
        glass: inTurn(glass, i + row),
        tone: 0.2 + jitter(y, x) * 0.4,
      }),
    ),
  );
  if (fruit)
    points('-236,74 -140,0 -44,-66 70,-56 160,6 246,80').forEach(spot =>
      apple(pen.at(...spot, {scale: 0.72}), {glass: fruit}),
    );
}

export function forkedTrunk(pen, {glass = 'brown'}) {
  const boughs = ['-10,-480 -70,-600 -200,-690', '0,-480 6,-620 -6,-740', '10,-480 80,-610 200,-690'];
  const trunk = '-96,0! -52,-60 -42,-280 -40,-520! 40,-520! 44,-280 54,-60 100,0!';
  pen
    .glass(soften(join(trunk, ...boughs.map(bough => taper(bough, 58, 30))), 16), glass, {
      cuts: ['-30,10 -10,-200 -16,-420 -30,-620', '-60,-150 60,-190', '-60,-400 60,-430'],
      vary: 0.4,
    })
    .lines(['24,-20 16,-120 22,-230', '16,-300 20,-400 14,-520', '-50,-20 -30,-90 -28,-150'], 4, undefined, 0.5);
}

function coil(pen, spine, glass, widthAt = () => 46) {
  const skin = pen.glass(ribbon(spine, widthAt), glass, {lead: 6, tone: 0.4});
  along(spine, 30).forEach(([x, y]) => skin.wash(star(x, y, 14, 9, 4), shade('gold', 0.4)));
}

/** The forked trunk with the serpent wound round it, its head reaching to the left. */
export function serpentTree(pen, {glass = 'teal'}) {
  const rounded = t => 48 * Math.min(1, Math.sin(Math.PI * t) * 3) ** 0.5;
  [-180, -290, -400].forEach(y => pen.glass(rod(`-54,${y - 24} 56,${y + 24}`, 44), glass, {lead: 6, tone: -0.8}));
  forkedTrunk(pen, {});
  coil(pen, '-96,-6 -88,-60 -30,-108 40,-134 66,-152 76,-172', glass, t => Math.min(rounded(t), 6 + t * 110));
  [0, -110].forEach(y => coil(pen.at(0, y), '-78,-214 -56,-204 0,-218 58,-254 76,-280', glass, rounded));
  coil(pen, '-78,-434 -54,-424 20,-442 84,-496 80,-566 24,-598 -30,-580', glass, t => rounded(Math.min(t, 0.5)));
  const head = pen.at(-44, -570, {turn: -18});
  head.glass(rods(['-56,12 -88,14 -102,4', '-88,14 -100,26'], 7), 'ruby', {lead: 3});
  head
    .glass('46,-8 14,-42 -32,-32 -66,0 -52,26 -4,34 34,24', glass, {lead: 6, tone: 0.7})
    .feature(oval(-12, -10, 15, 12), shade('gold', 0.6))
    .feature(oval(-16, -9, 4.5, 11), LEAD)
    .features(['-34,-14 -12,-21 8,-24', '-62,10 -24,18 6,12 16,0'], 5.5, LEAD)
    .dots([[-50, -4]], 3);
}

/** Thorny stems arching from the origin; `bare` leaves out the leafy mass, so that they can lie over something. */
export function brambles(pen, {glass = 'green', bare}) {
  if (!bare)
    pen.glass(
      scallop('-150,-16! -160,-140 -80,-240 60,-250 150,-160 150,-16!', 22),
      'forest',
      paned('0,0 -120,-260', '0,0 0,-290', '0,0 170,-220'),
    );
  const low = ['-150,0 -110,-70 -20,-74 40,-10', '150,0 110,-84 20,-60 -40,0'];
  const high = ['-60,0 -150,-130 -120,-230 -40,-250', '40,0 140,-130 130,-230 50,-270', '0,0 -50,-150 0,-270 -30,-300'];
  for (const stem of bare ? low : high) {
    const thorns = along(stem, 30).map(([x, y], i) => taper([[x, y], polar(x, y, 24, i * 160 + 30)], 16, 1));
    along(stem, 74).forEach((spot, i) =>
      leaf(pen.at(...spot, {turn: i % 2 ? 50 : -50, scale: 0.62}), {glass, tone: 0.6}),
    );
    pen.glass(join(taper(stem, 16, 9), ...thorns), 'brown', FINE);
  }
}

/** The desert's white broom, leaning to the right to give shade. */
export function broomShrub(pen, {glass = ['green', 'lime']}) {
  const tips = points('-60,-520 70,-600 210,-610 340,-550 420,-470');
  pen.glass(
    soften(join(...tips.map(([x, y]) => taper(`0,0 ${x * 0.04},-240 ${x * 0.4},${y * 0.82} ${x},${y}`, 46, 12))), 6),
    'brown',
    BRIGHT,
  );
  for (const [x, y] of tips) {
    spaced(9, 29, x / 8).forEach((turn, i) =>
      pen
        .at(x, y, {turn})
        .glass(petal(`0,0 -3,-60 4,${i % 2 ? -96 : -118}`, 30), inTurn(glass, i), {lead: 4.5, tone: jitter(x, i) * 0.5})
        .lines(['0,-10 -2,-50 1,-84'], 3, undefined, 0.5),
    );
    spaced(3, 64, x / 8).forEach(turn => pen.glass(scallop(oval(...polar(x, y, 50, turn), 7), 6), 'white', {lead: 3}));
  }
}

export function reapedSheaf(pen, {glass = 'gold'}) {
  [-24, 24, -12, 12, 0].forEach(turn => wheat(pen.at(0, 0, {turn}).at(0, 100, {scale: 0.85}), {glass}));
  pen.glass(rod('-18,0 18,0', 22), 'brown', FINE);
}
