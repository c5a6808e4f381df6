// Weapons and armour.
import {grow, join, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, ribbon, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced} from '../../shared/scenery.js';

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

export function sling(pen) {
  pen.glass(rods(['-14,44 0,0 4,-90 56,-160', '6,40 0,0 40,-84 104,-116'], 7), 'brown', {lead: 3});
  pen.glass(petal('48,-164 102,-164 112,-110', 36), 'tan', FINE);
  pen
    .glass('60,-140 72,-162 98,-156 102,-130 78,-120', 'grey', FINE)
    .lines(['68,-140 76,-152 90,-151'], 5, shade('white'));
}

export function stones(pen, {glass = 'grey'}) {
  points('0,-76 -42,-28 42,-28').forEach(([x, y], i) =>
    pen
      .at(x, y, {turn: i * 14 - 10})
      .glass('-44,6 -26,-26 18,-30 44,-2 28,26 -18,28', glass, {lead: 5.5, tone: 0.8 - i * 0.4})
      .lines(['-28,-4 -16,-17 8,-19'], 6, shade('white')),
  );
}

export function armourOnPost(pen, {glass = 'steel', cloth = 'ruby'}) {
  pen.glass(rod('0,-8 0,-330', 22), 'brown', BRIGHT);
  spaced(5, 28).forEach(x => pen.at(x, -116, {turn: -x / 6}).glass(slab(-15, 0, 30, 80), cloth, FINE));
  const scales = range(6).flatMap(row =>
    spaced(7 + (row % 2), 24).map(
      x => `${x - 12},${row * 21 - 246} ${x},${row * 21 - 231} ${x + 12},${row * 21 - 246}`,
    ),
  );
  pen.glass(symmetric('0,-252 34,-276! 82,-266! 72,-200 64,-116! 0,-116'), glass, {tone: 0.4}).lines(scales, 3.5);
  eachSide(pen, side => side.glass('44,-280! 92,-270 112,-218! 72,-220!', 'gold', paned('56,-248 110,-250')));
  pen.glass(slab(-72, -130, 144, 26), 'gold', FINE).dots(along('-66,-117 66,-117', 22), 5, shade(cloth));
  pen.glass(petal('0,-410 20,-452 74,-440', 34), cloth, FINE);
  eachSide(pen, side => side.glass('54,-326! 52,-292 30,-280! 28,-326!', glass, FINE));
  pen.glass(symmetric('0,-424! 36,-380 54,-328! 0,-328'), glass, paned('0,-430 0,-320'));
  pen.glass(slab(-60, -338, 120, 20), 'gold', FINE);
}

/** Held at the origin and aimed to the right, its string pulled `draw` back. */
export function drawnBow(pen, {glass = 'brown', draw = 330}) {
  pen.glass(rod(points(`-104,-264 ${-draw},0 -104,264`), 7), 'cream', {lead: 3.5});
  pen.glass(
    ribbon('-98,-296 -98,-250 -26,-140 0,0 -26,140 -98,250 -98,296', t => 42 - 46 * Math.abs(t - 0.5)),
    (x, y) => (Math.abs(y) < 40 ? 'gold' : glass),
    paned(...spaced(4, 116).map(y => `-120,${y} 40,${y}`)),
  );
  const shaft = pen.at(-draw + 124, 0, {turn: 90});
  arrow(
    shaft.bent(([x, y]) => [x * 1.25, y < 0 ? y + 150 - draw : y]),
    {},
  );
}
