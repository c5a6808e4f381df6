// The Passover table and its dishes.
import {join, minus, rod, scallop, soften, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced, twinCorners, uprights} from '../../shared/scenery.js';

const ROUND_OF_BREAD = '0,-92 62,-70 94,-6 68,62 4,92 -64,68 -94,4 -68,-64';
const TEAR = points('4,-110 -8,-62 10,-34 -10,-2 10,30 -8,60 4,110 -120,110 -120,-110');

function bake(pen, outline) {
  pen
    .glass(outline, 'tan', {lead: 7, tone: -0.5})
    .wash(oval(0, 0, 76), shade('tan', 0.7), 0.9)
    .dots(points('-44,-38 30,-56 56,16 -20,52 -58,18 18,14'), 11, shade('brown', 0.7), 0.7)
    .dots(
      ['-56,-24 60,-24', '-70,0 74,0', '-56,32 60,32'].flatMap(row => along(row, 19)),
      3.2,
      shade('brown'),
    );
}

function platter(pen, radius, glass) {
  pen.glass(oval(0, -26, radius, 36), glass, BRIGHT).dots(along(oval(0, -26, radius - 10, 28), 18), 3, shade('light'));
}

/** The origin is the middle of the far edge; `depth` is how much of the top is seen and `drop` how far the cloth hangs. */
export function clothedBoard(pen, {glass = 'white', trim = 'blue', width = 760, depth = 110, drop = 70}) {
  const half = width / 2;
  const hem = depth + drop;
  pen
    .glass(box(-half, depth, width, drop), glass, {
      cuts: uprights(spaced(6, width / 7)),
      tone: -0.4,
      vary: 0.4,
      lead: 6,
    })
    .wash(box(-half, hem - 30, width, 18), shade(trim))
    .dots(along(`${-half},${hem - 21} ${half},${hem - 21}`, 22), 4, shade('light'));
  pen.glass(twinCorners(`${half - 40},0 ${half},${depth}`), glass, {
    cuts: spaced(2, width / 2.33).map(x => `${x * 0.88},-2 ${x},${depth + 2}`),
    tone: 0.5,
    vary: 0.2,
  });
}

export function unleavenedRound(pen) {
  bake(pen, ROUND_OF_BREAD);
}

export function unleavenedHalves(pen) {
  bake(pen.at(-22, 0, {turn: -13}), within(ROUND_OF_BREAD, TEAR));
  bake(pen.at(22, 0, {turn: 13}), minus(ROUND_OF_BREAD, TEAR));
}

export function unleavenedStack(pen, {dish = 'violet'}) {
  platter(pen, 112, dish);
  for (const [x, y] of points('-3,-46 5,-62 -2,-80'))
    bake(
      pen.at(x, y).bent(([u, v]) => [u, v * 0.48]),
      ROUND_OF_BREAD,
    );
}

export function legOfLamb(pen, {dish = 'teal'}) {
  platter(pen, 132, dish);
  pen.glass(soften(join(rod('40,-74 102,-112', 22), oval(100, -126, 16), oval(116, -106, 16)), 4), 'cream', BRIGHT);
  pen
    .glass('-106,-52 -84,-108 -24,-122 26,-106 62,-106! 78,-76! 44,-48 -4,-20 -70,-18', 'brown', {
      ...paned('-112,-62 -40,-44 30,-62 76,-94'),
      tone: (x, y) => (y < -70 ? 0.6 : -0.2),
      vary: 0,
    })
    .lines(
      ['-70,-102 -56,-84 -54,-60', '-36,-112 -22,-90 -20,-62', '0,-104 12,-88 14,-70'],
      8,
      shade('chestnut', -0.6),
    );
  for (const [x, turn] of points('-86,-64 -66,-100 34,96 52,60'))
    pen.at(x, -20, {turn}).glass(petal('0,0 0,-48', 20), 'green', {lead: 3.5, tone: 0.6});
}

export function bitterHerbBowl(pen, {glass = 'orange'}) {
  [-44, 44, -22, 22, 0].forEach((turn, i) =>
    pen
      .at(turn * 0.5, -36, {turn})
      .glass(scallop(petal('0,-10 0,-122', 40), 8), i === 2 || i === 3 ? 'green' : 'lime', {lead: 4.5, tone: 0.2})
      .lines(['0,-10 0,-116', '-16,-82 0,-62! 16,-82', '-12,-104 0,-88! 12,-104'], 4, shade('forest')),
  );
  pen
    .glass(symmetric('0,-54 84,-62! 66,-22 36,-8! 40,4! 0,6'), glass, BRIGHT)
    .dots(along('-62,-40 0,-32 62,-40', 18), 4.5, shade('cream'));
}
