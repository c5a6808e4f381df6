// Candles, lamps and flames.
import {join, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, flicker, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function tongueOfFire(pen) {
  pen.glass('0,10 -50,-20 -50,-92! -28,-70! -18,-116 10,-160! 20,-112 34,-82! 52,-104! 54,-26', 'ruby', BRIGHT);
  flicker(pen, 0, 0, 1.3);
}

export function candle(pen, {glass = 'cream', holder}) {
  flicker(pen, 0, -128, 0.9);
  pen
    .glass(slab(-20, -124, 40, 196, 5), glass, {lead: 5, tone: -0.4})
    .wash(rods(['-14,-122 -14,-98', '0,-122 0,-82', '14,-122 14,-106'], 14), shade('white', 1));
  if (holder)
    pen.glass(
      symmetric('0,56 42,56! 14,82 22,102 14,122 56,152! 0,152'),
      'gold',
      paned('-40,82 40,82', '-40,122 40,122'),
    );
}

export function oilLamp(pen, {glass = 'orange', lit = true}) {
  if (lit) flicker(pen, 88, -26);
  pen.glass(hoop(-78, -10, 30, 13), glass, DEEP);
  pen
    .glass(
      '-72,0 -40,-30 20,-28 60,-16 104,-28! 84,14 28,42! 38,56! -38,56! -28,42!',
      glass,
      paned('-80,0 10,12 104,-10'),
    )
    .dots(along('-44,20 10,27 60,16', 18), 4, shade('cream'));
  pen.glass(oval(-10, -18, 24, 8), 'brown', FINE);
}

/** Hangs from the grip. */
export function lantern(pen, {glass = 'teal'}) {
  pen.glass(hoop(0, 14, 26, 10), glass, FINE);
  pen.glass(points('-62,80 62,80 50,196 -50,196'), 'light', paned('-38,76 -32,200', '38,76 32,200'));
  flicker(pen, 0, 186, 0.95);
  pen.glass(symmetric('0,36 20,38! 74,84! 0,84'), glass, BRIGHT).dots(points('-24,68 0,66 24,68'), 5, shade('light'));
  pen.glass(slab(-62, 192, 124, 22), glass, BRIGHT);
}

export function torch(pen) {
  pen.glass(taper('0,-90 0,90', 36, 18), 'brown', paned('0,-100 0,100'));
  tongueOfFire(pen.at(0, -112, {scale: 0.9}));
  pen.glass(points('-42,-116 42,-116 24,-74 -24,-74'), 'gold', paned('-14,-120 -8,-70', '14,-120 8,-70'));
}

export function menorah(pen, {glass = 'gold'}) {
  const branches = [50, 92, 134].map(radius => within(hoop(0, -200, radius, 16), box(-140, -200, 280, 140)));
  pen.glass(join(...branches, rod('0,-200 0,-20', 18), symmetric('0,-40 40,-26 66,0! 0,0')), glass, BRIGHT);
  range(7).forEach(i => {
    const cup = pen.at(i * 42 - 126, -200);
    flicker(cup, 0, -20, 0.6);
    cup.glass(points('-17,-18 17,-18 9,4 -9,4'), glass, FINE);
  });
}

/** The burst of light to lay behind a flame. */
export function torchGlare(pen, {glass = 'light'}) {
  pen.glass(star(0, 0, 180, 104, 9), 'sky', BRIGHT);
  pen.glass(star(0, 0, 142, 82, 9), glass, FINE);
}
