// Boats and ships, with the origin at the middle of the keel unless noted.
import {join, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced, streamer, uprights} from '../../shared/scenery.js';

function planking(pen, outline, glass, heights) {
  return pen.glass(outline, glass, {
    cuts: heights.map(y => `-340,${y - 50} 0,${y} 340,${y - 50}`),
    tone: (x, y) => -0.4 - y / 80,
    vary: 0.2,
  });
}

function squareSail(pen, glass) {
  const sail = pen.glass('-80,0! 80,0! 96,60 82,124! 0,110 -78,124! -66,60', glass, {
    cuts: [-28, 28].map(x => `${x},-4 ${x + 14},60 ${x},128`),
    tone: 0.4,
    vary: 0.4,
    lead: 5.5,
  });
  pen.glass(rod('-88,0 88,0', 9), 'brown', {lead: 4});
  return sail;
}

/** Lay this, then the people, then `fishingBoatFront` at the same place and scale. */
export function fishingBoatBack(pen, {glass = 'brown', sail = 'cream'}) {
  if (sail) {
    pen.glass(rod('0,-100 0,-620', 18), glass, {lead: 5});
    squareSail(pen.at(0, -580, {scale: 1.8, turn: -6}), sail);
  }
  pen.glass('-296,-160! 0,-172 296,-160! 0,-60', glass, {cuts: uprights(spaced(8, 66)), tone: -0.7, vary: 0.25});
}

export function fishingBoatFront(pen, {glass = 'brown', trim = 'teal'}) {
  planking(pen, symmetric('0,-112 180,-124 304,-172! 270,-74 180,-14 70,-1 0,0'), glass, [-70, -32]);
  const rail = '-308,-180 -180,-124 0,-112 180,-124 308,-180';
  pen.glass(rod(rail, 24), trim, {lead: 6, tone: 0.4}).dots(along(rail, 36), 4, shade('light'));
}

export function tallShip(pen, {glass = 'brown', sail = 'cream', trim = 'ruby'}) {
  pen.glass(rods(['0,-60 0,-320', '100,-80 170,-124'], 10), glass, {lead: 4});
  streamer(pen, 0, -310, trim);
  pen.glass('30,-290! 110,-210 164,-126! 84,-118!', sail, {lead: 5});
  squareSail(pen.at(0, -304, {scale: 0.58}), sail);
  squareSail(pen.at(-4, -224, {scale: 0.98}), sail).wash(rods(['12,22 12,92', '-16,50 40,50'], 14), shade(trim));
  planking(pen, '-140,-116! -76,-110! -70,-80! 60,-78 134,-98! 108,-34 70,0! -96,0! -128,-50', glass, [-50, -24]).dots(
    spaced(5, 40).map(x => [x, -64]),
    7,
    shade('light'),
  );
}

export function steamship(pen, {glass = 'black', funnels = 'ruby'}) {
  for (const x of [-36, 36]) {
    pen.glass(scallop(oval(x - 26, -218, 22, 7), 12), 'white', {lead: 4});
    pen
      .at(x, -116, {turn: -6})
      .glass(box(-17, -76, 34, 80), funnels, {lead: 5, tone: 0.4})
      .wash(box(-20, -76, 40, 18), shade('black'));
  }
  for (const [y, count] of points('-124,6 -96,9'))
    pen.glass(box(-count * 12, y, count * 24, 32), 'white', {lead: 5}).dots(
      spaced(count, 22).map(x => [x, y + 14]),
      5.5,
      shade('blue'),
    );
  pen
    .glass('-150,-70! 30,-68 164,-82! 128,0! -126,0! -146,-30', glass, {tone: 0.6})
    .wash(box(-160, -20, 320, 20), shade(funnels))
    .dots(
      spaced(8, 32).map(x => [x, -46]),
      6,
      shade('light'),
    );
}

function oar(pen) {
  pen.glass(join(rod('0,-130 0,0', 10), '0,-30! 17,10 14,52 -14,52 -17,10'), 'orange', {lead: 4.5, tone: 0.5});
}

export function barkCanoe(pen, {glass = 'tan', trim = 'ruby'}) {
  pen
    .glass(symmetric('0,-56 60,-56 120,-64 158,-100! 182,-64 150,-10 70,0 0,0'), glass, {
      cuts: uprights(spaced(4, 76)),
      tone: 0.5,
      vary: 0.4,
    })
    .wash(
      rod(
        range(17).map(i => [i * 18 - 144, i % 2 ? -24 : -42]),
        6,
      ),
      shade(trim),
    );
  oar(pen.at(40, -26, {turn: -28}));
}

