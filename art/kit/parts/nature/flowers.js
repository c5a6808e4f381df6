// Single flowers, posies and armfuls.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, polar, range, spokes, symmetric} from '../../../engine/shapes.js';
import {FINE, HEART, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {inTurn} from '../../shared/scenery.js';
import {crossScoredLoaf} from '../things/bread.js';
import {daisy, leaf, rose} from './plants.js';

export function longStemmedRose(pen, {glass = 'ruby'}, drawPart) {
  pen.glass(rod('2,60 -3,-60 0,-190', 13), 'green', FINE);
  drawPart(pen, {part: 'leaf', at: [-2, -56], turn: -56, scale: 1.15});
  drawPart(pen, {part: 'leaf', at: [0, -76], turn: 56, scale: 1.15});
  drawPart(pen, {part: 'rose', at: [0, -206], scale: 1.8, glass});
}

function violetBloom(pen, glass) {
  [-34, 34, -104, 104, 180].forEach((turn, i) =>
    pen
      .at(0, 0, {turn})
      .glass(oval(0, -31, 22, 29), glass, {lead: 4, tone: i < 2 ? 0.1 : 0.9})
      .lines(['0,-8 0,-38', '-4,-8 -10,-30', '4,-8 10,-30'], 3, shade('white')),
  );
  pen.glass(oval(0, 0, 10), 'gold', {lead: 3});
}

export function threeViolets(pen, {glass = 'violet'}) {
  const blooms = points('-60,-150 62,-144 2,-238');
  blooms.forEach(([x, y]) => pen.glass(rod(`${-x / 8},56 ${x / 7},-50 ${x},${y}`, 10), 'lime', FINE));
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .at(42, -64, {scale: 0.46, turn: -112})
      .glass(HEART, 'green', {tone: 0.6})
      .lines(['0,-40 0,70', '0,-10 44,-30', '0,-10 -44,-30'], 7);
  blooms.forEach(([x, y]) => violetBloom(pen.at(x, y, {turn: x / 4}), glass));
}

/** The cross gentian, whose flowers have four petals. */
export function crossGentian(pen, {glass = 'blue'}) {
  pen.glass(rod('0,60 2,-80 0,-230', 13), 'lime', FINE);
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(rod('0,-110 26,-130 54,-176', 9), 'lime', FINE);
    ['0,-40 46,-62 92,-54', '0,-80 42,-108 88,-108'].forEach(rib =>
      side.glass(petal(rib, 32), 'green', FINE).lines([rib]),
    );
  }
  points('-56,-178 56,-178 0,-256').forEach(([x, y]) => {
    [45, 135, 225, 315].forEach(angle =>
      pen
        .glass(petal(`${x},${y} ${polar(x, y, 60, angle + x / 3)}`, 42), glass, {lead: 4, tone: 0.7})
        .lines([`${x},${y} ${polar(x, y, 42, angle + x / 3)}`], 7, shade('sky', 1)),
    );
    pen.glass(oval(x, y, 10), 'white', {lead: 3});
  });
}

/** A fold of a cloak, held up by its corners and heaped with roses. */
export function cloakfulOfRoses(pen, {glass = 'blue', blooms = ['ruby', 'rose', 'white']}) {
  [-70, -38, 38, 70].forEach(turn => leaf(pen.at(turn * 1.9, -56, {turn}), {glass: 'lime'}));
  pen.glass(oval(0, -26, 150, 60), 'green', FINE);
  points('-76,-72 0,-86 76,-72 -118,-26 118,-26 -42,-6 42,-6').forEach(([x, y], i) =>
    rose(pen.at(x, y, {turn: i * 40, scale: 1.04}), {glass: inTurn(blooms, i)}),
  );
  pen.glass(
    '-176,-26! -100,26 0,44 100,26 176,-26! 134,86 0,140 -134,86',
    glass,
    paned('-180,-26 -96,58 0,80 96,58 180,-26', '-180,-10 -104,84 0,112 104,84 180,-10'),
  );
  pen.glass(rod('-174,-24 -100,26 0,44 100,26 174,-24', 17), 'gold', FINE);
}

function openLily(pen) {
  for (const turn of [60, 180, 300, 0, 120, 240]) {
    pen
      .at(0, 0, {turn})
      .glass(petal('0,4 0,-34 5,-68', 36), 'white', {lead: 3.5, tone: turn % 120 ? 0 : 1})
      .lines(['0,-14 1,-50'], 2.5, shade('lime', 0.4));
  }
  pen.glass(rods(spokes(0, 0, 0, 17, 5), 8), 'gold', {lead: 1.5, tone: 0.4}).dots(
    range(5).map(i => polar(0, 0, 17, i * 72)),
    5,
    shade('orange'),
  );
}

/** Open lilies in a bunch, gripped by the stems. */
export function lilySheaf(pen) {
  const heads = points('0,-250 -62,-162 60,-150');
  pen.glass(
    rods(
      heads.map(([x, y]) => `${-x / 5},70 0,-10 ${x},${y}`),
      12,
    ),
    'green',
    FINE,
  );
  [-58, 60, -20, 22].forEach(turn => leaf(pen.at(0, -34, {turn, scale: 1.15}), {glass: 'lime'}));
  heads.forEach(([x, y]) => openLily(pen.at(x, y, {turn: x / 3})));
}

