// Arms and armour.
import {grow, join, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, ribbon, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, points} from '../../shared/ornaments.js';

export function sword(pen) {
  pen.glass(symmetric('0,-300 17,-266! 17,-40! 0,-40'), 'steel', {cuts: ['0,-310 0,0'], tone: 0.7, lead: 5});
  pen.glass(rod('0,-40 0,44', 18), 'brown', {lead: 5});
  pen.glass(join(rod('-50,-52 0,-42 50,-52', 17), oval(0, 52, 16)), 'gold', {lead: 5});
}

export function shield(pen, {glass = 'white', charge = 'ruby'}) {
  const plate = symmetric('0,-112 44,-96 92,-96! 84,24 0,122');
  pen.glass(plate, 'gold', BRIGHT);
  pen.glass(grow(plate, -14), glass, FINE);
  pen.glass(within(rods(['0,-130 0,130', '-100,-22 100,-22'], 36), grow(plate, -14)), charge, FINE);
}

export function roundShield(pen, {glass = 'ruby'}) {
  pen.glass(oval(0, 0, 104), 'gold', DEEP).dots(along(oval(0, 0, 94), 28), 4);
  pen.glass(oval(0, 0, 83), glass, paned(...spokes(0, 0, 0, 90, 8)));
  beads(pen, [[0, 0]], 27, 'gold');
}

export function spear(pen) {
  pen.glass(rod('0,-340 0,640', 18), 'brown', BRIGHT);
  pen.glass(symmetric('0,-470 30,-380 8,-334! 0,-334'), 'steel', paned('0,-480 0,-330'));
  beads(pen, [[0, -328]], 14, 'gold');
}

export function arrow(pen, {glass = 'ruby'}) {
  pen.glass(symmetric('0,56 24,78! 24,132! 0,112'), glass, FINE).lines(bothSides(['4,78 22,96', '4,94 22,112']));
  pen.glass(rod('0,-130 0,118', 11), 'tan', FINE);
  pen.glass(points('0,-176 24,-118 0,-128 -24,-118'), 'steel', FINE);
}

export function arrows(pen, {glass = 'ruby'}) {
  [-22, 22, 0].forEach(turn => arrow(pen.at(0, 0, {turn}), {glass}));
}

export function longbow(pen) {
  pen.glass(rod('-72,-164 -72,164', 6), 'cream', {lead: 3});
  pen.glass(
    ribbon('-76,-180 -62,-140 -14,-80 0,0 -14,80 -62,140 -76,180', t => 24 - 24 * Math.abs(t - 0.5)),
    'brown',
    BRIGHT,
  );
  pen.glass(rod('0,-18 0,18', 26), 'gold', FINE);
}

export function sling(pen) {
  pen.glass(rods(['-14,44 0,0 4,-90 56,-160', '6,40 0,0 40,-84 104,-116'], 7), 'brown', {lead: 3});
  pen.glass(petal('48,-164 102,-164 112,-110', 36), 'tan', FINE);
  pen
    .glass('60,-140 72,-162 98,-156 102,-130 78,-120', 'grey', FINE)
    .lines(['68,-140 76,-152 90,-151'], 5, shade('white'));
}

export function heldHelmet(pen, {glass = 'steel', plume = 'ruby'}) {
  pen.glass(
    within(oval(0, -20, 112), '0,0! -150,-30! -100,-160! 110,-150!'),
    plume,
    paned(...spokes(0, -10, 0, 140, 18)),
  );
  pen.glass(
    '-92,62! -70,24 -60,-44 0,-74 60,-44 74,0! 30,6! 48,70! 4,62 -12,22! -40,48',
    glass,
    paned('-12,24 -10,-10'),
  );
  pen.glass(rod('-68,-4 0,-14 76,-6', 17), 'gold', FINE).dots(along('-68,-4 0,-14 76,-6', 20), 3);
}

export function stones(pen, {glass = 'grey'}) {
  points('0,-76 -42,-28 42,-28').forEach(([x, y], i) =>
    pen
      .at(x, y, {turn: i * 14 - 10})
      .glass('-44,6 -26,-26 18,-30 44,-2 28,26 -18,28', glass, {lead: 5.5, tone: 0.8 - i * 0.4})
      .lines(['-28,-4 -16,-17 8,-19'], 6, shade('white')),
  );
}
