// Books, pages and scrolls. Do not flip one whose letters can be read.
import {join, rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {box, curve, oval, range, spokes, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, FLARED_CROSS, beads, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced, uprights} from '../../shared/scenery.js';

export function barkBook(pen) {
  const scribble = y =>
    range(7)
      .map(i => `${26 + i * 12},${y + (i % 2 ? -6 : 5)}`)
      .join(' ');
  eachSide(pen, side => {
    side
      .glass(
        points('0,-74 60,-96 96,-88 136,-98 128,-52 142,-20 130,20 142,54 132,92 84,84 52,96 0,88'),
        'brown',
        BRIGHT,
      )
      .lines(['122,-84 126,-20 120,30 126,80'], 4);
    side
      .glass(points('0,-62 54,-78 112,-74 108,-30 116,10 110,68 56,74 0,72'), 'cream', {lead: 4.5, tone: -0.2})
      .wash(rods([-42, -10, 22].map(scribble), 4.5), shade('chestnut'))
      .lines(['70,-66 108,-64', '20,52 56,54', '76,46 112,44'], 6, shade('tan', -0.6));
  });
  [-40, 4, 48].forEach(y => pen.glass(rod(`-13,${y} 13,${y - 6}`, 10), 'green', FINE));
}

export function paintedBible(pen, {glass = 'ruby'}) {
  pen.glass(slab(-150, -84, 300, 186), glass, BRIGHT);
  eachSide(pen, (side, left) =>
    side.glass('0,-84! 60,-104 138,-96! 138,86! 60,78 0,92!', 'cream', BRIGHT).lines(
      (left ? [34, 52] : [10, 28, 46]).map(y => `18,${y + 4} 66,${y} 122,${y + 3}`),
      5,
    ),
  );
  pen.glass(box(-120, -80, 100, 98), 'blue', FINE).dots(points('-108,-68 -32,-68 -110,-40 -30,-40'), 5, shade('white'));
  pen.glass(rods(['-98,4 -70,-64! -42,4', '-86,-18 -54,-18'], 15), 'gold', FINE);
  pen.glass(box(20, -80, 100, 74), 'gold', FINE);
  pen.glass(taper('70,-8 70,-44', 15, 10), 'brown', FINE);
  pen.glass(oval(70, -52, 37, 22), 'green', FINE).dots(points('50,-50 68,-61 74,-43 91,-53'), 6, shade('ruby', 0.5));
}

/** Three rays flow out from God at the centre, and three return. */
export function meditationWheel(pen, {glass = 'ruby'}) {
  pen.glass(oval(0, 0, 112), glass, {tone: 0.2});
  spokes(0, 0, 34, 102, 6).forEach((ray, i) => pen.glass(i % 2 ? taper(ray, 30, 5) : taper(ray, 5, 30), 'light', FINE));
  pen.glass(hoop(0, 0, 120, 22), 'gold', paned(...spokes(0, 0, 90, 130, 6, 0.5)));
  pen.glass(oval(0, 0, 42), 'gold', BRIGHT);
  pen.glass(oval(0, 0, 31), 'blue', FINE);
  crosslet(pen, 0, 0, 0.52, 'white');
}

const PHRASES = [
  [3, 2, 1, 2],
  [1, 0, 2, 3],
  [0, 1, 1, 3],
  [2, 3, 1, 2],
];

export function chantBook(pen, {glass = 'green'}) {
  pen.glass(slab(-146, -86, 292, 190), glass, DEEP);
  pen.glass(points('-10,80 10,80 10,128 0,118 -10,128'), 'gold', FINE);
  eachSide(pen, (side, flip) => {
    const page = side.glass('0,-82! 56,-102 132,-94! 132,86! 60,78 0,92!', 'cream', {lead: 5, tone: 0.7});
    [-70, 4].forEach((top, row) => {
      range(4).forEach(line => page.wash(box(12, top + line * 16, 110, 3), shade('ruby')));
      PHRASES[row + (flip ? 2 : 0)].forEach((line, i) => {
        const [x, y] = [20 + i * 26, top + line * 16 - 7];
        page.wash(box(x, y, 17, 17), LEAD);
        if (line < 2) page.wash(box(x + 13, y, 4, 34), LEAD);
      });
    });
  });
}

export function abcPrimer(pen, {glass = 'ruby'}) {
  pen.glass(slab(-88, -108, 196, 236, 4), 'cream', DEEP);
  pen.glass(slab(-104, -120, 200, 236), glass, BRIGHT).lines(['-50,40 66,40', '-30,62 46,62'], 8, shade('gold'), 1);
  pen.glass(slab(-104, -120, 24, 236), 'gold', FINE).lines(['-104,-80 -80,-80', '-104,0 -80,0', '-104,76 -80,76'], 5);
  pen
    .glass(slab(-70, -90, 156, 104, 12), 'cream', {lead: 4, tone: 1})
    .feature(rods(['-58,-12 -40,-64! -22,-12', '-51,-28 -29,-28'], 9), shade('ruby'))
    .feature(rods(['-6,-12 -6,-64! 18,-54 -2,-40! 22,-24 -6,-12'], 9), shade('blue'))
    .feature(rod('72,-56 54,-63 38,-38 54,-13 72,-20', 9), shade('green'));
}

/** A catechism, with a question mark on its cover; the origin is the middle of its foot. */
export function questionBook(pen, {glass = 'ruby'}) {
  pen.glass(slab(-62, -184, 140, 176), 'cream', FINE);
  pen
    .glass(slab(-74, -176, 142, 176), glass, {cuts: ['-50,-190 -50,10'], tone: x => (x < -50 ? -0.6 : 0.2), vary: 0})
    .lines(['-74,-146 -50,-146', '-74,-88 -50,-88', '-74,-30 -50,-30'], 8, shade('gold'), 1);
  pen.glass(rod('-17,-122 -6,-145 22,-146 35,-122 14,-96 9,-74', 19), 'light', FINE);
  pen.glass(oval(9, -38, 13), 'light', FINE);
}

export function book(pen, {glass = 'green'}) {
  pen.glass(box(-56, -72, 124, 152), 'cream', {lead: 5});
  pen.glass(box(-66, -80, 124, 152), glass, {lead: 6}).dots(
    [
      [-50, -64],
      [42, -64],
      [-50, 56],
      [42, 56],
    ],
    7,
    shade('gold'),
  );
  pen.at(-4, -6).glass(FLARED_CROSS, 'gold', {lead: 3.5});
}

const script = (x, y, width, rows, gap = 20) =>
  range(rows).map(i => `${x},${y + i * gap} ${x + width / 2},${y + i * gap - 3} ${x + width},${y + i * gap}`);

export function openBook(pen, {glass = 'ruby'}) {
  pen.glass(slab(-132, -68, 264, 156), glass, BRIGHT);
  pen.glass(points('-2,60 18,60 20,118 9,108 -2,118'), 'gold', FINE);
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass('0,-64! 54,-84 118,-76! 118,70! 54,62 0,78!', 'cream', FINE)
      .lines(script(20, -44, 80, 5), 4.5);
  pen.glass(box(-104, -58, 32, 40), glass, FINE).wash(star(-88, -38, 13, 5, 4), shade('light'));
}

export function bookStack(pen, {glass = ['blue', 'ruby', 'green']}) {
  glass.forEach((cover, i) => {
    const volume = pen.at(i % 2 ? 10 : -4, -i * 46, {flip: i % 2 === 1, scale: 1 - i * 0.05});
    volume
      .glass(slab(-104, -48, 208, 48, 12), cover, BRIGHT)
      .lines(['-84,-44 -84,-4', '-68,-44 -68,-4'], 7, shade('gold'));
    volume.glass(box(-48, -37, 148, 26), 'cream', FINE).lines(script(-40, -27, 132, 2, 9), 2);
  });
}

export function carolSheet(pen, {glass = 'ruby'}) {
  const page = pen.glass('-92,-112! 92,-112! 86,0 94,112! -90,112! -96,0', 'cream', BRIGHT);
  for (const top of [-44, 34])
    page.lines(
      range(4).map(i => `-78,${top + i * 13} 76,${top + i * 13}`),
      3,
      shade(glass),
    );
  for (const [x, y] of points('-58,-8 -22,-16 14,-8 50,-22 -58,56 -22,70 14,62 50,72'))
    page
      .feature(oval(x, y, 12, 9), LEAD)
      .feature(rod(`${x + 10},${y} ${x + 10},${y - 34}! ${x + 21},${y - 22}`, 4.5), LEAD);
  [-46, 46].forEach(x => page.wash(star(x, -78, 14, 6, 5), shade('blue')));
  [-116, 114].forEach(y => pen.glass(rod(`-94,${y} 96,${y}`, 18), glass, FINE));
  pen.glass(star(0, -76, 27, 12, 5), 'gold', {lead: 3, tone: 0.3});
}

export function scroll(pen, {glass = 'brown'}) {
  pen.glass('-100,-66! 0,-60 100,-66! 100,66! 0,72 -100,66!', 'cream', BRIGHT).lines(
    [-72, 8].flatMap(x => script(x, -34, 64, 5, 19)),
    4.5,
  );
  for (const x of [-104, 104]) {
    pen.glass(join(rod(`${x},-98 ${x},98`, 13), oval(x, -102, 12), oval(x, 102, 12)), glass, FINE);
    pen.glass(slab(x - 20, -78, 40, 156), 'cream', DEEP);
  }
}

export function rolledScroll(pen, {glass = 'ruby'}) {
  pen.glass(slab(-28, -110, 56, 220, 14), 'cream', paned('12,-120 12,120'));
  pen.glass(oval(0, -104, 28, 14), 'tan', FINE).lines(['-16,-104 0,-110 14,-104 -2,-100']);
  pen.glass(join(box(-30, -50, 60, 18), rods(['0,-40 -16,6', '0,-40 18,2'], 11)), glass, FINE);
  beads(pen, [[0, -40]], 15, glass);
}

/** Four of Saint Cyril's letters: az, buky, yest and sha. */
export function glagoliticScroll(pen, {glass = 'brown'}) {
  pen
    .glass(slab(-104, -118, 208, 236, 4), 'cream', BRIGHT)
    .feature(rods(['-48,-84 -48,-16', '-76,-40 -76,-58! -20,-58! -20,-40'], 10), shade('ruby'))
    .feature(rods(['22,-82 22,-18! 74,-18! 74,-32', '22,-54 74,-54! 74,-82', '48,-54 48,-82'], 10), shade('night'))
    .feature(rods(['-72,22 -44,16 -22,46 -44,76 -72,70', '-68,46 -22,46', '-52,35 -52,57'], 10), shade('night'))
    .feature(rods(['20,18 20,76! 76,76! 76,18', '48,18 48,76'], 10), shade('ruby'));
  for (const y of [-120, 120]) {
    eachSide(pen, side => beads(side, [[122, y]], 14, glass));
    pen.glass(slab(-114, y - 17, 228, 34, 12), 'cream', DEEP);
  }
}

const LETTERS = {
  bet: ['-7,-8 5,-8! 5,8', '-8,8 8,8'],
  he: ['-7,-8 7,-8! 7,8', '-6,0 -6,8'],
  vav: ['-3,-8 2,-8! 2,8'],
  yod: ['-3,-8 2,-8! 2,-1'],
  lamed: ['-6,-14 -6,-7! 6,-7! 0,8'],
  mem: ['-8,-8 -4,-3', '-7,8 -3,-6 3,-8 7,-3 7,8! 0,8'],
  nun: ['-2,-8 4,-8! 4,8! -4,8'],
  ayin: ['7,-8 4,4 -8,9', '-5,-8 -1,6'],
  tsadi: ['-6,-8 6,8! -7,8', '7,-8 1,0'],
  qof: ['-7,-8 7,-8! 6,1 1,7', '-6,-1 -6,14'],
  resh: ['-7,-8 2,-8 6,-3 6,8'],
  shin: ['-8,-8 -5,8! 4,8! 8,-8', '0,-8 -1,0 -5,3'],
  tav: ['-7,-8 7,-8! 7,8', '-4,-8 -4,8! -8,8'],
};

/** Deuteronomy 33:4, "Moses gave us the Law", in two columns read from the right. */
const VERSE = [
  ['tav vav resh he', 'tsadi vav he - lamed nun vav', 'mem shin he'],
  ['mem vav resh shin he', 'qof he lamed tav', 'yod ayin qof bet'],
];

function lineOfHebrew(line, middle, y) {
  const names = line.split(' ');
  return spaced(names.length, -27, middle).flatMap((x, i) =>
    (LETTERS[names[i]] ?? []).map(stroke => curve(stroke).map(([u, v]) => [x + u * 1.2, y + v * 1.7])),
  );
}

/** Open wide, with its lower handles 250 to either side of the origin. */
export function greatLawScroll(pen) {
  const sheet = pen.glass('-240,-290! 0,-278 240,-290! 240,-66! 0,-54 -240,-66!', 'cream', {
    ...paned(...uprights([0])),
    tone: 0.7,
    vary: 0.2,
  });
  const writing = VERSE.flatMap((lines, column) =>
    lines.flatMap((line, row) => lineOfHebrew(line, 108 - column * 216, row * 60 - 228)),
  );
  sheet.wash(rods(writing, 5.5));
  eachSide(pen, side => {
    side.glass(rod('250,-346 250,50', 22), 'brown', BRIGHT);
    side.glass(slab(216, -298, 68, 240), 'cream', {...paned('262,-310 262,-50'), tone: -0.4});
    [-304, -54].forEach(y => side.glass(slab(204, y - 10, 92, 20), 'gold', FINE));
    side.glass(oval(250, -354, 19), 'gold', FINE);
  });
}
