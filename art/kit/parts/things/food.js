// Fruit, vegetables and cooked dishes.
import {join, minus, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, flicker, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced} from '../../shared/scenery.js';

export function apple(pen, {glass = 'ruby'}) {
  pen.glass(rod('0,-30 -4,-58', 8), 'brown', FINE);
  pen.glass(petal('0,-44 20,-60 44,-60', 20), 'lime', FINE);
  pen
    .glass(symmetric('0,-30 26,-40 46,-8 24,40 0,38'), glass, BRIGHT)
    .lines(['-20,-26 -32,-10 -28,10'], 8, shade('white'));
}

export function pomegranate(pen) {
  pen.glass(join(oval(0, 0, 60, 56), points('-14,-48 -24,-80 -8,-68 0,-84 8,-68 24,-80 14,-48')), 'ruby', BRIGHT);
  pen
    .glass(petal('4,-42 12,0 4,46', 50), 'cream', FINE)
    .dots(points('7,-24 2,-10 19,-10 0,6 16,6 10,22'), 6.5, shade('ruby'));
}

export function carrot(pen) {
  [-28, 28, 0].forEach(x => pen.glass(petal(`0,-30 ${x / 2},-66 ${x},-100`, 22), 'green', FINE));
  pen
    .glass(symmetric('0,-44 24,-30 18,30 0,96'), 'orange', BRIGHT)
    .lines(['-22,-14 0,-12', '2,12 20,10', '-14,38 2,40']);
}

/** Two fish on a spit, over a ring of glowing coals. */
export function charcoalGrill(pen, {glass = 'steel', fins = 'teal'}, drawPart) {
  eachSide(pen, side => side.glass(rods(['176,-6 180,-176 200,-216', '180,-176 162,-216'], 15), 'brown', FINE));
  pen.glass(
    '-130,-30! -142,-90 -122,-160! -92,-116! -62,-190! -34,-130! 0,-206! 34,-130! 66,-190! 92,-116! 124,-160! 142,-90 130,-30!',
    'ruby',
    FINE,
  );
  spaced(4, 62).forEach(x => flicker(pen, x, -46, 1.3 - Math.abs(x) / 300));
  beads(pen, points('-104,-44 -62,-48 -20,-46 22,-48 64,-46 104,-44'), 21, 'black', 'wine');
  spaced(5, 62).forEach((x, i) => pen.glass(oval(x, -18, 35, 23), 'grey', {lead: 5, tone: (i % 2) * 0.7}));
  pen.glass(rod('-208,-192 208,-192', 12), 'chestnut', FINE);
  [-76, 88].forEach(x => drawPart(pen, {part: 'fish', at: [x, -192], scale: 0.72, glass, fins}));
}

const FIG = symmetric('0,-58 10,-52 22,-26 44,6 34,38 0,48');

export function ripeFig(pen, {glass = 'violet', halved = false}) {
  pen.glass(taper('0,-50 2,-64 10,-76', 14, 10), 'lime', FINE);
  const skin = pen.glass(FIG, glass, BRIGHT);
  if (halved) {
    pen.at(0, 3, {scale: 0.78}).glass(FIG, 'cream', {lead: 2});
    pen
      .at(0, 7, {scale: 0.56})
      .glass(FIG, 'ruby', {lead: 2, tone: 0.6})
      .dots(points('0,-24 -14,-4 14,-4 0,10 -24,16 24,16 -10,30 10,30'), 4.5, shade('light'));
  } else skin.lines(['0,-44 0,40', ...bothSides(['5,-42 24,4 18,36'])], 4, shade('rose', 0.8));
}

export function leafyTurnip(pen, {glass = 'violet'}) {
  [-32, 32, 0].forEach(turn =>
    pen
      .at(0, -44, {turn})
      .glass(scallop(petal('0,0 3,-56 0,-108', 34), 7), turn ? 'green' : 'lime', FINE)
      .lines(['0,0 3,-56 0,-100'], 5, shade('forest')),
  );
  pen
    .glass(symmetric('0,-54 46,-42 66,2 44,46 14,64 0,98'), (x, y) => (y < 0 ? glass : 'cream'), {
      cuts: ['-80,-10 -34,0 0,-4 34,2 80,-10'],
      lead: 5.5,
      tone: 0.7,
      vary: 0,
    })
    .lines(['-16,-42 -38,-32 -48,-16'], 8, shade('white'), 0.7)
    .lines(['-44,22 -26,28 -10,28', '12,38 26,36 38,30', '-14,52 6,54'], 3.5, shade('brown'));
}

/** The origin is the middle of the foot. */
export function steamingSoup(pen, {glass = 'blue', soup = 'orange'}) {
  pen
    .glass(symmetric('0,-100 108,-100! 90,-44 44,-14! 50,0! 0,0'), glass, paned(...bothSides(['44,-104 38,-50 16,6'])))
    .dots(along('-88,-64 0,-48 88,-64', 22), 5.5, shade('cream'));
  pen.glass(oval(0, -100, 110, 32), 'cream', BRIGHT);
  pen
    .glass(oval(0, -100, 94, 22), soup, FINE)
    .dots(points('-60,-100 -12,-92 26,-108'), 7, shade('green'))
    .dots(points('-34,-108 16,-90 66,-96'), 7, shade('ruby'));
  pen.glass(rod('52,-104 104,-168', 16), 'tan', FINE);
  for (const [x, y] of points('-52,-122 -8,-132 36,-126'))
    pen.at(x, y).glass(petal('0,0 -10,-30 10,-62 0,-96', 20), 'white', {lead: 3, tone: 0.6});
}

export function threeEggDish(pen, {glass = 'blue'}) {
  points('0,-104 -46,-76 46,-76').forEach(([x, y]) =>
    pen
      .at(x, y, {turn: x / 3})
      .glass('0,-50 28,-24 36,16 0,46 -36,16 -28,-24', x ? 'white' : 'cream', BRIGHT)
      .lines(['18,-26 28,4 20,30'], 8, shade('tan'), 0.45),
  );
  pen
    .glass(symmetric('0,-44 96,-54! 78,-18 44,0! 0,0'), glass, BRIGHT)
    .dots(along('-66,-30 0,-22 66,-30', 22), 5.5, shade('light'));
}

export function bittenBiscuit(pen) {
  const bite = points('50,-82 64,-54 92,-42').map(([x, y]) => oval(x, y, 25));
  const outline = minus(scallop(oval(0, 0, 90), 12), ...bite);
  pen.glass(outline, 'tan', {lead: 6, tone: -0.5}).wash(oval(0, 0, 80), shade('tan', 0.4));
  for (const [x, y] of points('-14,-58 -56,-22 6,-12 54,12 -30,22 16,52 -38,60'))
    pen.at(x, y, {turn: x * y}).glass('-12,-6 2,-12 13,-2 7,11 -9,9', 'chestnut', {lead: 2.5, tone: -0.2});
}
