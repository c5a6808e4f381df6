// Rooms for living and working that fill the window with no `at`. `glass` is the wall.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, box, oval, range, symmetric} from '../../../engine/shapes.js';
import {points} from '../../shared/points.js';
import {leadedWindow, roomShell} from '../../shared/rooms.js';
import {
  clockDial,
  eachSide,
  finial,
  inTurn,
  levels,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';
import {campfire} from '../nature/weather.js';
import {table} from './furniture.js';

function ledge(pen, x, y) {
  pen.glass(box(x - 86, y, 172, 16), 'brown', {lead: 5, tone: 0.6});
}

function crock(pen, glass) {
  pen
    .glass(symmetric('0,-76 17,-76! 12,-62 27,-38 15,0! 0,0'), glass, {lead: 4.5, tone: 0.3})
    .lines(['-28,-40 0,-34 28,-40'], 7, shade('cream'));
}

function crockShelf(pen, x, y) {
  ['orange', 'blue', 'ruby'].forEach((glass, i) =>
    crock(pen.at(x + (i - 1) * 54, y, {scale: i % 2 ? 1 : 0.85}), glass),
  );
  ledge(pen, x, y);
}

function rafters(room) {
  room.glass(rods(['-400,210 400,210', '0,40 0,210', ...bothSides(['0,70 260,210'])], 30), 'brown', {
    cuts: uprights([-140, -15, 15, 140]),
    lead: 6,
    vary: 0.4,
  });
}

export function library(pen, {glass = 'teal', books = ['ruby', 'blue', 'gold', 'green', 'violet'], floor = 'brown'}) {
  eachSide(roomShell(pen, glass, floor), (side, flip) => {
    side.glass(box(168, 150, 200, 650), 'chestnut', {tone: -0.4});
    for (const row of range(6)) {
      const y = 264 + row * 104;
      for (const i of range(5)) {
        const height = 72 + jitter(i, row) * 11;
        side
          .glass(box(184 + i * 32, y - height, 32, height), inTurn(books, i + row * (flip ? 2 : 3)), {
            lead: 4,
            tone: 0.3,
          })
          .lines(levels([y - 14, y - height + 14]), 5, shade('light'));
      }
      ledge(side, 262, y);
    }
  });
}

export function classroom(pen, {glass = 'sky', board = 'forest', floor = 'tan'}) {
  const room = roomShell(pen, glass, floor, 130);
  room.glass(box(-336, 350, 672, 270), 'brown', {tone: 0.7});
  const letters = [
    '-304,440 -286,390! -268,440',
    '-297,424 -275,424',
    '-250,440 -250,390! -226,400 -248,414! -222,428 -250,440',
    '-262,480 -290,480 -296,512 -262,522',
  ];
  const sums = [
    '222,400 234,390! 234,440',
    '262,400 280,390 290,406 262,440! 294,440',
    '256,480 282,482 268,500! 286,514 256,526',
  ];
  room.glass(box(-320, 366, 640, 238), board, {lead: 5}).wash(rods([...letters, ...sums], 6), shade('white'));
  eachSide(room, side => {
    table(side.at(262, 850, {scale: 0.8}), {width: 210});
    ['ruby', 'blue'].forEach((cover, i) =>
      side
        .glass(box(226 + i * 8, 698 - i * 22, 84, 22), cover, {lead: 4})
        .wash(box(240, 705 - i * 22, 80, 8), shade('cream')),
    );
  });
  clockDial(room, 0, 112, 38);
}

function wardBed(pen, blanket) {
  const bedstead = (half, top, foot) =>
    rods(
      [
        `${-half},${foot} ${-half},${top + 20}! 0,${top} ${half},${top + 20}! ${half},${foot}`,
        `${-half},${foot - 26} ${half},${foot - 26}`,
        ...spaced(3, half / 2).map(x => `${x},${top + 6} ${x},${foot - 26}`),
      ],
      9,
    );
  pen.glass(bedstead(52, -262, -130), 'white', {lead: 4});
  pen.glass(twinCorners('52,-190 60,-130'), 'white', {lead: 5});
  pen.glass(rod('-24,-192 24,-192', 36), 'cream', {lead: 4.5, tone: 0.7});
  pen.glass(twinCorners('58,-150 70,-70 70,-30'), blanket, {cuts: levels([-126]), lead: 5, tone: 0.3});
  pen.glass(bedstead(66, -92, 0), 'white', {lead: 4});
}

export function hospitalWard(pen, {glass = 'teal', blanket = 'ruby', floor = ['steel', 'white']}) {
  const room = roomShell(pen, glass, floor, 130);
  eachSide(room, side => {
    leadedWindow(side.at(266, 530, {scale: 0.9}), 'sky', 'white');
    wardBed(side.at(268, 820), blanket);
  });
  finial(room, 0, 128, 1.2);
}

export function kitchen(pen, {glass = 'cream', hearth = 'ruby', floor = ['orange', 'tan']}) {
  const room = roomShell(pen, glass, floor);
  rafters(room);
  [430, 570].forEach(y => crockShelf(room, -262, y));
  table(room.at(-262, 830, {scale: 0.8}), {width: 210, cloth: 'sky'});
  for (const [x, y] of points('226,430 298,450'))
    room.glass(join(oval(x, y, 32), rod(`${x},340 ${x},${y}`, 12)), 'orange', {
      cuts: [oval(x, y, 22)],
      lead: 5,
      vary: 0.4,
    });
  ledge(room, 262, 330);
  portal(room, 262, 790, 130, 230, {glass: 'umber', surround: hearth});
  campfire(room.at(262, 790, {scale: 0.55}), {});
  room
    .at(262, 650)
    .glass(join(symmetric('0,-20 42,-20! 38,-10! 44,20 0,46'), rod('-36,-20 0,-58 36,-20', 6)), 'steel', {
      lead: 5,
      tone: -0.5,
    });
}

export function workshop(pen, {glass = 'teal', floor = 'tan'}) {
  const room = roomShell(pen, glass, floor, 110);
  rafters(room);
  const teeth = range(15).map(i => [-252 - i * 1.6 + (i % 2) * 11, 410 + i * 13]);
  room.glass([[-304, 410], ...teeth, [-304, 592]], 'steel', {lead: 4, tone: 0.6});
  room.glass(rod(oval(-278, 392, 22, 18), 15), 'orange', {lead: 4});
  room.glass(rod('236,400 236,520', 15), 'tan', {lead: 4.5});
  room.glass(box(202, 380, 68, 36), 'steel', {lead: 5});
  room
    .glass(points('300,400 324,400 324,590 230,590 230,566 300,566'), 'gold', {lead: 4.5})
    .lines(spaced(8, 20, 486).map(y => `300,${y} 314,${y}`));
  table(room.at(0, 850), {width: 690});
  eachSide(room, side =>
    [0, 1].forEach(i => side.glass(box(190 + i * 22, 666 - i * 22, 120, 22), 'tan', {lead: 4.5, tone: i * 0.7})),
  );
}

export function bibleRoom(pen, {glass = 'tan', sky = 'sky', rug = 'ruby', floor = 'brown'}) {
  const room = roomShell(pen, glass, floor, 110);
  room.glass(box(-400, 160, 800, 30), 'brown', {lead: 6});
  spaced(7, 84).forEach(x => room.glass(oval(x, 142, 20), 'brown', {lead: 5, tone: 0.7}).dots([[x, 142]], 5));
  portal(room, 260, 510, 100, 160, {glass: sky, surround: 'cream'});
  crockShelf(room, -260, 460);
  crock(room.at(286, 810, {scale: 1.9}), 'orange');
  room
    .glass(twinCorners('270,826 330,930'), rug, {cuts: levels([846, 908]), vary: 0.4})
    .dots(along('-280,877 280,877', 40), 9, shade('gold'));
}
