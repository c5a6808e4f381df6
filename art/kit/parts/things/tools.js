// The tools of workshop and field.
import {join, minus, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {levels} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';

function haft(pen, top, bottom) {
  pen.glass(rod(`0,${top} 0,${bottom}`, 21), 'tan', {lead: 5}).lines([`-2,${top} 2,${bottom}`], 2.5);
}

export function hammer(pen) {
  haft(pen, -130, 70);
  pen.glass(
    '62,-150! 62,-100! 34,-100! 28,-108! -24,-108 -76,-92! -50,-134 -10,-146 28,-142! 34,-150!',
    'steel',
    paned('28,-160 28,-90'),
  );
}

export function mallet(pen) {
  haft(pen, -156, 70);
  pen.glass(slab(-66, -146, 132, 72, 14), 'brown', paned('-42,-150 -42,-70', '42,-150 42,-70'));
}

export function axe(pen, {length = 100}) {
  haft(pen, -176, length);
  pen.glass('-24,-160! 30,-160 82,-186! 98,-132 82,-78! 30,-112 -24,-114!', 'steel', paned('62,-186 76,-132 62,-80'));
}

export function saw(pen) {
  pen
    .glass(
      [[-28, -30], [-18, -240], ...range(19).map(i => [20 + i * 1.4 + (i % 2) * 14, -240 + i * 11.6])],
      'steel',
      BRIGHT,
    )
    .lines(['-6,-220 -10,-60'], 8, shade('white'));
  pen
    .glass(minus(slab(-38, -48, 88, 84, 20), rod('-10,4 22,4', 24)), 'brown', BRIGHT)
    .dots(points('-12,-30 24,-30'), 5, shade('gold'));
}

export function carpentersSquare(pen, {glass = 'tan'}) {
  pen
    .glass(points('-20,70 -20,-160 136,-160 136,-120 20,-120 20,70'), glass, paned('-24,-164 24,-116'))
    .lines(
      [
        ...range(8).map(i => `-20,${i * 22 - 104} 2,${i * 22 - 104}`),
        ...range(5).map(i => `${30 + i * 22},-160 ${30 + i * 22},-140`),
      ],
      4,
    );
}

export function spade(pen) {
  haft(pen, -130, 170);
  pen.glass(rod('-32,-136 32,-136', 22), 'brown', BRIGHT);
  pen.glass(symmetric('0,150 52,150! 48,226 0,280'), 'steel', paned('0,140 0,290'));
}

export function trowel(pen) {
  pen.glass(join(symmetric('0,-196 54,-76! 0,-58'), rod('0,-70 0,-20', 12)), 'steel', paned('0,-200 0,-58! 20,-50'));
  haft(pen, -24, 50);
}

export function sickle(pen) {
  pen.glass(
    '-10,-30! -50,-84 -38,-158 34,-186 108,-138! 36,-156 -12,-136 -18,-86 12,-36!',
    'steel',
    paned('-60,-170 0,-120'),
  );
  haft(pen, -30, 54);
}

export function broom(pen) {
  haft(pen, -240, 150);
  pen
    .glass(symmetric('0,120 24,126 42,180 70,280! 0,290'), 'gold', paned(...bothSides(['8,116 24,296'])))
    .lines(bothSides(['26,180 48,278', '2,180 4,284']));
  pen.glass(rod('-34,160 34,160', 15), 'ruby', FINE);
}

export function anvil(pen) {
  pen
    .glass(
      '-104,-124! 136,-120! 96,-88 44,-76 34,-50 74,-20! 74,0! -78,0! -78,-20! -40,-50 -54,-80 -104,-92!',
      'steel',
      paned('50,-130 46,-70', '-90,-22 90,-22'),
    )
    .lines(['-90,-110 36,-110'], 7, shade('white'));
}

export function scissors(pen) {
  for (const flip of [false, true]) {
    const half = pen.at(0, 0, {flip, turn: 22});
    half.glass('-8,46! -14,-40 -4,-140! 16,-50 8,46!', 'steel', FINE);
    half.glass(hoop(-6, 70, 31, 13), 'gold', FINE);
  }
  beads(pen, [[0, 0]], 7, 'gold');
}

export function bambooFishingRod(pen, {glass = 'tan', caught = 'orange'}) {
  const joints = range(6).map(i => `-30,${50 - i * 72} 80,${56 - i * 72}`);
  pen.glass(rod('82,-366 84,-170', 6), 'white', {lead: 2.5});
  pen.glass(taper('0,130 0,-80 22,-260 84,-370', 26, 12), glass, paned(...joints));
  pen.glass(oval(83, -262, 15, 21), (x, y) => (y < -262 ? 'ruby' : 'white'), {lead: 3.5, cuts: ['60,-262 110,-262']});
  fish(pen.at(84, -132, {turn: -90, scale: 0.8}), {glass: caught, fins: 'ruby'});
}

/** Gripped by the shaft, with its blade to the soil. */
export function gardenHoe(pen, {glass = 'tan'}) {
  pen.glass(rod('0,-300 0,110', 22), glass, paned(...levels([-160])));
  pen.glass(rod('0,110 -2,138 -22,146 -36,164', 14), 'steel', DEEP);
  pen.glass(slab(-15, 84, 30, 40), 'steel', DEEP);
  pen
    .at(-36, 162, {turn: 10})
    .glass(symmetric('0,0 50,0! 60,62! 0,62'), 'steel', {...paned('-70,46 70,46'), tone: (x, y) => y / 60});
}
