// Rosaries, medals and other sacramentals.
import {join, minus, rod, soften, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, polar, range, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, flicker, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, uprights} from '../../shared/scenery.js';

/** Hangs from the grip. */
export function rosary(pen, {glass = 'sky'}) {
  beads(
    pen,
    [...along('0,150 -44,96 -40,26 0,-4 40,26 44,96 0,150', 19), [0, 172], [0, 190]],
    9.5,
    glass,
    glass,
    glass,
    glass,
    glass,
    'white',
  );
  beads(pen, [[0, 150]], 13, 'gold');
  crosslet(pen, 0, 232, 0.82);
}

export function medal(pen, {glass = 'gold', field = 'blue'}) {
  pen.glass(hoop(0, -98, 18, 10), glass, FINE);
  pen.glass(oval(0, 0, 70, 90), glass, BRIGHT).dots(along(oval(0, 0, 61, 81), 37), 4, shade('brown'));
  pen.glass(oval(0, 0, 52, 72), field, FINE);
  beads(pen, [[0, -38]], 24, 'light');
  pen.glass(symmetric('0,-54 15,-42 20,-14 36,18! 22,24! 22,60! 0,62'), 'sky', FINE);
  pen.glass(points('-7,-24 7,-24 12,60 -12,60'), 'white', {lead: 2.5});
  beads(pen, [[0, -35]], 10, 'cream');
}

function iconFace(pen, skin) {
  pen
    .glass(symmetric('0,-31 24,-16 22,14 0,31'), skin, {lead: 3, tone: 0.4})
    .wash(symmetric('0,-23 16,-16 26,0! 30,-36! 0,-36'), shade('chestnut'))
    .features(bothSides(['5,-1 11,2 17,-1', '4,-8 11,-10 18,-7']), 2.4)
    .lines(['1,-2 3,9 -2,11'], 1.8)
    .features(['-6,17 0,20 6,17'], 3.5, shade('ruby'));
}

export function marianIcon(pen, {glass = 'blue', skin = 'skinOlive'}) {
  pen
    .glass(slab(-92, -116, 184, 232), 'ruby', BRIGHT)
    .dots(along([...box(-83, -107, 166, 214), [-83, -107]], 20), 3.5, shade('light'));
  pen.glass(box(-74, -98, 148, 196), 'gold', DEEP);
  beads(pen, [[-10, -36]], 56, 'light');
  pen
    .glass('-72,98! -64,32 -44,6! -46,-44 -10,-74 26,-44 28,4! 54,30 66,98!', glass, paned('-36,-10 -24,30 6,60'))
    .wash(star(-46, 44, 12, 4, 4), shade('light'))
    .wash(oval(-10, -28, 31, 38), shade('gold'));
  iconFace(pen.at(-10, -28, {turn: 14}), skin);
  beads(pen, [[32, 16]], 30, 'light');
  pen.glass('-12,90! 10,50 34,34 58,52 58,92!', 'white', FINE).lines(['16,48 34,66 56,72'], 8, shade('gold'));
  iconFace(pen.at(32, 16, {scale: 0.72, turn: -14}), skin);
  pen.glass(petal('-16,82 10,82 38,78', 18), skin, {lead: 3});
}

export function handbell(pen, {glass = 'gold'}) {
  pen.glass(join(rod('0,-20 0,50', 18), oval(0, -26, 17, 26)), 'brown', BRIGHT);
  beads(pen, [[10, 164]], 16, 'brown');
  pen
    .glass(symmetric('0,40 36,56 48,108 72,154! 0,158'), glass, paned('-80,128 0,134 80,128'))
    .lines(['-18,60 -28,84 -32,116'], 9, shade('white'));
}

