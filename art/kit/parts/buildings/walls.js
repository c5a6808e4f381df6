// Walls standing, falling and being built.
import {grow, join, minus, rod, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, box, curve, oval, range, spokes, taper} from '../../../engine/shapes.js';
import {FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {archway, battlements, brickwork, inTurn, openings, spaced, uprights} from '../../shared/scenery.js';

const CASEMENT = archway(0, 0, 300, 370);

/** The lit room behind `rampartWithWindow`. Give both the same place and put a person between them. */
export function rampartRoom(pen, {glass = 'light'}) {
  pen.glass(CASEMENT, glass, paned(...uprights(spaced(4, 62))));
}

/** A city wall pierced by one window. The origin is the middle of the sill. */
export function rampartWithWindow(pen, {glass = 'tan', surround = 'cream'}) {
  const merlons = spaced(3, 78, -350).map(x => box(x - 24, -110, 48, 50));
  const wall = join(box(-216, -460, 520, 940), box(-460, -70, 300, 550), ...merlons);
  pen.glass(minus(wall, CASEMENT), glass, {cuts: brickwork(-492, -460, 800, 940, 65), tone: -0.1, vary: 0.6});
  pen.glass(minus(grow(CASEMENT, 30), CASEMENT), surround, paned(...spokes(0, -210, 0, 320, 18, 0.5)));
  pen.glass(slab(-196, -4, 392, 40), surround, paned(...uprights(spaced(3, 98))));
}

/** A twisted rope along `line`, ending in a tassel. */
export function scarletCord(pen, {glass = 'ruby', line = '0,-150 14,0 0,120', width = 26}) {
  const twists = along(line, width * 0.8);
  const strands = twists.slice(1).map(([x, y], i) => {
    const [dx, dy] = [x - twists[i][0], y - twists[i][1]];
    const [u, v] = [dx * 0.5 - dy * 0.7, dy * 0.5 + dx * 0.7];
    return `${x - u},${y - v} ${x + u},${y + v}`;
  });
  pen.glass(rod(line, width), glass, {lead: 5.5, tone: 0.5}).lines(strands, 5, shade('wine', -1));
  const end = pen.at(...curve(line).at(-1), {scale: width / 26});
  end.glass('-12,0! 12,0! 30,66! 0,72 -30,66!', glass, paned('-4,0 -11,76', '4,0 11,76'));
  end.glass(oval(0, 0, 20, 16), glass, FINE);
}

function leaningTower(pen, glass) {
  pen
    .glass(box(-66, -200, 132, 336), glass, paned(...brickwork(-66, -200, 132, 336, 42)))
    .feature(taper(points('70,-30 30,-56 4,-26 -20,-58 -50,-46'), 20, 3), LEAD);
  openings(pen, [0], -112, 38, 64);
  battlements(pen.at(0, -198, {scale: 1.4}), 0, 0, 116, glass);
}

/** A wall split down the middle, its towers toppling to either side. */
export function topplingWalls(pen, {glass = 'orange', towers = 'tan'}) {
  leaningTower(pen.at(-226, -384, {turn: 17}), towers);
  leaningTower(pen.at(200, -350, {turn: 30, flip: true}), towers);
  const half = points(
    '-380,0 -380,-380 -330,-380 -330,-346 -296,-346 -296,-380 -250,-380 -250,-346 -170,-346 -180,-300 -140,-286 -156,-236 -112,-214 -130,-160 -80,-130 -92,-84 -40,-60 -30,0',
  );
  for (const flip of [false, true])
    pen
      .at(0, flip ? 14 : -10, {flip, turn: -4})
      .glass(half, glass, paned(...brickwork(-390, -398, 400, 400, 52)))
      .feature(taper(points('-232,-348 -210,-306 -236,-276 -196,-236 -204,-180'), 16, 3), LEAD);
}

/** Blocks in mid-air, each placed by "x,y,turn". */
export function tumblingBlocks(pen, {glass = ['tan', 'orange'], places = '-50,-70,-24 46,-20,32 -20,60,12'}) {
  points(places).forEach(([x, y, turn], i) => {
    const stone = inTurn(glass, i);
    pen
      .at(x, y, {turn, scale: 1 - (i % 3) * 0.14})
      .glass(slab(-42, -27, 84, 54, 5), stone, {lead: 6.5, tone: 0.6})
      .wash(points('-42,27 -32,14 30,14 30,-16 42,-27 42,27'), shade(stone, -1), 0.7);
  });
}

export function billowingDust(pen, {glass = 'cream'}) {
  points('-70,4 70,8 0,-22').forEach(([x, y], i) =>
    pen
      .at(x, y)
      .glass(scallop(oval(0, 0, 48, 32), 22), glass, {lead: 5.5, tone: i * 0.4 - 0.3})
      .lines(['-28,12 -22,-16 12,-20 22,6 2,14 -4,0'], 6, shade('brown'), 0.5),
  );
}

/** One squared stone, centred on the origin. */
export function dressedStone(pen, {glass = 'tan', tone = 0.4}) {
  pen
    .glass(slab(-66, -38, 132, 76, 7), glass, {lead: 6.5, tone})
    .wash(points('-66,38 -52,24 52,24 52,-24 66,-38 66,38'), shade('brown'), 0.3)
    .lines(['-36,-4 -22,-16', '12,12 28,-2'], 3, undefined, 0.35);
}

/** Runs right from the origin. `courses` counts the stones in each, from the ground up. */
export function halfBuiltWall(pen, {courses = [4, 3, 1], glass = ['tan', 'cream', 'tan']}) {
  courses.forEach((count, row) =>
    range(count).forEach(i =>
      dressedStone(pen.at(i * 132 + (row % 2 ? 0 : 66), -38 - row * 76), {
        glass: inTurn(glass, i + row * 2),
        tone: jitter(i, row) * 0.7,
      }),
    ),
  );
}

export function quarriedBlock(pen, {glass = 'grey'}) {
  pen
    .glass(points('-130,-14 -138,-130 -84,-196 40,-208 126,-180 140,-64 92,0 -104,2'), glass, {
      cuts: [points('-140,-130 -30,-146 76,-132 128,-182'), points('76,-132 92,4')],
      tone: (x, y) => (y < -150 ? 0.9 : 0.2 - x / 130),
      vary: 0,
    })
    .lines(['-30,-144 -40,-108! -20,-84! -32,-54', '-110,-40 -84,-52', '-108,-92 -86,-104', '26,-36 54,-48'], 5)
    .dots(points('20,-100 44,-84 -68,-26 108,-92 -20,-176'), 5, shade(glass, -1));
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
