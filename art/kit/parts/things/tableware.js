// Dishes, cups and jars for the table.
import {rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, polar, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced, twinCorners} from '../../shared/scenery.js';
import {jug} from './household.js';

/** A tray of stacked bowls with a jug on top. The origin is under the tray. */
export function teeteringDishes(pen, {glass = ['orange', 'cream', 'ruby', 'lime', 'rose']}) {
  jug(pen.at(14, -glass.length * 46 - 70, {scale: 0.7, turn: 12}), {glass: 'orange'});
  [...glass.entries()].reverse().forEach(([i, glaze]) =>
    pen
      .at(i % 2 ? 9 : -5, -18 - i * 46, {turn: i % 2 ? 6 : -4, scale: 1 - i * 0.05})
      .glass(symmetric('0,-52 104,-52! 82,-16 44,2! 0,2'), glaze, BRIGHT)
      .dots(along('-80,-34 0,-30 80,-34', 23), 5, shade(glaze === 'cream' ? 'blue' : 'cream')),
  );
  pen.glass(slab(-124, -20, 248, 22), 'brown', BRIGHT);
}

/** A coffee pot on a salver. */
export function silverCoffeeService(pen, {glass = 'steel'}) {
  pen.glass(rod('-38,-176 -86,-178 -92,-126 -54,-80', 15), glass, FINE);
  pen.glass(taper('46,-76 78,-106 82,-158 106,-186', 34, 14), glass, BRIGHT);
  pen.glass(symmetric('0,-50 24,-50! 26,-34 46,-18! 0,-18'), glass, BRIGHT);
  pen
    .glass(
      symmetric('0,-196 38,-196! 42,-146 64,-90 46,-52 0,-42'),
      glass,
      paned(...bothSides(['12,-204 16,-146 26,-90 12,-36'])),
    )
    .lines(['-28,-170 -34,-128 -46,-88'], 10, shade('white', 1), 1);
  beads(pen, [[0, -244]], 12, glass);
  pen
    .glass(symmetric('0,-236 30,-224 44,-194! 0,-194'), glass, BRIGHT)
    .lines(['-8,-226 -22,-218 -28,-204'], 7, shade('white', 1));
  pen
    .glass(symmetric('0,-22 104,-26! 84,0! 0,2'), glass, BRIGHT)
    .dots(along('-80,-12 80,-12', 16), 3.5, shade('white', 1));
}

export function paintedPlate(pen, {glass = 'blue'}) {
  pen.glass(oval(0, 0, 90), glass, BRIGHT).dots(
    range(14).map(i => polar(0, 0, 77, (i * 360) / 14)),
    5,
    shade('white', 1),
  );
  const well = pen.glass(oval(0, 0, 63), 'white', FINE);
  spokes(0, 0, 8, 38, 6).forEach(([from, to]) => well.wash(petal(`${from} ${to}`, 16), shade(glass, 0.6)));
}

export function dishTub(pen, {glass = 'tan'}) {
  paintedPlate(pen.at(-48, -152, {scale: 0.7}), {glass: 'teal'});
  paintedPlate(pen.at(50, -144, {scale: 0.64}), {glass: 'orange'});
  pen.glass(scallop(oval(0, -108, 116, 20), 17), 'white', FINE).dots(
    spaced(6, 38).map((x, i) => [x, -116 - (i % 2) * 10]),
    7,
    shade('sky', 0.5),
  );
  pen.glass(twinCorners('132,-100 112,0'), glass, paned(...spaced(5, 44).map(x => `${x},-104 ${x * 0.85},4`)));
  pen.glass(slab(-134, -88, 268, 17), 'steel', FINE);
  pen.glass(slab(-122, -32, 244, 17), 'steel', FINE);
}

export function stoneWineJar(pen, {glass = 'silver', filled = 'ruby'}) {
  pen
    .glass(
      symmetric('0,-190 56,-190! 52,-160! 74,-122 62,-56 34,-20! 48,0! 0,2'),
      glass,
      paned('-80,-130 0,-116 80,-130', '-80,-104 0,-88 80,-104', '-50,-22 0,-16 50,-22'),
    )
    .dots(along('-70,-114 0,-102 70,-114', 20), 5, shade('wine'))
    .lines(bothSides(['14,-80 12,-54 8,-28', '42,-84 36,-56 24,-30']), 4, shade(glass, -1));
  pen.glass(oval(0, -190, 70, 30), glass, BRIGHT);
  pen
    .glass(oval(0, -190, 56, 20), filled, {lead: 4, tone: -0.3})
    .lines(['-36,-192 -16,-199 8,-199'], 5, shade('rose', 1));
}