/** `cushion` names the glass of a cushion beneath. */
export function crownOfThorns(pen, {cushion}) {
  if (cushion)
    pen
      .glass(symmetric('0,10 128,0! 120,40 132,80! 0,80'), cushion, BRIGHT)
      .dots(along('-116,68 116,68', 16), 4, shade('gold'));
  for (const twist of [-11, 11]) {
    const stem = range(73)
      .map(i => polar(0, 0, 88 + twist * Math.sin((i * Math.PI) / 7.2), i * 5))
      .map(([x, y]) => [x, y * 0.66]);
    pen.glass(
      join(rod(stem, 11), ...along(stem, 58).map(([x, y]) => star(x, y, 22, 5, 3))),
      twist > 0 ? 'tan' : 'brown',
      {lead: 3.5},
    );
  }
}

/** Saint Blaise's candles, with the origin just under the knot. */
export function crossedCandles(pen, {glass = 'cream', ribbon = 'ruby'}) {
  const knot = pen.at(0, -50);
  eachSide(knot, side => {
    flicker(side, 74, -152, 0.9);
    side
      .at(0, 0, {turn: 26})
      .glass(slab(-18, -166, 36, 290, 5), glass, BRIGHT)
      .lines(['-8,-170 -8,-128', '7,-170 7,-108'], 10, shade('tan', 0.6));
  });
  eachSide(knot, side => side.glass('0,0! 34,-28 56,-14 52,16 30,18', ribbon, FINE).lines(['10,0 42,-4']));
  knot.glass(oval(0, 0, 15), ribbon, FINE);
}

/** Saint Agatha's veil, held out like a shelter. Lay it behind a veiled figure, with the origin at the neck. */
export function shelteringVeil(pen, {glass = 'ruby', trim = 'gold'}) {
  const hem = '70,-190 130,-90 196,-46 262,-30! 272,110 292,240 276,350! 220,368 170,352 100,380';
  pen.glass(
    `0,-200! ${hem}! 0,380!`,
    glass,
    paned('60,-120 150,10 262,-24', '258,-24 236,170 222,374', '254,-24 186,150 150,366'),
  );
  pen.glass(rod(hem, 20), trim, FINE).dots(along(hem, 22), 4, shade(glass, -0.5));
}

/** Saint Walburga's oil. */
export function oilPhial(pen, {glass = 'sky', oil = 'gold'}) {
  const flask = soften(join(oval(0, 34, 76), box(-20, -92, 40, 80)), 22);
  crosslet(pen, 0, -150, 0.62);
  pen.glass(slab(-17, -126, 34, 36), 'ruby', FINE);
  pen.glass(flask, glass, {lead: 5.5, tone: 1});
  pen
    .glass(within(oval(0, 34, 65), '-80,0! -30,-8 30,6 80,-2! 80,120! -80,120!'), oil, {lead: 3, tone: 0.1})
    .wash(petal('-50,16 -48,50 -28,78', 12), shade('white', 1), 0.9);
  pen.glass(symmetric('0,16 18,48 20,68 0,82'), 'white', {lead: 3, tone: 1});
  pen.glass(slab(-31, -100, 62, 18), 'gold', FINE);
  pen.glass(slab(-44, 102, 88, 18), 'gold', {...FINE, cuts: uprights([-16, 16])});
}

export function crossBracelet(pen, {glass = 'gold', enamel = 'ruby'}) {
  pen.glass(minus(oval(0, -8, 104, 76), oval(0, 2, 84, 56)), glass, DEEP);
  pen.glass('-104,-14! -72,20 0,36 72,20 104,-14! 104,28 72,68 0,84 -72,68 -104,28', glass, BRIGHT);
  beads(pen, points('-66,46 -90,24 66,46 90,24'), 10, 'teal', 'white');
  pen.glass(oval(0, 54, 48), glass, BRIGHT);
  pen.glass(oval(0, 54, 37), enamel, {lead: 4});
  crosslet(pen, 0, 54, 0.72, 'white');
}

export function relicCushion(pen, {glass = 'ruby', trim = 'gold'}) {
  for (const tassel of bothSides(['112,-72 150,-50', '132,70 158,108'])) pen.glass(petal(tassel, 22), trim, FINE);
  pen.glass(symmetric('0,-76 118,-80! 122,0 140,78! 0,84'), trim, BRIGHT);
  pen.glass(symmetric('0,-64 106,-67! 110,0 123,66! 0,71'), glass, {lead: 3.5});
}
