// Things blessed or carried on a saint's own day.
import {join, rod, soften, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, flicker, paned, slab} from '../../shared/ornaments.js';
import {eachSide, uprights} from '../../shared/scenery.js';

/** Saint Brigid's cross, with the origin at its woven square. */
export function rushCross(pen, {glass = 'blond', tie = 'green'}) {
  const quarters = range(4).map(i => pen.at(0, 0, {turn: i * 90}));
  for (const arm of quarters) {
    arm.glass('-14,0! -10,-128! -19,-172! 47,-172! 38,-128! 42,0!', glass, {
      ...paned('4,0 6,-128! 3,-176', '24,0 22,-128! 25,-176'),
      lead: 4.5,
    });
    arm.glass(slab(-14, -137, 56, 17, 6), tie, FINE);
  }
  for (const reach of [54, 36, 18])
    for (const arm of quarters)
      arm.glass(box(-reach, -reach, reach * 2 - 18, 18), glass, {lead: 3.5, tone: 1.3 - reach / 36});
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