/** Leaves the origin as water and lands at `to` as wine. */
export function waterIntoWine(pen, {to: [x, y] = [50, 220]}) {
  const fall = `0,0 ${x * 0.65},${y * 0.35} ${x},${y}`;
  const change = y * 0.45;
  pen
    .glass(taper(fall, 28, 54), (u, v) => (v < change ? 'sky' : 'ruby'), {
      cuts: [`${x * 0.75 - 60},${change - 26} ${x * 0.75},${change} ${x * 0.75 + 60},${change - 26}`],
      lead: 4.5,
      tone: (u, v) => (v < change ? 0.6 : -0.1),
      vary: 0,
    })
    .lines([fall], 8, shade('white', 1), 0.6);
  [-60, 60].forEach(turn => pen.at(x, y, {turn}).glass(petal('0,-26 0,-50 0,-74', 20), 'ruby', FINE));
}

const TUMBLER = symmetric('0,-200 72,-200! 56,-8! 0,0');
const DROP = symmetric('0,-40! 14,-14 25,12 0,36');

function pourTumbler(pen, drink) {
  pen.glass(TUMBLER, 'white', {lead: 6, tone: -0.3});
  pen
    .glass(within(TUMBLER, '-90,-156! 90,-156! 90,-30! 0,-18 -90,-30!'), drink, {lead: 5, tone: 0.1})
    .lines(['-50,-134 -46,-90 -41,-40'], 10, shade('white', 1));
  pen.glass(oval(0, -156, 68, 12), drink, {lead: 4, tone: 0.9});
  pen.glass(oval(0, -200, 72, 13), 'white', {lead: 5, tone: 0.8});
}

export function waterTumbler(pen) {
  pourTumbler(pen, 'sky');
  pen.at(4, -82).glass(DROP, 'blue', FINE).lines(['-8,-4 -14,12 -6,26'], 6, shade('white', 1));
}

export function juiceTumbler(pen, {glass = 'orange'}) {
  pourTumbler(pen, glass);
  const straw = '-14,-158 -32,-252! -72,-268';
  pen.glass(rod(straw, 14), 'white', FINE).dots(along(straw, 26), 8, shade('ruby'));
  pen.glass(oval(66, -196, 46), glass, BRIGHT);
  pen
    .glass(oval(66, -196, 35), 'gold', {lead: 2.5, tone: -0.3})
    .wash(rods(spokes(66, -196, 0, 40, 8), 4), shade('cream', 1));
}

export function mateGourd(pen, {glass = 'orange'}) {
  pen
    .glass(symmetric('0,-108 40,-108! 42,-92 60,-52 40,-8 0,0'), glass, BRIGHT)
    .lines(['-54,-46 -36,-62! -18,-42! 0,-62! 18,-42! 36,-62! 54,-46'], 6);
  pen.glass(oval(0, -108, 46, 17), 'steel', FINE).wash(oval(0, -109, 35, 10), shade('green'));
  pen.glass(rod('6,-112 26,-176! 46,-192', 11), 'white', FINE);
}

export function saltTub(pen, {glass = 'brown'}) {
  pen
    .glass(symmetric('0,-232 36,-212 92,-146! 0,-140'), 'white', {lead: 5.5, tone: 0.8})
    .dots(points('-52,-166 -28,-188 -16,-162 0,-210 10,-182 30,-164 34,-194 58,-166'), 3.5, shade('steel', -0.4));
  pen.glass(
    symmetric('0,-142 98,-152! 76,-6! 0,2'),
    glass,
    paned(...[-58, -20, 20, 58].map(x => `${x},-160 ${x * 0.76},10`)),
  );
  ['-92,-118 0,-108 92,-118', '-80,-40 0,-30 80,-40'].forEach(band => pen.glass(rod(band, 16), 'tan', FINE));
}
