// The tower of Babel, its bricks, and its builders' muddled speech.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, polar, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points, slab} from '../../shared/ornaments.js';
import {brickwork, inTurn, openings, spaced, uprights} from '../../shared/scenery.js';

const STOREY = 100;

function unfinishedTop(pen, glass) {
  pen.glass(rods(['46,20 46,-112', '10,-92 124,-122', '46,-56 94,-112'], 10), 'brown', FINE);
  pen.glass(rod('116,-118 116,-70', 4), 'cream', {lead: 3});
  pen.glass(box(96, -72, 40, 24), glass, FINE);
  pen.glass(points('-70,24 -70,-72 -30,-72 -30,-48 -8,-48 -8,-24 32,-24 32,0 70,0 70,24'), glass, {
    ...BRIGHT,
    cuts: brickwork(-70, -72, 140, 96, 24),
  });
}

/** About 740 tall, with a ramp winding up it and a hoist on its unfinished top. */
export function babelTower(pen, {glass = ['orange', 'gold']}) {
  unfinishedTop(pen.at(0, -6 * STOREY - 16), glass[0]);
  for (const storey of range(6).reverse()) {
    const half = 300 - storey * 41;
    const floor = pen.at(0, -storey * STOREY).bent(([x, y]) => [x, y - x * 0.09]);
    const arches = spaced(Math.round(half / 32), 60);
    floor
      .glass(points(`${-half - 6},30 ${-half},${-STOREY} ${half},${-STOREY} ${half + 6},30`), inTurn(glass, storey), {
        cuts: uprights(arches.slice(1).map(x => x - 30)),
        tone: x => 0.2 - (x / half) * 0.6,
        vary: 0.25,
        lead: 6,
      })
      .wash(rods(brickwork(-half, -STOREY, half * 2, STOREY, 20), 1.6), undefined, 0.25);
    openings(floor, arches, -18, 28, 54);
    floor.glass(slab(-half - 10, -STOREY - 8, half * 2 + 20, 20), 'cream', FINE);
  }
}

export function bakedBricks(pen, {glass = 'ginger', rows = 3}) {
  for (const row of range(rows))
    spaced(rows - row, 84).forEach((x, i) =>
      pen
        .at(x, -row * 42)
        .glass(slab(-41, -42, 82, 42, 5), glass, {lead: 5, tone: (i + row) % 2 ? 0.6 : 0})
        .dots(points('-22,-26 4,-14 22,-28'), 2.5, undefined, 0.5),
    );
}

const TONGUES = {
  angular: ['-74,18 -74,-18 -40,-18 -40,18 -74,18', '-20,-18 0,20 20,-18 -20,-18', '58,-24 78,0 58,24 38,0 58,-24'].map(
    points,
  ),
  curly: [
    range(26).map(i => polar(-42, 0, 3 + i * 1.2, i * 26)),
    '22,-18 32,-35 54,-34 60,-14 42,2 41,12',
    '41,32 41,34',
  ],
};

/** Words that nobody can read: `tongue` is angular or curly. The tail points down, and `tail` shifts its tip. */
export function babble(pen, {glass = 'ruby', tongue = 'angular', tail = 0}) {
  pen
    .glass(join(oval(0, 0, 104, 62), points(`-26,50 ${tail},108 26,50`)), 'white', {tone: 0.6})
    .feature(rods(TONGUES[tongue], 11), shade(glass));
}
