// Musical instruments.
import {join, rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, points, slab} from '../../shared/ornaments.js';
import {openBook} from './writing.js';

export function harp(pen, {glass = 'gold'}) {
  [-30, -10, 10, 30].forEach(x => pen.glass(rod(`${x},-90 ${x},70`, 6), 'cream', {lead: 2.5}));
  pen.glass(rod('-66,-88 66,-88', 16), 'brown', BRIGHT);
  pen.glass(rods(bothSides(['0,88 62,62 80,0 56,-70 62,-114 86,-114']), 24), glass, paned('-100,0 100,0'));
  pen.glass(slab(-52, 56, 104, 52, 18), 'brown', BRIGHT).dots(points('-26,82 0,82 26,82'), 6, shade('light'));
}

export function guitar(pen, {glass = 'orange'}) {
  pen
    .glass(symmetric('0,-66 48,-50 46,8 72,62 50,112 0,122'), glass, BRIGHT)
    .dots([[0, 4]], 29, shade('light'))
    .dots([[0, 4]], 23);
  beads(pen, box(-24, -204, 48, 22), 7, 'cream');
  pen.glass(join(box(-13, -180, 26, 156), slab(-19, -218, 38, 52), slab(-30, 64, 60, 18)), 'brown', FINE);
  [-7, 0, 7].forEach(x => pen.glass(rod(`${x},-190 ${x},72`, 3), 'cream', {lead: 1}));
}

export function trumpet(pen, {glass = 'gold'}) {
  pen.glass(points('-20,0 70,0 70,92 25,70 -20,92'), 'ruby', BRIGHT);
  crosslet(pen, 25, 38, 0.5);
  pen.glass('-120,-7! 60,-10! 120,-20 160,-48! 160,48! 120,20 60,10! -120,7!', glass, paned('100,-40 100,40'));
  pen.glass(oval(160, 0, 13, 48), glass, DEEP);
  beads(pen, points('-120,0 -30,0'), 13, glass);
}

export function ramsHorn(pen, {glass = 'tan'}) {
  pen.glass(
    taper('-116,4 -40,24 44,14 96,-62', 14, 66),
    glass,
    paned('-50,-10 -54,60', '10,-20 24,70', '36,-40 110,20'),
  );
  pen.at(96, -62, {turn: 20}).glass(oval(0, 0, 35, 14), 'brown', BRIGHT);
}

function keyboard(pen) {
  const manual = pen
    .glass(box(-100, 0, 200, 44), 'white', FINE)
    .lines(range(9).map(i => `${i * 20 - 80},0 ${i * 20 - 80},44`));
  [-80, -60, -20, 0, 20, 60, 80].forEach(x => manual.wash(box(x - 6, 0, 12, 26), LEAD));
}

export function organ(pen, {glass = 'gold'}) {
  range(7).forEach(i =>
    pen
      .glass(slab(i * 27 - 94, i * 17 - 160, 27, 200 - i * 17), glass, i % 2 ? DEEP : BRIGHT)
      .wash(oval(i * 27 - 80, -4, 6, 10)),
  );
  pen.glass(slab(-114, 22, 228, 80), 'brown', BRIGHT);
  keyboard(pen.at(0, 42));
}

export function piano(pen, {glass = 'brown'}) {
  [-100, 100].forEach(x => pen.glass(taper(`${x},-80 ${x},0`, 28, 18), glass, DEEP));
  pen.glass(slab(-118, -210, 236, 146), glass, paned('-120,-190 120,-190'));
  openBook(pen.at(0, -160, {scale: 0.4}), {});
  keyboard(pen.at(0, -120));
}

export function accordion(pen, {glass = 'ruby'}) {
  range(6).forEach(i =>
    pen.at(i * 22 - 55, 0).glass(points('-11,-64 0,-78 11,-64 11,64 0,78 -11,64'), i % 2 ? 'cream' : 'tan', FINE),
  );
  pen.glass(slab(-124, -86, 60, 172), glass, BRIGHT);
  pen.glass(slab(64, -86, 46, 172), glass, BRIGHT).dots(along('87,-66 87,66', 22), 6, shade('white'));
  keyboard(pen.at(-86, 0, {turn: 90, scale: 0.76}));
}

export function musicNotes(pen, {glass = 'gold'}) {
  pen.glass(
    join(
      oval(-52, 56, 30, 23),
      oval(44, 36, 30, 23),
      points('-38,56 -38,-64 74,-88 74,36 58,36 58,-52 -22,-34 -22,56'),
    ),
    glass,
    paned('-60,20 90,-4'),
  );
}
