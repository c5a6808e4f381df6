// The fire that the prophets saw.
import {grow, join, rod, rods, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, polar, range, ribbon, spokes, taper} from '../../../engine/shapes.js';
import {ears, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, hoop, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

const TONGUE = '0,12 -30,-18 -24,-64 -2,-100 0,-150! 28,-104 26,-62 30,-18';

function lick(pen, [x, y], turn, scale, [outer, inner] = ['ruby', 'gold']) {
  const root = pen.at(x, y, {turn, scale});
  root.glass(TONGUE, outer, {lead: 5 / scale ** 0.6, tone: 0.4});
  root.at(0, 0, {scale: 0.58}).glass(TONGUE, inner, {lead: 3.5 / scale ** 0.6, tone: 0.4});
}

/** Pours 700 down on to the origin, where it bursts into flames. */
export function fallingFire(pen) {
  const streams = [
    [1, 'ruby'],
    [0.7, 'orange'],
    [0.4, 'gold'],
    [0.13, 'light'],
  ];
  for (const [out, glass] of streams) {
    for (const side of [-out, out]) {
      const course = range(6).map(i => `${side * (40 + i * 26) + (i % 2 ? 20 : -14)},${-i * 140}`);
      pen.glass(taper(course.join(' '), 30, 76), glass, BRIGHT);
    }
  }
  [-3, 3, -2, 2, -1, 1].forEach(i => lick(pen, [i * 36, -6], i * 8, 1.85 - Math.abs(i) * 0.16, ['ruby', 'orange']));
  [-2, 2, -1, 1, 0].forEach(i => lick(pen, [i * 42, 0], i * 9, 1.3 - Math.abs(i) * 0.2, ['gold', 'cream']));
}

const HORSE_TRUNK =
  '-132,0 -94,-54 -10,-46 50,-62 90,-134 140,-176 182,-160 218,-116 244,-82 228,-56 196,-62 154,-88! 136,-30 116,34 66,64 -20,60 -96,54';

function gallopingLeg(pen, line, width) {
  pen.glass(oval(...points(line).at(-1), 18), 'ruby', FINE);
  return ribbon(line, t => 23 + (width - 23) * (1 - t) ** 2);
}

/** Gallops to the right, its body about the origin. */
export function fieryHorse(pen, {glass = 'gold'}) {
  [-130, -70, -100].forEach(turn => lick(pen, [-124, -26], turn, 0.85));
  points('34,-62 54,-92 74,-124 100,-152 128,-168').forEach((root, i) => lick(pen, root, i * 6 - 76, 0.72));
  pen.glass(gallopingLeg(pen, '-56,20 -56,92 -104,128 -122,184', 70), glass, DEEP);
  pen.glass(gallopingLeg(pen, '90,0 184,-8 222,14 250,44', 52), glass, DEEP);
  ears(pen, ['142,-160 130,-190 128,-220', '158,-160 160,-190 168,-216'], 24, glass);
  const legs = [
    gallopingLeg(pen, '-84,0 -108,78 -166,98 -204,146', 88),
    gallopingLeg(pen, '70,26 160,52 172,86 150,128', 60),
  ];
  const coat = pen.glass(
    soften(join(HORSE_TRUNK, ...legs), 8),
    glass,
    paned('-70,-70 -40,0 -70,80', '36,-80 44,10 84,80'),
  );
  ringedEyes(coat, [[172, -128]], 8)
    .dots([[228, -90]], 4.5)
    .features(['198,-80 212,-70 232,-70']);
}

/** Drives to the right. The origin is the axle, and the rail is at y -170. */
export function fieryChariot(pen) {
  points('-110,-110 -120,-60 -110,-10').forEach(root => lick(pen, root, -96, 0.95));
  pen.glass(rod('90,-20 190,-40 290,-90', 18), 'orange', BRIGHT);
  const rail = '-130,-130 -40,-140 40,-172 120,-180';
  pen.glass('-130,0! -130,-130! -40,-140 40,-172 120,-180! 146,-90 110,0!', 'ruby', {
    cuts: spokes(0, 0, 0, 260, 14),
    tone: 0.2,
  });
  pen.glass(rod(rail, 24), 'gold', BRIGHT).dots(along(rail, 26), 5, shade('ruby'));
  range(12).forEach(i => lick(pen, polar(0, 0, 78, i * 30), i * 30 - 38, 0.5, ['orange', 'light']));
  pen.glass(oval(0, 0, 80), 'wine');
  pen.glass(rods(spokes(0, 0, 0, 74, 8), 13), 'light', FINE);
  pen.glass(hoop(0, 0, 88, 22), 'gold', paned(...spokes(0, 0, 0, 100, 4, 0.25)));
  pen.glass(oval(0, 0, 20), 'orange', BRIGHT);
}

/** Held at the origin, with the coal at 0,-220. */
export function coalInTongs(pen) {
  const coal = '-34,-232! -14,-256! 20,-254! 36,-226! 26,-192! -6,-184! -32,-200!';
  range(9).forEach(i => lick(pen, polar(0, -220, 30, i * 34 - 136), i * 34 - 136, 0.36, ['gold', 'cream']));
  pen.glass(grow(coal, 3), 'ruby', BRIGHT).blush(oval(0, -220, 24), shade('gold'));
  pen.glass(hoop(0, 56, 24, 13), 'steel', FINE);
  for (const flip of [false, true]) {
    pen.at(0, 0, {flip}).glass(rod('-10,36 -20,-50 0,-124 40,-174 38,-214', 15), 'steel', BRIGHT);
  }
  pen.glass(oval(0, -124, 11), 'gold', FINE);
}