/** A round bunch tied with a ribbon, gripped by the stems. */
export function tiedPosy(pen, {glass = 'sky', blooms = ['rose', 'white', 'gold', 'white', 'rose', 'ruby']}) {
  pen.glass(rods(['-22,70 0,-20 40,-100', '0,74 0,-100', '22,70 0,-20 -40,-100'], 13), 'green', FINE);
  range(7).forEach(i => leaf(pen.at(...polar(0, -150, 58, i * 45 - 135), {turn: i * 45 - 135}), {glass: 'lime'}));
  [...range(5).map(i => polar(0, -150, 60, i * 72)), [0, -150]].forEach(([x, y], i) =>
    rose(pen.at(x, y, {scale: 0.86}), {glass: inTurn(blooms, i)}),
  );
  pen.glass('0,-40! 50,-60! 50,-14! 0,-30! -50,-14! -50,-60!', glass, FINE);
}

/** A skirt or apron held up by its corners, with bread among roses or `daisies`. The origin is the middle of the hem. */
export function gatheredFlowers(pen, {glass = 'white', trim = 'gold', blooms = ['ruby', 'rose'], daisies = false}) {
  pen.glass(oval(0, -6, 136, 40), glass, {lead: 5, tone: -0.9});
  [-72, -22, 22, 72].forEach(turn => leaf(pen.at(...polar(0, -4, 84, turn), {turn}), {glass: 'lime'}));
  points('-62,-68 0,-80 62,-68 -92,-14 92,-14').forEach(([x, y], i) => {
    const bloom = {glass: inTurn(blooms, i)};
    if (daisies) daisy(pen.at(x, y, {scale: 1.4, turn: i * 17}), bloom);
    else rose(pen.at(x, y, {scale: 0.95, turn: i * 31}), bloom);
  });
  crossScoredLoaf(pen.at(0, -6), {glass: 'tan'});
  pen.glass(
    symmetric('0,40 80,24 140,-14! 128,70 70,128 0,140'),
    glass,
    paned('-140,-10 -84,56 0,76 84,56 140,-10', '-140,-10 -92,84 0,110 92,84 140,-10'),
  );
  const hem = bothSides(['0,40 80,24 138,-12']);
  pen.glass(join(...hem.map(line => rod(line, 16))), trim, FINE).dots(
    hem.flatMap(line => along(line, 22)),
    3.5,
    shade('white'),
  );
}

/** Hangs from the base of the neck, which is its origin. */
export function flowerLei(pen, {glass = ['rose', 'white', 'gold']}) {
  const places = points('-70,8 70,8 -80,50 80,50 -76,94 76,94 -62,136 62,136 -36,170 36,170 0,188');
  places.forEach(([x, y]) => leaf(pen.at(x, y, {scale: 0.62, turn: 180 - x}), {glass: 'lime'}));
  places.forEach(([x, y], i) => {
    const petals = range(5).map(k => oval(...polar(x, y, 16, k * 72 + i * 25), 13));
    pen
      .glass(join(oval(x, y, 12), ...petals), inTurn(glass, Math.floor(i / 2)), FINE)
      .dots([[x, y]], 7, shade('orange'));
  });
}

/** An apron gathered up by its corners and full of flowers, centred between them. */
export function apronOfFlowers(pen, {glass = 'white'}) {
  pen.glass(symmetric('0,-50 84,-50! 150,0! 0,60'), glass, {lead: 5, tone: -0.8});
  points('-104,-24 -56,-62 0,-74 56,-62 104,-24').forEach(([x, y]) =>
    leaf(pen.at(x, y, {turn: x / 2, scale: 0.9}), {}),
  );
  rose(pen.at(-44, -52, {scale: 0.9}), {glass: 'rose'});
  rose(pen.at(42, -54, {scale: 0.9}), {glass: 'gold'});
  rose(pen.at(-96, 0, {scale: 0.9}), {glass: 'orange'});
  rose(pen.at(96, 0, {scale: 0.9}), {glass: 'rose'});
  pen
    .glass(symmetric('0,44 84,32 152,-8! 134,64 76,122 0,138'), glass, paned('-150,10 -80,72 0,88 80,72 150,10'))
    .dots(along('-116,66 -66,106 0,118 66,106 116,66', 22), 4, shade('blue'));
  rose(pen.at(0, 6), {glass: 'ruby'});
  points('-54,20 56,20 0,-78').forEach(([x, y]) => daisy(pen.at(x, y), {}));
}

/** `through` is the curve that the garland hangs along. */
export function weddingGarland(pen, {through = '-200,-40 0,40 200,-40'}) {
  pen.glass(rod(through, 14), 'forest', FINE);
  along(through, 30).forEach(([x, y], i) =>
    [40, 140].forEach(turn =>
      pen.at(x, y, {turn}).glass(petal('0,0 0,-24 0,-48', 22), inTurn(['green', 'lime'], i), FINE),
    ),
  );
  along(through, 64).forEach(([x, y], i) =>
    i % 2 ? daisy(pen.at(x, y, {scale: 0.8}), {}) : rose(pen.at(x, y, {scale: 0.56}), {glass: 'rose'}),
  );
}
