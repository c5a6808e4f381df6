// Ice, water and branches that mark a particular place.
import {join, rod, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, polar, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';
import {ripeFig} from '../things/figs.js';

export function driftingIceberg(pen, {glass = 'white', shadow = 'sky'}) {
  pen.glass(points('-120,0 -104,-110 -70,-160 -48,-130 -4,-290 40,-190 66,-214 104,-100 120,0'), glass, {
    cuts: [points('-48,-130 -60,-60 -40,4'), points('-104,-110 -60,-60 4,-110')],
    tone: 0.4,
  });
  pen.glass(points('-4,-290 40,-190 66,-214 104,-100 120,0 30,0 -2,-110 14,-180'), shadow, {
    cuts: [points('40,-190 60,-90 30,4'), points('60,-90 118,-50')],
    lead: 5,
    tone: 0.8,
    vary: 0.3,
  });
}

export function bubblingSpring(pen, {glass = 'sky', stone = 'grey'}) {
  pen.glass(oval(0, -34, 116, 40), glass, paned(oval(0, -38, 70, 20)));
  eachSide(pen, side => side.glass(petal('0,-36 22,-112 62,-126 88,-76', 28), glass, FINE));
  pen
    .glass(petal('0,-30 0,-110 0,-184', 40), glass, {lead: 4, tone: 0.9})
    .lines(['0,-60 0,-160'], 9, shade('white', 1));
  beads(pen, points('-44,-166 44,-166 0,-204'), 10, 'white');
  points('-100,-12 100,-12 -52,2 52,2 0,6').forEach(([x, y]) => pen.glass(oval(x, y, 30, 19), stone, BRIGHT));
}

function figLeaf(pen, glass) {
  const veins = points('-84,44 -42,62 0,78 42,62 84,44').map(([turn, length]) => [
    [0, -20],
    polar(0, -20, length, turn),
  ]);
  const lobes = veins.flatMap(vein => [rod(vein, 22), oval(...vein[1], 17)]);
  pen.glass(soften(join(oval(0, -28, 30), ...lobes), 4), glass, FINE).lines(
    veins.map(vein => vein.join(' ')),
    4,
    shade('forest'),
  );
}

/** A branch in fruit, with its origin at the grip. */
export function figBough(pen, {glass = 'lime'}) {
  pen.glass(taper('0,70 4,-60 -6,-170 0,-250', 22, 12), 'brown', BRIGHT);
  figLeaf(pen.at(0, -236), glass);
  figLeaf(pen.at(-4, -170, {turn: -62, scale: 0.85}), 'green');
  figLeaf(pen.at(6, -84, {turn: 66, scale: 0.85}), glass);
  ripeFig(pen.at(46, -176, {scale: 0.82, turn: -42}), {});
  ripeFig(pen.at(-46, -84, {scale: 0.82, turn: 40}), {});
}
