// The Temple in Jerusalem, and altars of stone.
import {grow, join, rod, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, box, oval, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {roomShell} from '../../shared/rooms.js';
import {
  archway,
  battlements,
  eachSide,
  masonry,
  openings,
  portal,
  shaft,
  spaced,
  uprights,
} from '../../shared/scenery.js';
import {campfire} from '../nature/weather.js';

export function jerusalemTemple(pen, {glass = 'cream', trim = 'gold', curtain = 'wine'}) {
  for (const [width, height, tone] of [
    [280, 130, -0.6],
    [164, 250, 0.5],
  ]) {
    masonry(pen, 0, 0, width, height, glass, tone);
    battlements(pen, 0, -height, width + 12, trim);
  }
  pen.glass(box(-36, -190, 72, 164), trim, {lead: 5});
  pen.glass(box(-24, -176, 48, 150), curtain, {cuts: uprights([-8, 8]), lead: 4, tone: 0.4});
  [-58, 58].forEach(x => shaft(pen, x, -28, 22, 190, trim));
  openings(pen, [-112, 112], -54, 20, 52);
  [0, 1].forEach(i => masonry(pen, 0, -i * 15, 210 - i * 36, 15, glass));
}

export function stoneAltar(pen, {glass = 'grey', lit = false}) {
  for (const row of range(3))
    for (const x of spaced(row === 1 ? 3 : 4, 50))
      pen.glass(grow(box(x - 14, -24 - row * 34, 28, 12), 12), glass, {lead: 5, tone: 0.2 + jitter(x, row) * 0.6});
  pen.glass(rod('-100,-112 100,-112', 24), glass, {lead: 6, tone: 0.8});
  if (lit) campfire(pen.at(0, -124, {scale: 0.8}), {});
}

/** Fills the window. The top step is a seat at y 640. */
export function templePorch(pen, {glass = 'wine', niche = 'blue', steps = 'tan'}) {
  const room = roomShell(pen, glass, ['teal', 'cream']);
  portal(room, 0, 700, 270, 570, {surround: 'cream'});
  room.glass(archway(0, 700, 270, 570), niche, {cuts: spokes(0, 290, 0, 700, 20, 0.5), tone: 0.1, vary: 0.7});
  eachSide(room, side => shaft(side, 164, 700, 50, 450, 'white', 'teal'));
  [300, 420, 540].forEach((width, i) => {
    const top = 640 + i * 74;
    room
      .glass(box(-width / 2, top, width, 74), steps, {cuts: uprights(spaced(3 + i, 100)), lead: 6, vary: 0.4})
      .dots(along(`${-width / 2},${top + 16} ${width / 2},${top + 16}`, 24), 4.5, shade('cream'));
  });
}

/** Dripping into its trench. The firewood lies at 0,-216. */
export function twelveStoneAltar(pen) {
  pen.glass(oval(0, 0, 232, 62), 'brown', {...DEEP, cuts: spokes(0, 0, 0, 240, 12)});
  pen
    .glass(oval(0, 0, 212, 46), 'sky', BRIGHT)
    .lines(['-180,6 -130,26 -70,32', '10,34 90,30 160,16'], 7, shade('white'));
  for (const row of range(3)) {
    for (const x of spaced(4, 78, row % 2 ? 8 : -4)) {
      pen
        .at(x, -30 - row * 68, {turn: jitter(x, row) * 7})
        .glass(slab(-42, -37, 84, 74, 26), 'grey', {lead: 6, tone: jitter(row, x) * 0.8})
        .lines(['-26,8 -18,22 2,25'], 4, undefined, 0.35);
    }
  }
  pen.glass(rod('-146,-216 146,-216', 32), 'brown', BRIGHT).lines(['-130,-218 -30,-214', '20,-219 130,-214']);
  for (const [x, length] of points('-118,110 -42,60 40,130 122,80')) {
    const spill = pen.at(x, -204);
    spill.glass(soften(join(rod('-22,0 22,0', 16), rod(`0,0 0,${length}`, 19)), 14), 'sky', FINE);
    spill.at(0, length + 22).glass('0,0! 14,28 0,42 -14,28', 'sky', FINE);
  }
}
