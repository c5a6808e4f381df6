// The sanctuary of a church, and what stands in it.
import {grow, join, minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, flicker, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {leadedWindow, roomShell} from '../../shared/rooms.js';
import {archway, cupola, eachSide, levels, shaft, spaced, twinCorners, uprights} from '../../shared/scenery.js';
import {openBook} from '../things/books-and-scrolls.js';

/** Fills the window with no `at`. `glass` is the wall; the top step, where the altar stands, is at y 770. */
export function sanctuary(
  pen,
  {glass = 'violet', apse = ['blue', 'night'], stone = 'tan', carpet = 'ruby', floor = ['tan', 'cream']},
) {
  const room = roomShell(pen, glass, floor);
  const recess = archway(0, 780, 420, 640);
  eachSide(room, side => leadedWindow(side.at(292, 580, {scale: 0.62}), ['ruby', 'gold', 'sky'], stone));
  room.glass(grow(recess, 30), stone, {
    cuts: [...spokes(0, 350, 0, 260, 18, 0.5), ...levels([436, 522, 608, 694])],
    tone: 0.3,
    vary: 0.4,
  });
  room.glass(recess, apse[0], {cuts: [...uprights(spaced(5, 70)), ...levels([490, 630])], vary: 0.4, lead: 6});
  const vault = room.glass(within(recess, box(-220, 0, 440, 350)), apse[1], {
    cuts: spokes(0, 350, 0, 240, 14, 0.5),
    vary: 0.5,
    lead: 6,
  });
  spokes(0, 350, 0, 164, 14).forEach(([, spot]) => vault.wash(star(...spot, 16, 7, 5), shade('light')));
  room.glass(box(-210, 340, 420, 22), stone, BRIGHT).dots(along('-210,351 210,351', 21), 4, shade(carpet));
  for (const step of range(2)) {
    const [half, top] = [310 + step * 90, 764 + step * 34];
    room.glass(box(-half, top, half * 2, 34), 'cream', paned(...uprights(spaced(6, 104 + step * 24))));
    room.glass(box(-110 - step * 12, top, 220 + step * 24, 34), carpet, {lead: 5, tone: 0.4 - step * 0.5});
  }
  room
    .glass(twinCorners('128,832 200,1000'), carpet, paned(...levels([884])))
    .wash(rods(bothSides(['110,832 178,1000']), 6), shade('gold'));
}

/** Stands 240 tall at its front edge. The cloth's top runs `depth` further up, and things stand on that. */
export function massAltar(pen, {glass = 'tan', frontal = 'forest', width = 440, depth = 36}) {
  const half = width / 2;
  pen.glass(box(34 - half, -220, width - 68, 200), frontal, paned(...uprights(spaced(4, width / 5.6))));
  eachSide(pen, side => shaft(side, half - 46, -22, 38, 180, glass, 'gold'));
  pen.glass(slab(6 - half, -26, width - 12, 26, 5), glass, paned(...uprights(spaced(3, width / 4))));
  pen.glass(oval(0, -98, 56), 'gold', BRIGHT).dots(along(oval(0, -98, 50), 15), 2.6, shade('brown'));
  pen.glass(oval(0, -98, 43), frontal, {lead: 4, tone: -0.4});
  crosslet(pen, 0, -98, 0.8, 'light');
  const lace = within(scallop(box(-half, -240, width, 52), 13), box(-half, -240, width, 80));
  const falls = [-half - 8, half - 12].map(x => slab(x, -242, 20, 150, 6));
  pen
    .glass(join(lace, ...falls), 'white', {lead: 5.5, tone: -0.3})
    .wash(box(-half - 8, -214, width + 16, 8), shade('gold'))
    .dots(along(`${-half},-191 ${half},-191`, 20), 3.6, shade('gold', -0.4));
  pen.glass(twinCorners(`${half - depth * 0.22},${-240 - depth} ${half + 8},-238`), 'white', {lead: 5.5, tone: 0.4});
}

/** 350 tall. With `book` false, the Lectionary lies flat for a reader who stands behind. */
export function ambo(pen, {glass = 'brown', cloth = 'green', book = true}) {
  pen.glass(twinCorners('84,-290 76,-30'), glass, paned(...levels([-110])));
  eachSide(pen, side => shaft(side, 82, -36, 26, 250, 'tan', 'gold'));
  pen.glass(slab(-108, -42, 216, 22, 5), glass, BRIGHT);
  pen.glass(slab(-128, -24, 256, 24, 5), glass, paned(...uprights([-44, 44])));
  if (!book) eachSide(pen, side => side.glass('0,-352! 44,-374 104,-364! 110,-340! 0,-340!', 'cream', FINE));
  pen.glass(twinCorners('122,-350 138,-300 138,-280'), glass, paned(...levels([-300])));
  const fall = twinCorners('52,-350 52,-130 0,-92');
  pen.glass(fall, cloth, BRIGHT).wash(minus(grow(fall, -7), grow(fall, -13)), shade('gold', 0.4));
  crosslet(pen, 0, -206, 0.78);
  if (book)
    openBook(
      pen.at(0, -366).bent(([x, y]) => [x * 0.92, y * 0.72]),
      {},
    );
}

export function tabernacle(pen, {glass = 'gold', doors = 'orange', jewel = 'ruby'}) {
  crosslet(pen, 0, -298, 0.66, glass);
  cupola(pen, 0, -206, 84, 68, glass);
  pen.glass(box(-100, -196, 200, 176), glass, DEEP);
  eachSide(pen, side => shaft(side, 88, -22, 22, 170, 'cream', glass));
  const leaves = pen.glass(archway(0, -24, 126, 158), doors, {cuts: uprights([0]), tone: 0.6, vary: 0.2, lead: 5.5});
  leaves.dots(along(archway(0, -32, 108, 141), 15), 2.6, shade('light'));
  leaves.feature(join(oval(24, -62, 5.5), points('22,-62 26,-62 29,-46 19,-46')));
  crosslet(pen, 0, -116, 0.92, 'light');
  pen.glass(slab(-116, -212, 232, 24, 5), glass, BRIGHT);
  beads(pen, points('-88,-200 -44,-200 0,-200 44,-200 88,-200'), 7, jewel, 'teal');
  pen.glass(slab(-120, -24, 240, 24, 5), glass, paned(...uprights([-62, 62])));
}

/** The origin is the middle of the glass. It hangs by chains, `chain` longer above, or tops a `stand` that tall. */
export function sanctuaryLamp(pen, {glass = 'ruby', metal = 'gold', chain = 0, stand}) {
  if (stand) {
    const foot = `0,80 9,80! 9,${stand - 54}! 22,${stand - 26} 56,${stand}! 0,${stand}`;
    pen.glass(symmetric(foot), metal, BRIGHT);
    pen.glass(oval(0, stand / 2 + 30, 20, 13), metal, FINE);
  } else {
    const chains = [...bothSides(['6,-170 82,44']), ...(chain ? [`0,-196 0,${-196 - chain}`] : [])];
    chains.forEach(line => pen.glass(rod(line, 10), metal, {lead: 3.5}).dots(along(line, 13), 2.4, shade('brown')));
    pen.glass(hoop(0, -184, 20, 10), metal, FINE);
    beads(pen, [[0, 116]], 12, metal);
  }
  flicker(pen, 0, -34, 0.78);
  pen
    .glass(symmetric('0,-40 46,-40! 43,-20 48,16 34,52! 0,52'), glass, BRIGHT)
    .blush(oval(0, -10, 30, 36), shade('gold', 0.4), 0.75)
    .wash(petal('-31,-26 -34,4 -27,32', 7), shade('white'), 0.8);
  pen.glass(symmetric('0,48 84,48! 56,84 14,106! 0,106'), metal, paned(...bothSides(['32,44 24,80 4,110'])));
  pen.glass(rod('-84,48 84,48', 16), metal, FINE).dots(along('-84,48 84,48', 21), 4, shade(glass));
}
