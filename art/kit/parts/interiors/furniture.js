// Furniture, standing on the origin.
import {minus, rod, rods, scallop} from '../../../engine/cut.js';
import {linesOutside} from '../../../engine/lines.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {archway, corners, eachSide, levels, openings, portal, shaft, spaced, uprights} from '../../shared/scenery.js';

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
  for (const [x, height] of corners('-180,180 180,126')) {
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

export function throne(pen, {glass = 'gold', cushion = 'ruby'}) {
  pen
    .glass(archway(0, -100, 190, 290, true), glass)
    .dots(along(archway(0, -100, 164, 272, true), 30), 5, shade('blue'));
  pen.glass(archway(0, -110, 136, 242, true), cushion, {cuts: spokes(0, -220, 0, 200, 8), lead: 5, vary: 0.4});
  pen.glass(box(-96, -96, 192, 84), glass, {tone: -0.4});
  openings(pen, spaced(3, 52), -26, 28, 48, {glass: cushion});
  pen.glass(rod('-76,-110 76,-110', 38), cushion, {lead: 5, tone: 0.6});
  eachSide(pen, side => {
    shaft(side, 106, 0, 28, 170, glass);
    side.glass(oval(106, -186, 20), glass, {lead: 5, tone: 0.7});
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
