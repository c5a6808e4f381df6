// What is used for study, art and science.
import {grow, join, minus, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {levels, spaced, uprights} from '../../shared/scenery.js';

export function laptop(pen) {
  pen.glass(grow(box(-78, -52, 156, 100), 8), 'steel', {lead: 6});
  pen.glass(box(-72, -46, 144, 88), 'sky', {lead: 4, tone: 0.6});
  pen.glass(symmetric('0,-14 16,-28 32,-12 22,12 0,30'), 'ruby', {lead: 4, tone: 0.5});
  pen
    .glass('-86,56! 86,56! 104,86! -104,86!', 'steel', {lead: 6, tone: 0.6})
    .dots([...along('-78,66 78,66', 13), ...along('-84,76 84,76', 13)], 3, shade('black'));
}

export function globe(pen) {
  pen.glass(oval(0, 0, 92), 'sky', paned('-100,0 0,12 100,0', '0,-100 -14,0 0,100'));
  [
    '-90,-60 -40,-72 -30,-46 -56,-18 -26,8 -32,42 -52,74! -62,20 -84,-14',
    '10,-66 60,-84 96,-30 66,-22 58,20 36,64! 24,16 -2,0 8,-28 30,-36',
  ].forEach(land => pen.glass(within(land, oval(0, 0, 92)), 'lime', FINE));
}

export function slate(pen) {
  pen.glass(slab(-108, -78, 216, 156), 'tan', BRIGHT);
  pen
    .glass(box(-90, -60, 180, 120), 'forest', FINE)
    .feature(
      rods(
        [
          '-74,26 -54,-28! -34,26',
          '-66,8 -42,8',
          '-16,-2 -16,-28! 12,-18 -12,-2! 16,14 -16,26! -16,-2',
          '72,-20 52,-26 36,0 52,25 72,18',
        ],
        7,
      ),
      shade('white'),
    );
}

export function paintbrush(pen, {glass = 'blue'}) {
  pen.glass(taper('0,-100 0,90', 22, 11), 'ruby', FINE);
  pen.glass('-11,-116! -20,-148 6,-198! 20,-148 11,-116!', 'tan', FINE).wash(oval(0, -184, 36), shade(glass));
  pen.glass(box(-12, -118, 24, 28), 'steel', FINE);
}

export function paintPalette(pen) {
  pen.glass(minus('-108,0 -56,-72 50,-72 106,-16 84,16 48,22 46,58 -30,72', oval(8, 30, 14)), 'tan', BRIGHT);
  beads(pen, points('-48,36 -72,-6 -38,-42 12,-46 60,-28'), 18, 'ruby', 'gold', 'green', 'blue', 'white');
}

export function pocketWatch(pen) {
  pen.glass(hoop(0, -88, 22, 10), 'gold', FINE);
  pen.glass(oval(0, 0, 74), 'gold', BRIGHT);
  pen
    .glass(oval(0, 0, 58), 'white', FINE)
    .lines(spokes(0, 0, 43, 55, 12), 5)
    .feature(rod('0,-38 0,0! 24,14', 6));
}

export function microphone(pen) {
  pen.glass(
    join(rod('0,-100 0,-10', 16), slab(-52, -20, 104, 20), rod('-54,-160 -42,-108 0,-88 42,-108 54,-160', 12)),
    'gold',
    FINE,
  );
  pen.glass(rod('0,-200 0,-146', 76), 'steel', BRIGHT).lines(
    range(6).map(i => `-30,${i * 15 - 212} 30,${i * 15 - 212}`),
    6,
  );
}

export function brassMicroscope(pen, {glass = 'gold', stand = 'steel'}) {
  pen.glass(rod('14,-26 62,-66 68,-132 16,-180', 28), stand, paned('40,-100 100,-100'));
  pen.glass(symmetric('0,-34 56,-28 82,0! 0,0'), stand, BRIGHT);
  pen.glass(slab(-76, -80, 132, 16, 5), stand, FINE);
  pen.glass(box(-62, -89, 56, 9), 'white', {lead: 3});
  const tube = pen.at(-28, -100, {turn: 18});
  tube.glass(taper('0,0 0,-32', 18, 30), stand, FINE);
  tube.glass(box(-14, -164, 28, 44), glass, FINE);
  tube
    .glass(slab(-24, -130, 48, 102, 5), glass, paned('-30,-112 30,-112', '-30,-46 30,-46'))
    .lines(['-10,-106 -10,-52'], 7, shade('white', 1));
  tube.glass(slab(-22, -178, 44, 18, 5), stand, FINE);
  beads(pen, points('36,-166 58,-72'), 17, glass);
}

/** Saint Willibrord's page of days, headed with the year he crossed the sea. */
export function crossingCalendar(pen, {glass = 'brown'}) {
  pen.glass(slab(-112, -134, 224, 268), glass, BRIGHT);
  const page = pen.glass(box(-96, -118, 192, 236), 'cream', FINE);
  const figures = [
    hoop(-54, -54, 22, 10),
    hoop(0, -76, 22, 10),
    rods(['-44,-94 -64,-80 -71,-54', '17,-76 10,-50 -10,-36', '54,-94 70,-80 70,-50 54,-36 38,-50 38,-80 54,-94'], 10),
  ];
  figures.forEach(stroke => page.feature(stroke, shade('ruby', -0.3)));
  range(12).forEach(day => {
    const square = box((day % 4) * 42 - 79, Math.floor(day / 4) * 40 - 12, 32, 30);
    page.wash(square, shade(day === 6 ? 'ruby' : 'blue', 0.5));
  });
}

/** The round world, with people standing hand in hand on it. */
export function peopledGlobe(pen, {glass = ['ruby', 'gold', 'rose', 'orange']}) {
  const skins = ['skinFair', 'skinBrown', 'skinHoney', 'skinCopper'];
  glass.forEach((tunic, i) => {
    const person = pen.at(0, 0, {turn: (i - (glass.length - 1) / 2) * 27}).at(0, -90);
    const skin = skins[i % skins.length];
    person.glass(rods(['-9,-24 -10,0', '9,-24 10,0', '-8,-44 -30,-58', '8,-44 30,-58'], 12), skin, {lead: 3});
    person.glass(points('-12,-54 12,-54 21,-16 -21,-16'), tunic, {lead: 3.5, tone: 0.4});
    person
      .glass(oval(0, -68, 17), skin, {lead: 3.5})
      .wash(oval(0, -86, 20, 10), shade('chestnut'))
      .dots(points('-6,-69 6,-69'), 2.2)
      .lines(['-6,-61 0,-58 6,-61'], 2.2);
  });
  globe(pen, {});
}

const AFRICA =
  '-78,-116! -50,-121 -22,-126! -20,-108! 8,-96! 18,-107! 56,-98! 72,-58 94,-28! 122,-33! 106,0 80,32! 84,64! 64,84! 64,100 40,134! 8,142! -4,106 -14,74! -10,46 -26,18! -24,-2! -42,-10! -86,-4! -112,-26 -120,-46! -114,-74 -92,-96';

export function africaMap(pen, {glass: [desert, forest, plain] = ['gold', 'green', 'lime']}) {
  const land = (x, y) => {
    if (y < -40) return desert;
    return y < 50 ? forest : plain;
  };
  pen
    .glass(AFRICA, land, paned('-130,-44 -20,-38 100,-46', '-30,56 30,48 100,58'))
    .lines(['46,-100 52,-78 42,-62 52,-44 46,10'], 6, shade('blue'), 1);
  pen.glass(petal('116,60 108,86 96,110', 22), plain, FINE);
  crosslet(pen, 18, -2, 0.62, 'white');
}

export function tableRadio(pen, {glass = 'ruby'}) {
  pen.glass(rod('-70,-130 -20,-220', 8), 'steel', FINE);
  beads(pen, [[-20, -220]], 9, 'steel');
  pen.glass(slab(-110, -136, 220, 136, 22), glass, {tone: 0.3});
  pen.glass(oval(-48, -68, 47), 'cream', FINE).lines(levels(spaced(6, 14, -68)), 5);
  pen
    .glass(slab(14, -114, 80, 42), 'light', FINE)
    .lines(uprights(spaced(6, 12, 54)), 2)
    .lines(uprights([66]), 6, shade('ruby'), 1);
  beads(pen, points('32,-38 76,-38'), 16, 'gold');
}
