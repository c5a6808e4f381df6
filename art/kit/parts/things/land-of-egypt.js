// Things of Pharaoh's court and of the river Nile.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, range, ribbon, symmetric} from '../../../engine/shapes.js';
import {ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';
import {inTurn, levels, spaced, uprights} from '../../shared/scenery.js';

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

/** `cup` puts Joseph's silver cup in the grain. */
export function openGrainSack(pen, {glass = 'tan', cup = false}) {
  const grains = range(3).flatMap(row =>
    spaced(6 - row, 21).map(x => `${x - 4},${-180 - row * 15} ${x + 4},${-190 - row * 15}`),
  );
  pen.glass(
    symmetric('0,-170 70,-170! 96,-80 84,-8 0,2'),
    glass,
    paned('-34,-170 -50,-80 -38,8', '34,-170 50,-80 38,8'),
  );
  if (cup)
    pen
      .at(8, -206, {turn: 12})
      .glass(symmetric('0,-124 50,-124! 42,-78 11,-52! 10,-24 30,0! 0,0'), 'silver', paned(...levels([-102, -52])))
      .dots(along('-44,-113 44,-113', 22), 5, shade('blue'))
      .lines(['-28,-96 -24,-78 -10,-62'], 9, shade('white', 1));
  pen.glass(scallop('-68,-168! -40,-206 0,-220 40,-206 68,-168!', 8), 'gold', BRIGHT).lines(grains, 6, shade('brown'));
  pen.glass(rod('-72,-166 0,-156 72,-166', 30), glass, {lead: 5.5, tone: 0.9});
}

export function papyrusClump(pen, {glass = 'lime'}) {
  const threads = spaced(5, 22).map(x => `0,0 ${x},-84`);
  for (const [x, y] of points('-70,-270 4,-370 74,-250')) {
    pen.glass(rod(`${x / 5},0 ${x / 2},${y * 0.6} ${x},${y}`, 12), 'green', FINE);
    const tuft = pen.at(x, y, {turn: x / 4});
    tuft.glass(symmetric('0,-88 36,-80 62,-58! 26,-30 6,6! 0,6'), glass, BRIGHT).lines(threads, 4, shade('forest'));
    tuft.glass(symmetric('0,-30! 8,-16! 20,-24! 9,8! 0,8'), 'orange', FINE);
  }
  for (const x of [-84, 84, -34, 38])
    pen.glass(petal(`${x / 6},4 ${x / 2},-90 ${x},${Math.abs(x) - 236}`, 28), 'green', FINE);
}

/** The tarred basket, afloat on the origin. `baby` takes the options of `infant`. */
export function rushCradle(pen, {glass = 'tan', baby = {}}, drawPart) {
  const rim = '-186,-112 0,-82 186,-112';
  const weave = range(3).flatMap(row =>
    along(`${-176 + row * 18},${-84 + row * 24} 0,${-54 + row * 22} 180,${-84 + row * 24}`, 36).map(
      ([x, y]) => `${x - 13},${y + x / 50} ${x + 13},${y - x / 50}`,
    ),
  );
  pen.glass(oval(0, 0, 226, 44), 'sky', {cuts: [oval(0, -4, 186, 30)], lead: 5, tone: 0.7, vary: 0.3});
  pen.glass('-186,-110! -190,-210 -120,-274 -40,-262! -14,-160! 110,-150 186,-112! 0,-70', 'brown', {
    cuts: ['-80,-110 -210,-190', '-80,-110 -160,-270', '-80,-110 -84,-290', '-80,-110 -10,-162'],
    vary: 0.35,
  });
  drawPart(pen.named('baby'), {part: 'infant', at: [10, -124], turn: -6, ...baby});
  pen
    .glass('-186,-112! 0,-82 186,-112! 150,-18 0,14 -150,-18', glass, {tone: 0.2})
    .lines(weave, 11, shade('brown'), 0.75);
  pen.glass(rod(rim, 26), 'gold', BRIGHT).lines(
    along(rim, 20).map(([x, y]) => `${x - 7},${y + 12} ${x + 7},${y - 12}`),
    3.5,
  );
}

/** Aaron's staff coming alive: its tail is still wood. It faces right. */
export function rearingCobra(pen, {glass = 'green', belly = 'gold'}) {
  const coils = '-150,-26 -96,-34 -50,-92 4,-70 36,-26 104,-34 116,-110 84,-200 96,-290';
  pen
    .glass(join(rod('-330,-34 -140,-26', 26), oval(-330, -36, 24, 21)), 'brown', BRIGHT)
    .lines(['-310,-36 -240,-29', '-230,-35 -160,-28']);
  pen.glass('96,-320 160,-270 152,-200 116,-130! 44,-188 26,-262', 'forest', paned(...levels([-270, -232, -194])));
  pen
    .glass(
      ribbon(coils, t => 26 + 30 * Math.min(1, t * 2.4)),
      glass,
      {lead: 6, tone: 0.6},
    )
    .dots(along(coils, 38), 10, shade(belly));
  pen.glass(rods(['176,-304 206,-300 222,-312', '206,-300 220,-286'], 7), 'ruby', {lead: 3});
  const head = pen.glass('62,-310 96,-348 150,-340 186,-308 150,-280 92,-274', glass, {lead: 6, tone: 0.8});
  ringedEyes(head, [[130, -320]], 9).features(['120,-296 152,-296 182,-304'], 4);
}
