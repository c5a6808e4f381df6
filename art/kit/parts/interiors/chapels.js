// Churches of different kinds, and corners of them. Walls fill the window with no `at`.
import {grow, minus, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {roomShell} from '../../shared/rooms.js';
import {
  WHOLE_WINDOW,
  archway,
  brickwork,
  eachSide,
  levels,
  openings,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';
import {coconutPalm} from '../nature/trees.js';

/** A baroque altarpiece. Its middle niche rests on y 600, and the side niches on y 560 at x 250 and 550. */
export function gildedRetable(pen, {glass = 'teal', niches = 'night', floor = ['black', 'white']}) {
  const room = roomShell(pen, glass, floor, 96);
  const outline = symmetric('0,96 70,124 96,190! 170,214 226,310! 226,790! 0,790');
  room
    .glass(outline, 'gold', {cuts: [...spokes(0, 310, 0, 250, 20, 0.5), ...levels([680])], tone: -0.3, vary: 0.5})
    .dots(along(grow(outline, -14)[0], 22), 4.5, shade('brown'));
  eachSide(room, side => {
    side.glass(box(84, 310, 142, 290), 'gold', BRIGHT);
    openings(side, [150], 560, 84, 200, {glass: niches});
    side.glass(oval(166, 266, 34), 'light', FINE).wash(rod('166,266 176,272 164,284 148,266 168,246 190,264', 5));
    side.glass(
      rod('212,330 212,596', 28),
      'cream',
      paned(...range(9).map(i => `194,${352 + i * 30} 230,${328 + i * 30}`)),
    );
    side.glass(slab(80, 300, 160, 26, 5), 'gold', BRIGHT).dots(along('84,313 240,313', 19), 4, shade('brown'));
  });
  portal(room, 0, 600, 140, 430, {glass: niches, surround: 'light'});
  room.glass(slab(-240, 594, 480, 26, 5), 'gold', BRIGHT);
}

/** A wooden church under thatch, with its windows open on palm trees. */
export function timberSanctuary(pen, {glass = 'tan', beams = 'chestnut', cloth = ['blue', 'gold']}) {
  const room = pen.at(400, 0);
  room.glass(box(-400, 0, 800, 800), glass, {cuts: uprights(spaced(15, 54)), vary: 0.6, lead: 5});
  room.glass(box(-400, 780, 800, 220), 'brown', paned(...spaced(11, 76).map(x => `${x},776 ${x * 1.7},1004`)));
  room.glass(twinCorners('0,130 96,190 96,780'), cloth[0], paned(...levels([300, 420, 540, 660])));
  eachSide(room, side => {
    side.glass(box(76, 170, 30, 610), cloth[1], FINE).wash(
      rod(
        range(30).map(i => [83 + (i % 2) * 16, 180 + i * 21]),
        5,
      ),
      shade('forest'),
    );
    side.glass(slab(166, 356, 148, 158, 4), beams, BRIGHT);
    side.glass(box(180, 370, 120, 130), 'sky', FINE);
    coconutPalm(side.at(226, 500, {scale: 0.31}), {});
    side.glass(
      points('0,0 400,0 400,390 0,130'),
      'blond',
      paned(...range(9).map(i => `${i * 46},${134 + i * 30} ${i * 46 + 130},${i * 30 - 90}`)),
    );
    side.glass(rod('0,130 400,390', 30), beams, BRIGHT);
  });
}

/** `height` is where the tabernacle stands. */
export function tabernaclePlinth(pen, {glass = 'cream', panel = 'blue', height = 240}) {
  pen.glass(box(-96, 20 - height, 192, height - 30), glass, {lead: 6, tone: -0.4});
  openings(pen, [-42, 42], -44, 54, height - 96, {glass: panel, pointed: true});
  for (const y of [-height, -26]) pen.glass(slab(-130, y, 260, 26, 5), glass, paned(...uprights([-44, 44])));
}

/** Four tall bays, 164 apart, above a shelf at y 880. */
export function candleBays(pen, {glass = ['violet', 'blue', 'teal', 'wine'], wall = 'night'}) {
  pen.glass(WHOLE_WINDOW, wall, {cuts: brickwork(0, 0, 800, 1000, 60), vary: 0.5, lead: 6});
  spaced(4, 164, 400).forEach((x, i) => {
    const bay = archway(x, 890, 150, i % 3 ? 730 : 600);
    pen.glass(grow(bay, 8), 'tan', FINE);
    pen.glass(bay, glass[i], {cuts: levels(i % 3 ? [404, 620, 760] : [504, 700]), tone: 0.5, vary: 0.4, lead: 5});
  });
  pen.glass(box(0, 880, 800, 120), 'brown', paned(...levels([904]), ...uprights(spaced(3, 164, 400))));
}

/** The wall of a church from inside, with its doors open on whatever earlier layers show. */
export function westDoors(pen, {glass = 'violet', doors = 'brown', stone = 'tan'}) {
  const opening = archway(400, 860, 520, 740, true);
  pen.glass(minus(WHOLE_WINDOW, opening), glass, {cuts: brickwork(0, 0, 800, 1000, 70), vary: 0.45, lead: 6});
  pen.glass(minus(grow(opening, 26), opening), stone, paned(...spokes(400, 520, 0, 600, 26, 0.5)));
  const room = pen.at(400, 0);
  room.glass(box(-400, 856, 800, 150), 'wine', paned(...spaced(8, 96).map(x => `${x},852 ${x * 1.5},1010`)));
  eachSide(room, side => {
    side
      .glass('252,470! 282,400 340,352! 340,920! 252,860!', doors, paned(...uprights([282, 312])))
      .wash(rods(['250,530 318,506', '250,790 318,816'], 15), shade('black', -0.5));
    side.glass(hoop(312, 666, 17, 8), 'gold', FINE);
  });
}
