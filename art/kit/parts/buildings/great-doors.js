// Double doors of Jerusalem: the disciples' locked room and the Temple's Beautiful Gate.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, beads, slab} from '../../shared/ornaments.js';
import {archway, brickwork, eachSide, levels, shaft, spaced, uprights} from '../../shared/scenery.js';

/** `bar` is the height of the beam that locks them. */
export function barredDoors(pen, {glass = 'brown', surround = 'steel', bar = 330}) {
  pen.glass(archway(0, 0, 380, 700), surround, {
    cuts: [...spokes(0, -510, 100, 200, 14, 0.5), ...levels([-400, -300, -200, -100])],
    vary: 0.5,
  });
  pen.glass(archway(0, 0, 310, 665), glass, {cuts: uprights(spaced(5, 52)), tone: -0.1, vary: 0.5}).dots(
    [-570, -90].flatMap(y => spaced(6, 52).map(x => [x, y])),
    7,
    shade('gold'),
  );
  const lock = pen.at(0, -bar);
  lock.glass(slab(-184, -22, 368, 44), 'tan', BRIGHT).lines(['-160,-6 -40,-10 60,-4', '-40,9 60,11 164,6'], 3);
  eachSide(lock, side =>
    side.glass(slab(90, -44, 30, 88), 'black', BRIGHT).dots(
      spaced(2, 62).map(y => [105, y]),
      5,
      shade('steel'),
    ),
  );
}

function rosettePanel(pen, x, y, glass) {
  pen
    .glass(box(x - 34, y - 42, 68, 84), glass, {lead: 4, tone: -0.4})
    .wash(star(x, y, 28, 14, 8), shade('gold', 0.4))
    .dots([[x, y]], 8, shade('ruby'));
}

export function beautifulGate(pen, {glass = 'wine', wall = 'teal', trim = 'gold'}) {
  pen.glass(box(-400, -800, 800, 800), wall, {cuts: brickwork(-400, -800, 800, 800, 80), lead: 6, vary: 0.5});
  pen.glass(scallop(oval(0, -450, 268), 18), trim, {cuts: spokes(0, -450, 0, 320, 22, 0.5), tone: 0.3, vary: 0.4});
  pen.glass(oval(0, -450, 250), 'night', {cuts: spokes(0, -450, 0, 320, 22, 0.5), lead: 5, vary: 0.4});
  beads(
    pen,
    spaced(11, 360 / 22).map(angle => polar(0, -450, 226, angle)),
    14,
    'ruby',
    'white',
  );
  pen.glass(archway(0, 0, 404, 652), trim, BRIGHT);
  pen.glass(oval(0, -450, 184), 'orange', {cuts: spokes(0, -470, 0, 220, 24), lead: 5, tone: 0.2, vary: 0.6});
  pen.glass(scallop(oval(0, -476, 52), 14), trim, BRIGHT).wash(oval(0, -476, 38), shade('ruby'));
  pen.glass(box(-190, -460, 380, 460), glass, {cuts: uprights([0]), tone: 0.4, vary: 0.1});
  eachSide(pen, side => {
    for (const row of range(4)) [50, 138].forEach(x => rosettePanel(side, x, -66 - row * 108, glass));
    shaft(side, 246, 0, 66, 452, 'white', trim);
  });
  pen.glass(box(-312, -482, 624, 34), 'white', BRIGHT).dots(along('-312,-465 312,-465', 26), 6, shade('blue'));
}
