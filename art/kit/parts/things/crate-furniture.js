// A fruit crate and the furniture made from one.
import {shade} from '../../../engine/palette.js';
import {box} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';
import {eachSide, levels} from '../../shared/scenery.js';

export function slattedFruitCrate(pen, {glass = 'tan', fruit = 'orange'}) {
  beads(pen, points('-28,-140 26,-142 -56,-110 0,-108 56,-110'), 29, fruit, 'lime', fruit, 'gold', fruit);
  pen.glass(box(-92, -102, 184, 102), glass, paned(...levels([-68, -34])));
  eachSide(pen, side =>
    side.glass(box(70, -106, 26, 106), glass, DEEP).dots(points('83,-86 83,-52 83,-18'), 4, shade('umber')),
  );
}

export function crateBedsideTable(pen, {glass = 'tan', drawer = 'ruby'}) {
  pen.glass(box(-80, -220, 160, 170), 'chestnut', DEEP);
  ['blue', 'green', 'cream'].forEach((cover, i) =>
    pen.glass(box(-60 + i * 27, -134 + i * 7, 27, 74 - i * 7), cover, FINE),
  );
  pen.glass(box(-80, -62, 160, 22), glass, BRIGHT);
  pen.glass(box(-72, -216, 144, 62), drawer, BRIGHT);
  beads(pen, [[0, -184]], 13, 'gold');
  eachSide(pen, side =>
    side.glass(points('68,-220 94,-220 92,0 72,0'), glass, BRIGHT).dots(points('81,-186 81,-52'), 4, shade('umber')),
  );
  pen
    .glass(slab(-108, -244, 216, 30), glass, BRIGHT)
    .lines(['-90,-232 -40,-227 10,-232', '30,-226 60,-230 92,-227'], 3);
}
