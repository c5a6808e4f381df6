// Furniture, standing on the origin.
import {minus, rod, rods, scallop} from '../../../engine/cut.js';
import {linesOutside} from '../../../engine/lines.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, polar, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {archway, eachSide, inTurn, levels, portal, spaced, uprights} from '../../shared/scenery.js';

export function table(pen, {glass = 'brown', cloth, width = 360}) {
  eachSide(pen, side => side.glass(taper(`${width / 2 - 40},-140 ${width / 2 - 28},0`, 32, 22), glass, {lead: 6}));
  pen.glass(box(16 - width / 2, -140, width - 32, 36), glass, {lead: 5, tone: -0.4});
  pen
    .glass(box(-width / 2, -162, width, 28), glass, {tone: 0.7})
    .lines([`${-width / 3},-150 0,-146 ${width / 3},-150`], 2.5);
  if (cloth)
    pen
      .glass(box(-width / 2 - 4, -164, width + 8, 84), cloth, {
        cuts: uprights(spaced(4, width / 5)),
        tone: 0.4,
        vary: 0.3,
      })
      .dots(along(`${-width / 2},-94 ${width / 2},-94`, 22), 5, shade('gold', -0.4));
}

export function bed(pen, {glass = 'brown', blanket = 'blue'}) {
  for (const [x, height] of points('-180,180 180,126')) {
    pen.glass(box(x - 11, -height, 22, height), glass, {lead: 5.5, tone: 0.4});
    pen.glass(oval(x, -height - 8, 17), glass, {lead: 5, tone: 0.8});
  }
  pen.glass(box(-170, -104, 340, 66), (x, y) => (y < -66 ? 'white' : glass), {cuts: levels([-66]), lead: 6, vary: 0});
  pen.glass(rod('-142,-128 -94,-120', 44), 'white', {lead: 5, tone: 0.7});
  pen.glass('-76,-124! 50,-128 168,-112! 168,-48! -76,-48!', blanket, {
    cuts: [...uprights(spaced(4, 48, 46)), ...levels([-86])],
    lead: 6,
    tone: 0.3,
  });
}

export function stool(pen, {glass = 'brown'}) {
  pen.glass(rods([...bothSides(['36,-100 56,-8']), '-46,-44 46,-44'], 17), glass, {lead: 5});
  pen.glass(oval(0, -108, 68, 19), glass, {lead: 6, tone: 0.8}).lines(['-40,-110 0,-104 40,-110'], 2.5);
}

export function woodenDoor(pen, {glass = 'brown', surround = 'grey', open = false}) {
  portal(pen, 0, 0, 160, 340, {glass: 'light', surround});
  const swung = open ? pen.bent(([x, y]) => [x * 0.35 - 52, y]) : pen;
  swung
    .glass(archway(0, 0, 160, 340), glass, {cuts: uprights(spaced(3, 40)), tone: 0.3, vary: 0.4, lead: 6})
    .wash(rods(['-80,-240 20,-240', '-80,-70 20,-70'], 14), shade('black'));
  swung.glass(minus(oval(52, -156, 18), oval(52, -156, 8)), 'gold', {lead: 3.5});
}

export function tallLadder(pen, {glass = 'tan', rungs = 8}) {
  range(rungs).forEach(i => pen.glass(box(-44, -44 - i * 54, 88, 16), glass, {lead: 4.5}));
  eachSide(pen, side => side.glass(rod(`46,-8 46,${-rungs * 54 - 14}`, 18), glass, {lead: 5, tone: 0.6}));
}

export function altar(pen, {glass = 'ruby'}) {
  pen.glass(box(-400, 20, 800, 160), glass, {cuts: range(7).map(i => `${-300 + i * 100},0 ${-300 + i * 100},200`)});
  pen.glass(scallop(box(-420, 0, 840, 40), 18), 'white', {lead: 5}).dots(along('-420,44 420,44', 28), 4, shade('gold'));
  pen.glass(box(-400, -22, 800, 48), 'cream', {tone: 0.4});
}

