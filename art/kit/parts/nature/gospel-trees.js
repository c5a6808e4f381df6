// The sycamore of Zacchaeus, and the mustard tree with its seed and nests.
import {join, rods, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {oval, polar, taper} from '../../../engine/shapes.js';
import {eyes} from '../../shared/creatures.js';
import {FINE, beads, paned, points} from '../../shared/ornaments.js';
import {inTurn, spaced} from '../../shared/scenery.js';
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

function hungryChick(pen, glass) {
  eyes(pen.glass(soften(join(oval(0, -48, 27), oval(0, -8, 28)), 4), glass, FINE), points('-13,-57 13,-57'), 4.5);
  pen.glass(points('0,-55 13,-42 0,-25 -13,-42'), 'orange', {lead: 2.5, tone: 0.4}).dots([[0, -41]], 5, shade('wine'));
}

export function nestOfChicks(pen, {glass = 'light', hatched = true}) {
  pen.glass(oval(0, -6, 82, 20), 'chestnut', {lead: 5});
  [-46, 46, 0].forEach(x => {
    const place = pen.at(x, 0, {turn: x / 3});
    if (hatched) hungryChick(place, glass);
    else place.glass(oval(0, -18, 24, 32), glass, FINE).dots(points('-8,-32 8,-22 -4,-12'), 2.6, undefined, 0.5);
  });
  pen
    .glass(
      join('-88,-8! 0,6 88,-8! 66,44 0,64 -66,44', rods(['-70,20 -100,10', '70,24 102,18', '-50,44 -78,56'], 7)),
      'tan',
      paned('-100,10 0,34 100,10'),
    )
    .lines(
      spaced(5, 28).flatMap(x => [`${x - 16},6 ${x + 14},30`, `${x + 12},32 ${x - 14},56`]),
      4,
      shade('brown', -0.4),
    );
}