/** Hides stitched over a wooden frame, with the bow raised for the open sea. */
export function coracle(pen, {glass = 'brown', rim = 'tan'}) {
  const gunwale = '-290,-160 -170,-122 0,-114 180,-132 310,-206';
  const seams = spaced(5, 104).map(x => `${x * 1.08},-170 ${x},-60 ${x * 0.86},6`);
  pen
    .glass('-290,-160! -170,-122 0,-114 180,-132 310,-206! 256,-70 150,-6 0,0 -170,-8 -254,-64', glass, {
      cuts: seams,
      tone: 0.3,
      vary: 0.5,
    })
    .lines(
      seams.flatMap(seam => along(seam, 20)).map(([x, y]) => `${x - 13},${y} ${x + 13},${y}`),
      5,
      shade(rim, 1),
    );
  pen.glass(rod(gunwale, 26), rim, {lead: 5}).lines(
    along(gunwale, 26).map(([x, y]) => `${x - 6},${y + 16} ${x + 6},${y - 16}`),
    4,
  );
}

/** The origin is the foot of the mast. */
export function crossSail(pen, {glass = 'white', cross = 'ruby'}) {
  pen.glass(rod('0,0 0,-560', 18), 'brown', {lead: 5});
  squareSail(pen.at(0, -520, {scale: 1.4}), glass).wash(rods(['10,24 12,92', '-16,50 40,50'], 14), shade(cross));
}

/** The house on Noah's ark; lay it behind `hull`. */
export function cabin(pen, {glass = 'ruby'}) {
  pen.glass(box(-120, -150, 240, 220), 'tan', {cuts: range(5).map(i => `${-80 + i * 40},-160 ${-80 + i * 40},80`)});
  const tiles = range(2).flatMap(row =>
    range(9).map(
      i =>
        `${-190 + i * 44 + row * 22},${-204 + row * 28} ${-168 + i * 44 + row * 22},${-188 + row * 28} ${-146 + i * 44 + row * 22},${-204 + row * 28}`,
    ),
  );
  pen.glass(symmetric('0,-226 100,-226! 150,-138! 0,-138'), glass, {cuts: tiles});
}

/** The hull of Noah's ark, with the origin at the middle of its deck. */
export function hull(pen, {glass = 'brown', portholes = 3}) {
  const planks = [40, 86, 130].map(y => `-340,${y - 80} -190,${y} 0,${y + 18} 190,${y} 340,${y - 80}`);
  pen.glass(symmetric('0,14 180,-2 306,-66! 290,50 210,160 0,200'), glass, {
    cuts: [...planks, ...bothSides(['60,0 56,110 46,210', '190,-10 176,100 140,200'])],
    tone: (x, y) => 0.9 - y / 110,
    vary: 0.35,
    lead: 9,
  });
  const rail = '-304,-70 -180,-2 0,14 180,-2 304,-70';
  pen.glass(rod(rail, 26), 'gold', {lead: 6}).dots(along(rail, 30), 4, shade('ruby'));
  range(portholes).forEach(i => pen.glass(oval((i - (portholes - 1) / 2) * 118, 78, 21), 'light', {lead: 8}));
}

export function gondola(pen, {glass = 'black', seat = 'ruby'}) {
  pen.glass(slab(-36, -78, 62, 50, 16), seat, BRIGHT);
  pen.glass(rods(['124,-104 150,-104', '122,-86 148,-86', '120,-66 124,-124 146,-128'], 11), 'silver', FINE);
  pen
    .glass('-144,-104! -100,-54 0,-40 88,-52 126,-92! 108,-26 60,0! -70,0! -120,-36', glass, BRIGHT)
    .lines(['-112,-46 0,-24 104,-44'], 7, shade('gold'), 1);
  pen.glass(rod('-56,-110 -100,10', 10), 'tan', FINE);
}

export function nileSailboat(pen, {glass = 'brown', sail = 'cream', trim = 'ruby'}) {
  const planks = '-132,-92! -84,-60 0,-52 84,-62 136,-104! 106,-30 60,0! -64,0! -108,-30';
  const gunwale = '-132,-88 -84,-54 0,-46 84,-56 136,-100';
  pen.glass(rod('6,-50 6,-262', 13), 'chestnut', FINE);
  pen.glass(
    '-84,-380! 112,-126! 10,-104 -98,-108! -68,-230',
    sail,
    paned('-50,-350 -30,-220 -44,-90', '-4,-290 16,-190 12,-90', '44,-230 62,-160 62,-90'),
  );
  pen.glass(rod('-90,-388 120,-116', 12), 'tan', FINE);
  pen.glass(planks, glass, paned('-130,-44 0,-20 130,-46'));
  pen.glass(within(rod(gunwale, 26), planks), trim, BRIGHT).dots(along(gunwale, 22), 4, shade('light'));
}
