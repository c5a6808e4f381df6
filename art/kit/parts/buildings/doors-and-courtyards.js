// Doors, archways and courtyards.
import {join, minus, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, beads, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {
  WHOLE_WINDOW,
  archway,
  brickwork,
  eachSide,
  inTurn,
  levels,
  masonry,
  shaft,
  spaced,
  uprights,
} from '../../shared/scenery.js';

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

/** A wall that fills the window, with a wide doorway through which earlier layers show. */
export function daubedDoorWall(pen, {glass = 'teal', floor = 'wine'}) {
  pen.glass(minus(WHOLE_WINDOW, box(220, 290, 360, 520)), glass, {
    cuts: brickwork(0, 0, 800, 800, 62),
    tone: -0.3,
    vary: 0.5,
    lead: 6,
  });
  pen.glass(box(0, 780, 800, 220), floor, {cuts: brickwork(0, 780, 800, 220, 84), vary: 0.4, lead: 5});
  const door = pen.at(400, 0);
  eachSide(door, side =>
    side.glass(box(170, 290, 44, 490), 'tan').lines(['190,304 196,350 190,400'], 22, shade('ruby'), 1),
  );
  door
    .glass(slab(-236, 250, 472, 48), 'tan', {tone: 0.3})
    .lines(['-110,278 -30,270 40,278 110,270'], 24, shade('ruby'), 1);
}

export function openChurchDoor(pen, {glass = 'ruby', stone = 'steel'}) {
  const opening = archway(0, -30, 190, 290, true);
  crosslet(pen, 0, -382, 0.74);
  pen.glass(archway(0, -30, 264, 330, true), stone, paned(...spokes(0, -170, 0, 300, 16, 0.5)));
  pen.glass(opening, 'light', {cuts: spokes(0, -24, 0, 320, 22, 0.5), lead: 4.5, vary: 0.6});
  eachSide(pen, side => {
    side
      .glass('46,-278! 78,-236 98,-168! 98,-28! 46,-44!', glass, paned(...uprights([78])))
      .wash(rods(['100,-176 56,-194', '100,-66 56,-74'], 10), shade('black', -0.5));
    side.glass(hoop(62, -134, 13, 7), 'gold', {lead: 3, tone: 0.5});
  });
  pen.glass(slab(-138, -36, 276, 20, 4), stone, BRIGHT);
  pen.glass(slab(-156, -18, 312, 20, 4), stone, {lead: 5.5, tone: -0.2});
}

export function copedCourtWall(pen, {glass = 'teal', width = 800, height = 300}) {
  masonry(pen, 0, 0, width, height, glass);
  pen.glass(box(-width / 2 - 14, -height - 24, width + 28, 28), 'tan', BRIGHT);
}

/** A lit arch in a wall 360 tall. Stand someone in it, then lay a `copedCourtWall` below as its parapet. */
export function courtyardGallery(pen, {glass = 'wine', inside = 'teal'}) {
  copedCourtWall(pen, {glass, width: 340, height: 336});
  pen.glass(archway(0, 0, 280, 316), 'tan', {cuts: spokes(0, -176, 0, 320, 16, 0.5)});
  pen.glass(archway(0, 0, 240, 296), inside, {cuts: spokes(0, -176, 0, 320, 12), vary: 0.4});
}

/** Fills the window, leaving the keyhole opening clear. */
export function toledanArchway(pen, {glass = ['ruby', 'cream'], wall = 'wine', columns = 'cream'}) {
  const [x, y, stones] = [400, 390, 28];
  const opening = join(oval(x, y, 262), box(168, 510, 464, 500));
  pen.glass(minus(WHOLE_WINDOW, opening, box(0, 560, 800, 440)), wall, {cuts: spokes(x, y, 0, 900, stones)});
  pen.glass(
    minus(oval(x, y, 334), opening, box(0, 560, 800, 440)),
    (u, v) => inTurn(glass, Math.round((Math.atan2(u - x, y - v) * stones) / (2 * Math.PI))),
    {cuts: spokes(x, y, 0, 400, stones, 0.5), vary: 0.3},
  );
  [118, 682].forEach(place => shaft(pen, place, 960, 62, 410, columns, 'gold'));
}
