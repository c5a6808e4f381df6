// Huts, hideaways and the first shelters of missions.
import {rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, petal, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, flicker, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  archway,
  casements,
  eachSide,
  finial,
  gableEnd,
  masonry,
  openings,
  pitchedRoof,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';

export function palmLeafChapel(pen, {glass = 'tan', roof = 'lime'}) {
  finial(pen, 0, -214, 1.2);
  pen
    .glass(twinCorners('0,-200 84,-110 84,0'), glass, {cuts: uprights(spaced(6, 24)), lead: 5, tone: 0.3, vary: 0.5})
    .lines(['-84,-24 84,-24', '-84,-66 84,-66'], 5);
  openings(pen, [0], 0, 62, 96, {glass: 'chestnut'});
  eachSide(pen, side =>
    ['0,-206 26,-150 46,-100', '0,-210 52,-150 88,-84', '0,-214 70,-170 122,-100'].forEach((rib, i) =>
      side.glass(petal(rib, 42), i % 2 ? 'green' : roof, {lead: 4.5, tone: 0.4}).lines([rib], 4, shade('forest')),
    ),
  );
}

/** A stone stable with a chimney and an outside ladder to its loft. */
export function stableSchool(pen, {glass = 'grey', roof = 'ruby'}) {
  masonry(pen, -56, -160, 30, 70, 'brown');
  masonry(pen, 0, 0, 190, 124, glass, 0.6);
  gableEnd(pen, 0, -120, 214, 112, 'tan', roof);
  openings(pen, [14], -128, 40, 56, {glass: 'chestnut'});
  portal(pen, -4, 0, 44, 76);
  casements(pen, [-66], -62, 28);
  const ladder = pen.at(78, 0, {turn: -21});
  range(5).forEach(i => ladder.glass(box(-18, -28 - i * 28, 36, 9), 'gold', {lead: 3.5}));
  [-23, 13].forEach(x => ladder.glass(box(x, -156, 10, 156), 'orange', {lead: 3.5, tone: 0.5}));
}

export function plankHut(pen, {glass = 'tan', roof = 'ruby'}) {
  pen.glass(twinCorners('0,-204 104,-122 104,0'), glass, paned(...uprights(spaced(6, 30))));
  pen.glass(rod(points('-120,-114 0,-208 120,-114'), 26), roof, paned(...uprights(spaced(5, 44))));
  pen
    .glass(box(-74, -102, 60, 102), 'brown', BRIGHT)
    .lines(uprights([-54, -34]), 2.5)
    .dots([[-23, -50]], 4);
  pen.glass(box(8, -100, 80, 56), 'blue', FINE);
  casements(pen, [48], -72, 44);
  crosslet(pen, 0, -148, 0.52, 'white');
  pen.glass(slab(-116, -8, 232, 18), 'chestnut', BRIGHT);
}

/** A flight of stairs rising to the right, with a candlelit altar in the cupboard below. */
export function chapelUnderStairs(pen, {glass = 'brown', inside = 'night'}) {
  const steps = range(7).map(i => [-196 + i * 56, -330 - i * 44]);
  pen.glass(
    rods(
      steps.map(([x, y]) => `${x + 28},${y} ${x + 28},${y - 112}`),
      13,
    ),
    'cream',
    FINE,
  );
  pen.glass(rod('-200,-417 200,-731', 20), glass, BRIGHT);
  pen.glass(
    [
      [-196, 0],
      ...steps.flatMap(([x, y]) => [
        [x, y],
        [x + 56, y],
      ]),
      [196, 0],
    ],
    glass,
    paned(...uprights(spaced(6, 56))),
  );
  steps.forEach(([x, y]) => pen.glass(slab(x - 8, y - 8, 68, 18, 6), 'tan', FINE));
  const chapel = pen.at(-62, -20);
  chapel.glass(archway(0, 0, 204, 322), 'tan', BRIGHT);
  chapel.glass(archway(0, 0, 172, 306), inside, BRIGHT);
  crosslet(chapel, 0, -228, 1.05);
  for (const x of [-50, 50]) {
    chapel.glass(box(x - 9, -160, 18, 56), 'cream', FINE);
    flicker(chapel, x, -162, 0.5);
  }
  chapel.glass(box(-68, -96, 136, 96), 'ruby', paned(...uprights([-24, 24])));
  chapel.glass(slab(-78, -110, 156, 32), 'white', BRIGHT);
}

/** A great cask on its side, with a pillow and blanket in its open end. */
export function barrelBedroom(pen, {glass = 'brown', blanket = 'blue'}) {
  pen.glass(
    '-60,-244! 40,-254 130,-226! 166,-124 130,-22! 40,2 -60,-4!',
    glass,
    paned(
      '-40,-200 60,-212 170,-188',
      '-40,-150 70,-156 180,-146',
      '-40,-98 70,-94 180,-102',
      '-40,-48 60,-38 170,-60',
    ),
  );
  pen.glass(rods(['14,-250 74,-124 14,-2', '88,-240 132,-124 88,-10'], 15), 'steel', FINE);
  pen.glass(oval(-60, -124, 100, 122), 'tan', paned(...spokes(-60, -124, 0, 140, 14)));
  const hollow = oval(-60, -124, 80, 102);
  pen.glass(hollow, 'umber', BRIGHT);
  pen.glass('-112,-136! -60,-142 -8,-136! -12,-112 -6,-86! -114,-86! -108,-112', 'white', FINE);
  pen
    .glass(
      within(hollow, '-150,-92! -60,-104 30,-92! 30,0! -150,0!'),
      blanket,
      paned(...uprights([-88, -32]), '-150,-60 -60,-68 30,-60'),
    )
    .dots(points('-108,-80 -60,-84 -12,-80 -60,-46'), 6, shade('light'));
}

export function roundConvent(pen, {glass = 'cream', roof = 'orange'}) {
  finial(pen, 0, -268);
  pen.glass(symmetric('0,-220 104,-220! 104,-14! 56,-3 0,0'), glass, {
    ...paned('-110,-118 0,-102 110,-118', ...uprights([-84, -30, 30, 84])),
    tone: x => 0.7 - Math.abs(x) / 70,
    vary: 0.15,
  });
  pen.glass(
    symmetric('0,-274! 118,-220! 62,-206 0,-202'),
    roof,
    paned(...spaced(4, 56).map(x => `0,-278 ${x * 1.1},-198`)),
  );
  openings(pen, [-57, 0, 57], -130, 26, 52);
  openings(pen, [-60, 60], -40, 24, 46);
  portal(pen, 0, 0, 44, 76);
}

export function mudBrickHut(pen, {glass = 'ginger', roof = 'tan'}) {
  finial(pen, 0, -196);
  masonry(pen, 0, 0, 150, 140, glass);
  pitchedRoof(pen, 0, -136, 184, 64, roof);
  portal(pen, 0, 0, 52, 96, {glass: 'umber', surround: 'cream'});
}

export function slabStable(pen, {glass = 'tan', roof = 'steel', door = 'ruby'}) {
  finial(pen, 0, -232);
  pen.glass(points('-104,0 -104,-140 0,-226 104,-140 104,0'), glass, paned(...uprights(spaced(7, 27))));
  pen.glass(rod('-118,-130 0,-228! 118,-130', 22), roof, BRIGHT);
  pen.glass(box(-50, -132, 100, 132), 'light', BRIGHT);
  pen.glass(box(-50, -80, 100, 80), door, BRIGHT).wash(rods(['-46,-76 46,-4', '46,-76 -46,-4'], 9), shade('cream'));
  pen.glass(rod('-13,-186 -17,-164 0,-152 17,-164 13,-186', 10), 'steel', {lead: 3});
}