export function roundTable(pen, {glass = 'cream'}) {
  pen.glass(symmetric('0,0 250,0! 270,340! 0,340'), 'white', {
    cuts: bothSides(['40,100 44,240 54,350', '120,100 130,240 150,350']),
    tone: -0.5,
  });
  pen.glass(oval(0, 12, 256, 156), 'ruby').dots(along(oval(0, 10, 246, 146), 20), 3.6, shade('gold', 0.6));
  pen.glass(oval(0, 0, 250, 144), glass, {
    cuts: [
      oval(0, 0, 196, 106),
      ...spokes(0, 0, 0, 300, 12, 0.5).flatMap(line => linesOutside([line], [oval(0, 0, 195, 105)])),
    ],
    tone: 0,
    lead: 5,
  });
}

export function slattedFruitCrate(pen, {glass = 'tan', fruit = 'orange'}) {
  beads(pen, points('-28,-140 26,-142 -56,-110 0,-108 56,-110'), 29, fruit, 'lime', fruit, 'gold', fruit);
  pen.glass(box(-92, -102, 184, 102), glass, paned(...levels([-68, -34])));
  eachSide(pen, side =>
    side.glass(box(70, -106, 26, 106), glass, DEEP).dots(points('83,-86 83,-52 83,-18'), 4, shade('umber')),
  );
}

export function crateBedsideTable(pen, {glass = 'tan', drawer = 'ruby'}) {
  pen.glass(box(-80, -220, 160, 170), 'chestnut', DEEP);
  ['blue', 'green', 'cream'].forEach((cover, i) =>
    pen.glass(box(-60 + i * 27, -134 + i * 7, 27, 74 - i * 7), cover, FINE),
  );
  pen.glass(box(-80, -62, 160, 22), glass, BRIGHT);
  pen.glass(box(-72, -216, 144, 62), drawer, BRIGHT);
  beads(pen, [[0, -184]], 13, 'gold');
  eachSide(pen, side =>
    side.glass(points('68,-220 94,-220 92,0 72,0'), glass, BRIGHT).dots(points('81,-186 81,-52'), 4, shade('umber')),
  );
  pen
    .glass(slab(-108, -244, 216, 30), glass, BRIGHT)
    .lines(['-90,-232 -40,-227 10,-232', '30,-226 60,-230 92,-227'], 3);
}

/** Side-on and facing right, for a figure of the same scale in the `sit` stance. */
export function pharaohsThrone(pen, {inlay = ['blue', 'teal', 'ruby']}) {
  const back = '-140,-220 -150,-480 -178,-620';
  pen.glass(rod(back, 52), 'gold', BRIGHT).dots(along(back, 44), 11, shade(inlay[0]));
  pen.glass(box(-166, -226, 320, 226), 'gold', {tone: 0.3});
  pen.glass(
    box(-136, -190, 260, 160),
    x => inTurn(inlay, Math.floor((x + 136) / 52)),
    paned(...uprights(spaced(4, 52, -6))),
  );
  pen.glass(slab(-170, -250, 330, 36, 16), 'ruby', BRIGHT);
}

/** The origin is the middle of its deck. */
export function plankPlatform(pen, {glass = 'brown'}) {
  pen.glass(box(-180, 20, 360, 220), glass, {cuts: uprights(spaced(5, 60)), tone: -0.5, vary: 0.4});
  eachSide(pen, side => side.glass(rod('-160,40 160,220', 28), glass, BRIGHT));
  eachSide(pen, side => side.glass(box(150, 20, 40, 220), glass, BRIGHT));
  pen
    .glass(slab(-210, -6, 420, 42), 'tan', {tone: -0.4})
    .lines(['-150,10 -80,16 -10,10', '20,22 80,16 150,22'], 3, undefined, 0.5)
    .dots(points('-172,15 172,15'), 6);
}

/** Shows `hour` o'clock, about the origin. */
export function roundWallClock(pen, {glass = 'ruby', hour = 9}) {
  pen.glass(oval(0, 0, 110), glass, paned(...spokes(0, 0, 0, 120, 8, 0.5)));
  pen
    .glass(oval(0, 0, 88), 'cream', {lead: 5.5, tone: 0.8})
    .dots(
      range(12).map(i => polar(0, 0, 73, i * 30)),
      4.5,
      shade('blue'),
    )
    .wash(rods(spokes(0, 0, 66, 80, 4), 9), shade(glass))
    .wash(rods(['0,0 0,-58', [[0, 0], polar(0, 0, 40, hour * 30)]], 10), LEAD);
  pen.glass(oval(0, 0, 10), 'gold', FINE);
}
