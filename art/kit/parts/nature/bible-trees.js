// The trees and thickets of Bible stories.
import {join, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, oval, petal, polar, ribbon, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {inTurn, spaced} from '../../shared/scenery.js';
import {apple, ripeFig} from '../things/food.js';
import {leaf} from './plants.js';

function leafRosette(pen, glass, phase) {
  pen.glass(scallop(oval(0, 0, 62), 20), 'forest', {lead: 6, tone: 0.2});
  spaced(7, 360 / 7, phase).forEach((turn, i) =>
    leaf(pen.at(0, 0, {turn}).at(0, -8), {glass: inTurn(glass, i), tone: 0.2 + jitter(phase, i) * 0.4}),
  );
}

/** A bunch of leaves and figs, centred on the origin. */
export function sycamoreSpray(pen, {glass = ['green', 'lime', 'green']}) {
  leafRosette(pen, glass, 10);
  beads(pen, points('-13,-7 13,-7 0,14'), 13, 'orange', 'rose', 'orange');
}

/** Its low bough reaches left, with room to sit at (-120, -440). */
export function spreadingSycamore(pen, {glass = 'brown'}) {
  const limbs = [
    '-110,0! -58,-60 -40,-240 -36,-440! 60,-440! 62,-200 100,0!',
    taper('12,-400 30,-560 -10,-720 -90,-820', 92, 40),
    taper('0,-340 -70,-404 -190,-420 -300,-466', 78, 34),
    taper('16,-620 -110,-730 -300,-770 -460,-740', 54, 26),
  ];
  pen
    .glass(soften(join(...limbs), 18), glass, {
      cuts: ['-20,10 8,-180 4,-340 30,-520 20,-640', '-70,-130 90,-170', '-30,-470 -40,-400 -10,-300 80,-280'],
      vary: 0.4,
    })
    .lines(
      ['-50,-24 -24,-90 -20,-130', '-22,-170 -16,-240 -20,-300', '-70,-400 -170,-416 -250,-440'],
      4,
      undefined,
      0.5,
    );
  points('-540,-690 -470,-790 -350,-850 -220,-870 -90,-840 20,-770 70,-650 -400,-720 -280,-750').forEach(([x, y]) =>
    sycamoreSpray(pen.at(x, y, {turn: x}), {}),
  );
}

/** As wide as the window, in yellow flower. */
export function mustardTree(pen, {glass = ['green', 'lime', 'green']}) {
  const boughs = ['-90,-430 -330,-520', '-60,-500 -220,-680', '0,-520 -40,-760', '60,-460 130,-580'];
  const trunk = '-80,0! -40,-60 -30,-200 -36,-340! 36,-340! 36,-200 46,-60 84,0!';
  pen
    .glass(soften(join(trunk, ...boughs.map(bough => taper(`0,-300 ${bough}`, 52, 24))), 14), 'brown', {
      cuts: ['-14,10 4,-160 -2,-330 -30,-420', '-60,-130 60,-160'],
      vary: 0.4,
    })
    .lines(['26,-24 18,-80 20,-130', '-16,-170 -14,-240 -20,-310'], 4, undefined, 0.5);
  points(
    '-190,-830 -50,-830 -320,-770 80,-770 -120,-740 -400,-660 160,-660 -250,-670 20,-660 -120,-610 -430,-540 -290,-560 30,-540 170,-510',
  ).forEach(([x, y]) => {
    const spray = pen.at(x, y, {scale: 1.08});
    leafRosette(spray, glass, x);
    spray
      .glass(join(...spaced(4, 90, x).map(turn => oval(...polar(0, 0, 15, turn), 13))), 'gold', FINE)
      .dots([[0, 0]], 6, shade('orange'));
  });
}

/** One seed at the origin, with its first two leaves. */
export function mustardGrain(pen) {
  [-58, 50].forEach(turn => leaf(pen.at(4, -48, {turn, scale: 0.62}), {glass: 'lime', tone: 0.8}));
  pen.glass(taper('0,0 -3,-26 4,-52', 9, 7), 'lime', {lead: 3.5, tone: 0.8});
  pen.glass(oval(0, 0, 17), 'gold', FINE).dots([[-5, -5]], 4.5, shade('light', 1));
}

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

function figLeaf(pen, glass) {
  const veins = points('-84,44 -42,62 0,78 42,62 84,44').map(([turn, length]) => [
    [0, -20],
    polar(0, -20, length, turn),
  ]);
  const lobes = veins.flatMap(vein => [rod(vein, 22), oval(...vein[1], 17)]);
  pen.glass(soften(join(oval(0, -28, 30), ...lobes), 4), glass, FINE).lines(
    veins.map(vein => vein.join(' ')),
    4,
    shade('forest'),
  );
}

/** A branch in fruit, with its origin at the grip. */
export function figBough(pen, {glass = 'lime'}) {
  pen.glass(taper('0,70 4,-60 -6,-170 0,-250', 22, 12), 'brown', BRIGHT);
  figLeaf(pen.at(0, -236), glass);
  figLeaf(pen.at(-4, -170, {turn: -62, scale: 0.85}), 'green');
  figLeaf(pen.at(6, -84, {turn: 66, scale: 0.85}), glass);
  ripeFig(pen.at(46, -176, {scale: 0.82, turn: -42}), {});
  ripeFig(pen.at(-46, -84, {scale: 0.82, turn: 40}), {});
}

function limpLeaf(pen, glass) {
  pen.glass(rod('0,0 0,40', 9), 'hazel', FINE);
  pen
    .glass(symmetric('0,34! 30,26 54,56 58,112! 36,96! 34,146! 18,130! 0,182'), glass, paned('0,20 0,190'))
    .lines(bothSides(['0,44 30,60 48,96', '0,74 18,96 28,130']), 4, shade('brown', -0.4))
    .blush(oval(0, 170, 60, 50), shade('brown'), 0.7);
}

/** Climbs 780 and droops over to the right. */
export function witheredGourd(pen) {
  pen.glass(
    taper('0,0 14,-200 -6,-420 30,-630 130,-760 250,-770 330,-700', 44, 14),
    'hazel',
    paned('-40,-200 60,-210', '-40,-420 60,-420', '0,-650 70,-610'),
  );
  [
    [4, -330, 14, 0.8, 'tan'],
    [4, -560, 8, 0.9, 'blond'],
    [58, -690, -8, 0.9, 'lime'],
    [146, -764, 4, 0.95, 'tan'],
    [240, -772, -4, 1, 'hazel'],
    [330, -704, -8, 0.85, 'blond'],
  ].forEach(([x, y, turn, scale, glass]) => limpLeaf(pen.at(x, y, {turn, scale}), glass));
}
