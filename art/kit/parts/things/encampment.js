// The belongings of tent dwellers: hangings, bedding, skins and the things of the well.
import {join, rod, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, range, star, taper} from '../../../engine/shapes.js';
import {FINE, beads, paned, points, slab} from '../../shared/ornaments.js';
import {WHOLE_WINDOW, brickwork, eachSide, inTurn, spaced, uprights} from '../../shared/scenery.js';

/** The inside of a tent, filling the window. */
export function tentHangings(pen, {glass = ['brown', 'tan', 'wine', 'tan'], wall = 'night', trim = 'gold'}) {
  pen.glass(WHOLE_WINDOW, wall, {
    cuts: spaced(9, 92).map(x => `${400 + x * 0.4},-10 ${400 + x * 0.9},500 ${400 + x},1010`),
    tone: 0.3,
    vary: 0.6,
  });
  eachSide(pen.at(400, 0), side => {
    const swag = i => `0,${130 - i * 26} ${130 - i * 14},${276 - i * 46} 360,${380 - i * 62}`;
    range(5).forEach(i =>
      side.glass(`0,0! ${swag(i).replace(' ', '! ')}! 360,0!`, inTurn(glass, i), {lead: 6, tone: 0.1}),
    );
    beads(side.at(0, 20), along(swag(0), 38), 10, trim);
    side.glass(rod(swag(0), 14), trim, FINE);
  });
}

export function tasselledBolster(pen, {glass = 'orange', trim = 'gold'}) {
  beads(pen, points('0,-164 0,164'), 18, trim);
  pen
    .glass(
      slab(-76, -154, 152, 308, 64),
      (x, y) => (Math.abs(Math.abs(y) - 88) < 14 ? trim : glass),
      paned(...[-104, -80, 72, 96].map(y => `-90,${y} 0,${y + 10} 90,${y}`)),
    )
    .wash(star(0, 0, 44, 20, 8), shade(trim));
}

/** A striped blanket over the legs of someone sitting up on a low bed, whose feet are to the right. */
export function wovenCoverlet(pen, {glass = ['ruby', 'gold', 'teal', 'gold']}) {
  pen
    .glass(slab(-260, -74, 520, 74), 'brown', paned(...uprights(spaced(3, 130))))
    .dots(along('-250,-26 250,-26', 32), 6, shade('tan'));
  const cloth = pen.glass(
    '-246,-56! -244,-150 -190,-204 -60,-206 60,-214 180,-170 240,-130 250,-56! 0,-48',
    x => inTurn(glass, Math.round(x / 52)),
    {
      cuts: spaced(10, 52).map(x => `${x + 14},-230 ${x - 6},-140 ${x},-40`),
      tone: 0.2,
      vary: 0.3,
    },
  );
  spaced(5, 104).forEach(x => [-160, -96].forEach(y => cloth.wash(star(x - 4, y, 17, 8, 4), shade('cream'))));
}

/** A shaggy sleeve tied round a forearm, lying along the x axis. */
export function goatskinWrap(pen, {glass = 'ginger'}) {
  const core = slab(-66, -32, 132, 64, 20);
  const tufts = along(core[0], 19).map(([x, y]) =>
    taper(`${x * 0.9},${y * 0.7} ${x + 2},${y * 1.2} ${x * 1.08 + 14},${y * 1.6}`, 26, 2),
  );
  pen.glass(join(core, ...tufts), glass, {lead: 4.5, tone: 0.1}).features(
    spaced(6, 22).flatMap(x => [-24, -8, 8, 24].map(y => `${x - 8},${y * 0.8} ${x},${y} ${x + 10},${y * 1.4}`)),
    3.5,
  );
  pen.glass(rod('-26,-36 -20,0 -26,36', 8), 'cream', {lead: 3});
}

/** Its mouth is at 130,0. */
export function gurglingWaterskin(pen, {glass = 'brown'}) {
  const legs = ['-60,-30 -88,-72', '20,-30 30,-70'].map(line => taper(line, 40, 18));
  pen
    .glass(soften(join('-104,6 -60,-50 20,-46 84,-16 130,-20! 130,20! 84,16 30,58 -56,66', ...legs), 8), glass, {
      ...paned('-110,4 -10,22 96,0'),
      tone: 0.6,
    })
    .lines(
      along('-90,10 -10,22 70,8', 18).map(([x, y]) => `${x},${y - 10} ${x},${y + 10}`),
      4,
      shade('cream'),
    );
  pen.glass(rod('98,-18 98,18', 13), 'ruby', FINE);
}

/** Falls from the origin to `to`. */
export function pouredWater(pen, {glass = 'sky', to: [x, y] = [70, 220], width = 44}) {
  const fall = `0,0 ${x * 0.65},${y * 0.35} ${x},${y}`;
  pen.glass(taper(fall, width * 0.7, width), glass, {lead: 4.5, tone: 0.3}).lines([fall], width / 4, shade('white', 1));
  [-58, 58].forEach(turn =>
    pen.at(x, y, {turn, scale: width / 44}).glass(petal('0,-16 0,-44 0,-70', 22), glass, {lead: 4, tone: 0.9}),
  );
}

export function stoneTrough(pen, {glass = 'grey', water = 'sky'}) {
  pen.glass(points('-170,-80 170,-80 154,0 -154,0'), glass, paned(...brickwork(-170, -80, 340, 80, 40)));
  pen.glass(oval(0, -88, 178, 42), glass, {...paned(...uprights(spaced(4, 76))), tone: 0.8});
  pen
    .glass(oval(0, -88, 154, 26), water, {lead: 5})
    .lines(['-120,-88 -80,-80 -40,-86', '20,-82 70,-78 116,-88'], 6, shade('white', 1));
}
