// Instruments, horns and bells.
import {join, rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, ribbon, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {openBook} from './books-and-scrolls.js';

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

export function ngomaDrum(pen, {glass = 'brown', hide = 'cream'}) {
  const laces = range(9).map(i => `${(i - 4) * 21},-160 ${(i - 4) * 19},-100 ${(i - 4) * 10},-20`);
  pen
    .glass(symmetric('0,-190 84,-190! 90,-130 72,-60 46,0! 0,0'), glass, paned('0,-200 0,10'))
    .lines(laces, 7, shade(hide), 1);
  pen.glass(symmetric('0,-26 58,-32! 46,0! 0,4'), hide, BRIGHT);
  pen
    .glass(symmetric('0,-190 86,-190! 91,-150! 50,-136 0,-132'), hide, {lead: 5, tone: -0.8})
    .dots(along('-78,-156 0,-144 78,-156', 20), 4, shade('chestnut'));
  pen.glass(oval(0, -190, 86, 26), hide, BRIGHT).wash(oval(0, -190, 36, 10), shade('tan'));
}

export function shepherdsFlute(pen, {glass = 'tan'}) {
  pen
    .glass(symmetric('0,-170 10,-170! 17,-146! 16,36 25,64! 0,64'), glass, BRIGHT)
    .feature(box(-7, -144, 14, 11))
    .dots(along('0,-112 0,-12', 24), 6.5, shade('umber'));
  pen.glass(slab(-20, -126, 40, 12, 4), 'ruby', FINE);
}

/** Short lines across a horn, one every `gap` along its spine. */
function ridges(spine, gap) {
  const marks = along(spine, gap);
  return marks.slice(1, -1).map(([x, y], i) => {
    const [u, v] = [0, 1].map(axis => ((marks[i + 2][axis] - marks[i][axis]) * 25) / gap);
    return `${x - v},${y + u} ${x + v},${y - u}`;
  });
}

/** Its mouthpiece is at the origin, and it sounds up to the right. */
export function soundingShofar(pen, {glass = 'cream', blast = 'light'}) {
  const spine = '0,0 70,14 150,22 216,-16 244,-84 268,-140';
  pen
    .glass(
      ribbon(spine, t => 19 + 52 * t + 22 * t ** 4),
      glass,
      paned(...ridges(spine, 62)),
    )
    .lines(ridges(spine, 15.5), 3.5, shade('brown'), 0.55);
  const bell = pen.at(268, -140, {turn: 26});
  bell.glass(oval(0, 0, 48, 19), glass, BRIGHT).wash(oval(0, 0, 37, 11), shade('chestnut'));
  if (blast) [-30, 0, 30].forEach(turn => bell.at(0, 16, {turn}).glass(taper('0,-52 0,-112', 9, 22), blast, FINE));
}

/** Tipped to the right, so that its oil falls `fall` below the grip, at x 150. */
export function anointingHorn(pen, {glass = 'cream', oil = 'gold', fall = 260}) {
  const spine = '-130,-84 -84,-24 0,0 104,26';
  const stream = `108,40 142,90 150,${fall}`;
  pen.glass(taper(spine, 8, 88), glass, paned(...ridges(spine, 56))).lines(ridges(spine, 14), 3, shade('brown'), 0.4);
  const lip = pen.at(104, 26, {turn: 18});
  lip.glass(rod('-22,-38 -28,0 -22,38', 16), 'ruby', FINE);
  lip.glass(oval(0, 0, 19, 46), 'brown', DEEP);
  pen.glass(taper(stream, 38, 24), oil, {lead: 4.5, tone: 0.4}).lines([stream], 9, shade('light', 1));
  pen
    .at(150, fall, {scale: 0.75})
    .glass('-62,18 -34,-6 0,-12 34,-6 62,18 52,40 36,22 20,26 6,50 -10,26 -32,22 -50,42', oil, FINE);
  [
    [108, 0.62],
    [188, 0.5],
  ].forEach(([x, depth]) => pen.at(x, fall * depth).glass('0,-24! 12,4 0,16 -12,4', oil, FINE));
}

export function timbrel(pen, {glass = 'ruby'}) {
  pen.glass(oval(0, 0, 78), glass, BRIGHT);
  pen.glass(oval(0, 0, 56), 'cream', FINE).wash(star(0, 0, 34, 14, 8), shade(glass, 0.6));
  beads(pen, along(oval(0, 0, 76), 80), 15, 'gold');
}

/** Hangs from a bracket, which is fixed to the wall at the origin. */
export function bracketBell(pen, {glass = 'gold'}) {
  pen.glass(rods(['0,-24 0,50', '0,0 96,0', '0,42 24,14 52,2', '84,0 84,24'], 9), 'black', FINE);
  const bell = pen.at(84, 18, {turn: -14});
  beads(bell, [[6, 102]], 13, 'brown');
  bell
    .glass(symmetric('0,0 28,14 38,56 54,88! 0,88'), glass, paned('-60,64 0,68 60,64'))
    .lines(['-14,16 -22,32 -24,54'], 6, shade('white', 1));
  bell.glass(rod('-52,90 52,90', 13), glass, BRIGHT);
}
