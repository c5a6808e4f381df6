// Jericho: Rahab's window in the wall, her scarlet cord, and the wall as it falls.
import {grow, join, minus, rod, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, box, curve, oval, spokes, taper} from '../../../engine/shapes.js';
import {FINE, paned, points, slab} from '../../shared/ornaments.js';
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
