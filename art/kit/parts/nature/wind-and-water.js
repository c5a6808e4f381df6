// Moving air and water, and a plant that the hot wind has withered.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, brush, oval, polar, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {inTurn, spaced} from '../../shared/scenery.js';

/** Blows from 400 to the right and curls up at the origin. */
export function softBreeze(pen, {glass = 'light'}) {
  pen.glass(brush('420,-40 320,-46 210,6 100,50 10,44 -28,-4 0,-48 46,-40 52,-4 20,6', 34), glass, {
    lead: 4.5,
    tone: 0.6,
    vary: 0.3,
    cuts: ['250,-60 270,20', '110,10 120,90'],
  });
}

/** Water right across the window, its rippling edge at the origin. */
export function ripplingWater(pen, {glass = ['sky', 'blue']}) {
  range(8).forEach(row => {
    const edge = spaced(11, 84).map((x, i) => `${x},${row * 52 + ((i + row) % 2 ? 11 : -11)}`);
    const glints = spaced(5, 168, row % 2 ? 84 : 0).map(
      x => `${x - 34},${row * 52 + 21} ${x},${row * 52 + 28} ${x + 34},${row * 52 + 21}`,
    );
    pen
      .glass(`-430,${row * 52}! ${edge.slice(1).join(' ')}! 420,440! -430,440!`, inTurn(glass, row), BRIGHT)
      .lines(glints, 6, shade('white'));
  });
}

/** Drops flung from the origin, over `spread` degrees. */
export function flungDrops(pen, {count = 7, radius = 160, spread = 150, glass = 'sky'}) {
  spaced(count, spread / (count - 1)).forEach(turn =>
    pen
      .at(...polar(0, 0, radius, turn), {turn})
      .glass('0,34! -19,-6 0,-28 19,-6', glass, {lead: 4.5, tone: 0.3})
      .lines(['-8,4 -10,-8 -2,-18'], 6, shade('white')),
  );
}

export function leapingSplash(pen) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass('50,10! 84,-70 128,-104 144,-80 116,-50 100,10!', 'sky', {lead: 4.5, tone: 0.9});
    side.glass('80,14! 130,-34 180,-42 186,-16 150,-4 130,18!', 'white', FINE);
  }
  pen
    .glass(symmetric('0,-22 26,-4! 54,-26 78,-4! 112,-14 138,16 80,38 0,42'), 'white', BRIGHT)
    .lines(bothSides(['16,20 56,20 100,12']), 6, shade('sky'));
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
