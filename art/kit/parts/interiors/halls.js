// Stone interiors that fill the window with no `at`. `glass` is the wall.
import {grow, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {leadedWindow, roomShell} from '../../shared/rooms.js';
import {archway, brickwork, eachSide, inTurn, levels, portal, shaft, spaced, uprights} from '../../shared/scenery.js';
import {bush} from '../nature/shrubs.js';
import {cypressTree} from '../nature/trees.js';
import {campfire} from '../nature/weather.js';

export function cloister(pen, {glass = 'rose', sky = 'sky', floor = ['orange', 'cream']}) {
  const room = roomShell(pen, glass, floor);
  for (const [x, width, height] of [
    [0, 270, 590],
    [-258, 150, 400],
    [258, 150, 400],
  ]) {
    portal(room, x, 720, width, height, {surround: 'cream'});
    room.glass(archway(x, 720, width, height), sky, {cuts: spokes(x, 720, 0, 700, 30, 0.5), tone: 0.2, vary: 0.5});
    room.glass(box(x - width / 2, 640, width, 80), 'lime', {lead: 5});
  }
  eachSide(room, side => {
    cypressTree(side.at(276, 670, {scale: 0.72}), {});
    bush(side.at(246, 716, {scale: 0.6}), {flowers: 'rose'});
    shaft(side, 162, 730, 36, 330, 'white', 'gold');
  });
}

export function nave(
  pen,
  {glass = 'night', stone = 'steel', windows = ['ruby', 'gold', 'sky'], floor = ['wine', 'cream']},
) {
  const room = roomShell(pen, glass, floor);
  eachSide(room, side => {
    leadedWindow(side.at(276, 630, {scale: 1.1}), windows, stone, true);
    side.glass(rods(['180,380 136,210 0,84', '180,380 220,270 320,200', '180,380 180,120'], 20), stone, {
      cuts: levels([150, 210, 270, 330]),
      lead: 5,
      vary: 0.4,
    });
    shaft(side, 180, 800, 42, 440, stone, 'gold');
  });
}

export function palaceHall(pen, {glass = 'violet', drapes = 'ruby', floor = ['black', 'cream']}) {
  eachSide(roomShell(pen, glass, floor), side => {
    shaft(side, 226, 800, 54, 620, 'cream', 'gold');
    side.glass('0,0! 0,90! 160,190 262,370 310,540! 290,800! 400,800! 400,0!', drapes, {
      cuts: ['60,-4 240,240 326,540 320,804', '200,-4 310,260 346,540 356,804'],
      tone: 0.1,
      vary: 0.5,
    });
    const hem = '0,90 160,190 262,370 310,540! 380,550';
    side.glass(rod(hem, 18), 'gold', {lead: 4.5}).dots(along(hem, 24), 3.5, shade(drapes));
  });
}

export function egyptianHall(
  pen,
  {glass = 'tan', bands = ['teal', 'gold', 'ruby', 'cream'], floor = ['teal', 'cream']},
) {
  const room = roomShell(pen, glass, floor, 110);
  room.glass(box(-400, 230, 800, 50), x => inTurn(bands, Math.floor(x / 40)), {
    cuts: uprights(spaced(19, 40)),
    vary: 0.2,
  });
  eachSide(room, side => {
    side.glass('0,126! 170,132! 130,176 0,190!', bands[0], {
      cuts: range(6).map(i => `${i * 20},120 ${i * 34},196`),
      lead: 5,
      tone: 0.4,
    });
    const pillar = side.at(266, 0);
    pillar
      .glass(box(-42, 390, 84, 420), (x, y) => inTurn(bands, Math.floor(y / 26)), {
        cuts: levels([416, 442, 468, 728, 754, 780]),
        vary: 0.2,
      })
      .wash(
        rods(
          [
            oval(0, 516, 11, 16),
            '0,532 0,576',
            '-20,540 20,540',
            '-24,620 0,608 24,620! 0,632 -24,620',
            points('-26,684 -16,672 -6,684 6,672 16,684 26,672'),
          ],
          5,
        ),
        shade('night'),
      )
      .dots([[0, 620]], 7, shade('night'));
    pillar.glass(symmetric('0,280 84,280! 56,330 42,390! 0,390'), 'green', {
      cuts: spaced(4, 32).map(x => `${x},276 ${x / 2},394`),
      tone: 0.5,
    });
  });
  room.glass(oval(0, 154, 38), 'ruby', {tone: 0.5});
}

export function prison(pen, {glass = 'grey', sky = 'sky', floor = 'black'}) {
  eachSide(roomShell(pen, glass, floor, 62), side => {
    portal(side, 262, 510, 112, 180, {glass: sky, surround: 'black'});
    side.glass(rods(['234,342 234,508', '262,334 262,508', '290,342 290,508', '208,430 316,430'], 9), 'black', {
      lead: 3,
    });
    range(5).forEach(i => side.glass(rod(oval(296, 580 + i * 32, i % 2 ? 5 : 14, 20), 8), 'steel', {lead: 3.5}));
  });
}

export function catacomb(pen, {glass = 'wine', stone = 'tan', floor = 'chestnut'}) {
  const room = roomShell(pen, glass, floor, 58);
  portal(room, 0, 780, 260, 640, {glass: 'black', surround: stone});
  eachSide(room, side => {
    for (const y of [450, 740]) {
      portal(side, 268, y, 104, 112, {glass: 'umber', surround: stone});
      campfire(side.at(268, y - 18, {scale: 0.28}), {logs: false, glass: ['orange', 'light']});
      side.at(268, y).glass(symmetric('0,-26 34,-26! 20,-4 0,0'), 'orange', {lead: 4});
    }
    side
      .at(268, 530)
      .glass(box(-66, -38, 132, 76), 'cream', {lead: 5})
      .wash(rods(['-46,0 -4,-19 48,18', '-46,0 -4,19 48,-18'], 6), shade('ruby'));
  });
}

/** A stone wall with three windows open on the night. */
export function upperRoom(pen, {glass = 'wine'}) {
  const courses = range(14).flatMap(row => [
    `-400,${row * 70} 400,${row * 70}`,
    ...range(8).map(i => [0, 70].map(drop => [i * 110 - 385 + (row % 2) * 55, row * 70 + drop])),
  ]);
  pen.glass(box(-400, 0, 800, 1000), glass, {cuts: courses});
  for (const [x, y, scale] of [
    [-222, 290, 0.46],
    [222, 290, 0.46],
    [0, 250, 1],
  ]) {
    const bay = pen.at(x, y, {scale});
    const opening = symmetric('0,-150 96,-92 130,20! 130,420! 0,420');
    bay.glass(grow(opening, 22), 'tan', {cuts: spokes(0, 20, 0, 260, 16, 0.5)});
    const night = bay.glass(opening, 'blue', {
      cuts: spokes(0, scale < 1 ? 420 : 110, 0, 700, scale < 1 ? 30 : 18, 0.5),
      tone: -0.4,
    });
    [
      [0, -96],
      [-66, -50],
      [66, -50],
    ].forEach(spot => night.wash(star(...spot, 20, 8, 5), shade('light')));
  }
}

/** The origin is the middle of its far edge. */
export function flagstoneFloor(pen, {glass = 'tan'}) {
  pen
    .bent(([x, y]) => [x * (1 + y / 360), y])
    .glass(box(-400, 0, 800, 300), glass, {cuts: brickwork(-400, 0, 800, 300, 60), lead: 6, tone: 0.2, vary: 0.6});
}

/** Glazed brick, a frieze of rosettes and linen hangings, filling the window. */
export function susaHall(pen, {glass = 'teal', frieze = 'night', hangings = ['white', 'violet']}) {
  const room = roomShell(pen, glass, ['wine', 'cream'], 58);
  const band = room.glass(box(-400, 232, 800, 70), frieze, {cuts: uprights(spaced(10, 80))});
  spaced(9, 80).forEach(x => band.wash(star(x, 267, 27, 15, 10), shade('cream')).dots([[x, 267]], 9, shade('orange')));
  spaced(3, 210).forEach(x =>
    [150, 116, 82].forEach((drop, i) => room.glass(oval(x, 40, 116, drop), hangings[i % 2], BRIGHT)),
  );
}
