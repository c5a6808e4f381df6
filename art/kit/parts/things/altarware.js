// What is laid on the altar for Mass and for adoration.
import {minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, polar, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, FLARED_CROSS, beads, crosslet, flicker, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {levels, uprights} from '../../shared/scenery.js';
import {crucifix} from './crosses.js';
import {chalice} from './sacred-vessels.js';

/** Plain wheat, with only the baker's pressed cross. `broken` parts it in two. */
export function plainHost(pen, {broken = false}) {
  const halves = [false, true].map(flip => [
    pen.at(flip ? -7 : 7, 0, {flip, turn: 5}),
    within(oval(0, 0, 72), box(0, -80, 80, 160)),
  ]);
  for (const [piece, outline] of broken ? halves : [[pen, oval(0, 0, 72)]])
    piece.glass(outline, 'cream', {lead: 6, tone: 0.8}).wash(FLARED_CROSS, shade('cream', -1), 0.8);
}

/** `tip` is how much of its face shows, from 0.2 (nearly edge-on) to 1. `bread` lays a host on it. */
export function paten(pen, {glass = 'gold', tip = 0.45, bread = false}) {
  const face = pen.bent(([x, y]) => [x, y * tip]);
  pen.glass(oval(0, 12, 112, 112 * tip), glass, DEEP);
  face.glass(oval(0, 0, 120), glass, BRIGHT).dots(along(oval(0, 0, 106), 22), 3.6, shade('brown'));
  const well = face.glass(oval(0, 0, 90), glass, {lead: 4, tone: -0.4});
  if (bread) plainHost(face.at(0, -4), {});
  else well.lines(['-70,-8 -54,-46 -18,-68'], 10, shade('light', 1)).wash(FLARED_CROSS, shade('orange', -0.2), 0.6);
}

/** `tip` foreshortens the square, from 0.2 (lying on an altar) to 1. */
export function corporal(pen, {tip = 1}) {
  const linen = pen.bent(([x, y]) => [x * (1 + (y * (1 - tip)) / 700), y * tip]);
  linen
    .glass(box(-130, -130, 260, 260), 'white', {lead: 5.5, tone: 1})
    .wash(rods([...levels([-43, 43]), ...uprights([-43, 43])], 3), shade('steel'), 0.9)
    .wash(minus(box(-130, -130, 260, 260), box(-114, -114, 228, 228)), shade('steel', 0.4))
    .dots(along([...box(-121, -121, 242, 242), [-121, -121]], 14.2), 3.2, shade('white', 1))
    .feature(rods(['0,60 0,98', '-19,79 19,79'], 9), shade('ruby'));
}

/** `filled` is wine, or sky for water. */
export function cruet(pen, {filled = 'wine'}) {
  const flask = '-40,-84! -4,-76 22,-80! 17,-44 48,6 52,46 28,80! -28,80! -52,46 -48,6 -18,-44';
  pen.glass(rod('18,-56 58,-58 74,-20 50,26', 12), 'gold', FINE);
  pen.glass(flask, 'white', {lead: 5.5, tone: -0.4});
  pen.glass(within(flask, box(-60, -14, 120, 100)), filled, FINE).lines(['-30,2 -38,30 -28,60'], 8, shade('white', 1));
  pen.glass(slab(-38, 76, 76, 16, 6), 'gold', FINE);
  pen.glass(rod('-18,-48 17,-48', 11), 'gold', FINE);
}

export function cruets(pen) {
  pen.glass(oval(0, 92, 146, 26), 'gold', DEEP).dots(along(oval(0, 92, 134, 18), 18), 2.6, shade('light'));
  cruet(pen.at(-60, 0, {flip: true}), {});
  cruet(pen.at(60, 0), {filled: 'sky'});
}

export function missal(pen, {glass = 'ruby'}) {
  pen.glass(slab(-84, -104, 178, 220), glass, DEEP);
  pen.glass(box(-80, -106, 166, 212), 'light', FINE);
  ['green', 'violet', 'gold', 'blue'].forEach((ribbon, i) =>
    pen
      .at(i * 34 - 46, 96 - (i % 2) * 12, {turn: 9 - i * 6})
      .glass(points('-11,0 11,0 11,70 0,58 -11,70'), ribbon, FINE),
  );
  pen
    .glass(slab(-96, -120, 172, 214), glass, {lead: 6, cuts: uprights([-72]), tone: x => (x < -72 ? -0.7 : 0), vary: 0})
    .wash(minus(box(-60, -106, 122, 186), box(-55, -101, 112, 176)), shade('gold'))
    .wash(
      rods(
        [-84, -36, 12, 60].map(y => `-96,${y} -76,${y}`),
        7,
      ),
      shade('gold'),
    );
  crosslet(pen, 1, -14, 1.1);
  beads(pen, points('-40,-84 42,-84 -40,58 42,58'), 8, 'gold');
}

export function gospelBook(pen, {glass = 'gold', field = 'ruby'}) {
  pen.glass(slab(-74, -96, 160, 204), 'cream', FINE);
  pen.glass(slab(-84, -106, 160, 204), glass, BRIGHT);
  pen.glass(
    symmetric('0,-86 52,0 0,86').map(([x, y]) => [x - 4, y - 4]),
    field,
    FINE,
  );
  crosslet(pen, -4, -4, 0.95, 'light');
  beads(pen, points('-58,-80 50,-80 50,72 -58,72'), 14, 'blue', 'teal');
}

/** Stands on its foot, with the wick 104 + `wax` above it. */
export function altarCandle(pen, {glass = 'gold', wax = 130, lit = true}) {
  const top = -96 - wax;
  pen.glass(rod(`0,${top} 1,${top - 16}`, 4), 'umber', {lead: 2.5});
  if (lit) flicker(pen, 0, top - 8, 0.8);
  pen
    .glass(slab(-19, top, 38, wax + 6, 5), 'cream', {lead: 5, tone: -0.3})
    .wash(rods([`-12,${top} -12,${top + 22}`, `2,${top} 2,${top + 38}`], 13), shade('white', 1));
  pen.glass(symmetric('0,-98 38,-98! 12,-76! 10,-36 44,-8! 44,0! 0,0'), glass, paned(...levels([-76])));
  pen.glass(oval(0, -52, 20, 12), glass, FINE);
}

/** Stands on its foot, with the Host 300 above it. */
export function sunMonstrance(pen, {glass = 'gold', jewel = 'ruby'}) {
  const sun = pen.at(0, -300);
  pen.glass(
    symmetric('0,-220 14,-220! 13,-110 26,-56 88,-18! 92,0! 0,0'),
    glass,
    paned(...levels([-18]), ...bothSides(['2,-110 12,-54 36,-18'])),
  );
  pen.glass(oval(0, -116, 32, 21), glass, BRIGHT);
  beads(pen, [[0, -116]], 10, jewel);
  sun.at(0, 0, {turn: 11.25}).glass(star(0, 0, 138, 92, 16), glass, {lead: 4.5, tone: -0.9});
  sun.glass(star(0, 0, 156, 80, 16), glass, FINE).lines(spokes(0, 0, 84, 140, 16), 3, shade('brown'), 0.5);
  crosslet(sun, 0, -166, 0.76, glass);
  sun.glass(oval(0, 0, 82), glass, DEEP);
  beads(
    sun,
    range(12).map(i => polar(0, 0, 69, i * 30)),
    8,
    jewel,
    'teal',
  );
  sun.glass(oval(0, 0, 56), 'sky', {lead: 4, tone: 1});
  plainHost(sun.at(0, 0, {scale: 0.64}), {});
}

/** The origin is the grip, with the crucifix's top 620 above it. */
export function processionalCross(pen, {glass = 'brown'}) {
  pen.glass(rod('0,-290 0,330', 18), 'gold', paned(...levels([-120, 140])));
  crucifix(pen.at(0, -362, {scale: 1.25}), {glass});
  beads(pen, [[0, -278]], 26, 'gold');
}

/** Unlit, with its wick 290 above its foot. */
export function pillarCandle(pen, {glass = 'ruby'}) {
  pen.glass(rod('0,-270 -1,-286 4,-298', 6), 'umber', {lead: 3});
  pen
    .glass(slab(-42, -274, 84, 220), 'cream', {lead: 6, tone: -0.2})
    .wash(rods(['-30,-274 -30,-246', '-10,-274 -10,-226', '10,-274 10,-252', '30,-274 30,-238'], 20), shade('white', 1))
    .wash(box(-42, -108, 84, 22), shade(glass))
    .dots(along('-42,-97 42,-97', 17), 4, shade('light'));
  crosslet(pen, 0, -160, 0.66, glass);
  pen.glass(symmetric('0,-66 66,-66! 22,-40! 26,-22 58,0! 0,0'), 'gold', paned(...levels([-40])));
}

/** The origin is where it meets a wick. */
export function wickFlame(pen) {
  pen.glass('0,10 -48,-10 -68,-60 -50,-120 -12,-168 12,-220! 30,-160 58,-110 68,-58 48,-10', 'orange', {tone: 0.2});
  pen.glass('0,4 -32,-12 -44,-50 -28,-98 4,-150! 28,-98 44,-50 32,-12', 'gold', FINE);
  pen.glass('0,0 -16,-10 -20,-36 1,-82! 20,-36 16,-10', 'light', {lead: 3, tone: 0.9});
}

/** Rises 330 from the origin. */
export function incenseSmoke(pen, {glass = 'white'}) {
  for (const wisp of [
    '-6,0 -34,-60 -14,-126 -44,-196',
    '4,0 26,-80 -4,-164 26,-250 8,-330',
    '34,-110 58,-170 48,-220 66,-268',
  ])
    pen.glass(petal(wisp, 26), glass, FINE).lines([wisp], 5, shade('steel'));
}

/** The ciborium with its lid off, for Communion. */
export function openCiborium(pen) {
  for (const [x, y] of points('-22,-108 22,-108 -44,-100 44,-100 0,-100')) plainHost(pen.at(x, y, {scale: 0.31}), {});
  chalice(pen.at(0, -102, {scale: 0.55}), {});
}

/** Seen from the side. The origin is the middle of the water. */
export function brimmingShell(pen, {glass = 'rose'}) {
  pen.glass(symmetric('0,0 100,0! 66,48 0,68'), glass, paned(...bothSides(['22,0 18,40 6,72', '64,0 48,40 16,70'])));
  pen.glass(scallop(oval(0, 0, 92, 20), 12), 'cream', FINE);
  pen.glass(oval(0, 0, 86, 16), 'sky', FINE);
}
