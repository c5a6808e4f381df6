// Creatures of sea and river, facing right, with the origin at the centre.
import {grow, join, minus, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal} from '../../../engine/shapes.js';
import {eyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, hoop, paned, points} from '../../shared/ornaments.js';

/** `carries` may be "ring". */
export function fish(pen, {glass = 'sky', fins = 'teal', carries}) {
  pen.glass('-60,0! -122,-46! -108,0 -122,46!', fins, paned('-60,0 -120,0'));
  pen.glass('-36,-26! -22,-66! 36,-40! 20,36! -20,60! -24,26!', fins, DEEP);
  const body = pen.glass('-80,0! -20,-40 50,-38 104,0! 50,38 -20,38', glass, paned('48,-46 34,0 48,46'));
  eyes(body, [[68, -10]], 7).lines([
    '74,12 86,12 98,5',
    ...points('14,-16 14,14 -12,0 -34,-12 -34,12').map(([x, y]) => `${x},${y - 10} ${x - 8},${y} ${x},${y + 10}`),
  ]);
  if (carries === 'ring') pen.glass(hoop(114, 16, 22, 10), 'gold', FINE);
}

export function whale(pen, {glass = 'blue', open, spout = true}) {
  if (spout)
    ['90,-130 60,-216 0,-200', '90,-130 120,-216 180,-200', '90,-130 90,-210 90,-280'].forEach(line =>
      pen.glass(petal(line, 38), 'sky', FINE),
    );
  const outline =
    '250,0 210,-104 90,-140 -50,-92 -150,-20 -200,-40 -208,-84! -160,-112 -146,-164! -200,-152 -228,-122! -262,-146 -316,-144! -294,-100 -250,-80! -230,30 -120,112 60,134 200,98';
  const gape = '110,26! 270,-64! 270,84!';
  if (open) pen.glass(within(grow(outline, -10), gape), 'wine', BRIGHT);
  const body = open ? minus(outline, gape) : outline;
  eyes(
    pen.glass(
      body,
      glass,
      paned('-40,-110 -66,0 -40,140', '-140,-30 -160,30 -150,110', '-260,-78 -200,-84', '50,-150 24,-40 40,60'),
    ),
    [[116, -36]],
    14,
  )
    .lines(['94,-62 114,-70 136,-62'], 5)
    .dots(points('150,-96 176,-80 146,-76'), 5, shade('sky'));
  pen.glass(
    within(body, '-190,90! -40,62 90,30! 170,42 270,10! 240,160! -100,160!'),
    'white',
    paned('-60,100 110,86 250,52', '0,126 120,112 230,82'),
  );
  pen.glass('50,50! 24,116 -52,150! -40,96 -16,48', glass, DEEP);
}

export function crab(pen, {glass = 'ruby'}) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(
      rods(
        ['50,4 98,4! 118,34', '50,18 86,30! 98,62', '40,30 64,50! 68,76', '46,-14 86,-36 90,-60', '20,-30 24,-58'],
        13,
      ),
      glass,
      FINE,
    );
    side.glass('90,-48 62,-76 74,-116! 90,-82! 110,-114! 118,-74', glass, BRIGHT);
    eyes(side.glass(oval(24, -62, 14), 'white', FINE), [[23, -61]], 7);
  }
  pen
    .glass(oval(0, 2, 68, 44), glass, BRIGHT)
    .features(['-24,4 0,20 24,4'], 5)
    .dots(points('-40,-12 40,-12 0,-22'), 5, shade('orange', 1));
}

export function frog(pen, {glass = 'lime'}) {
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass(join('30,30 66,-6 90,8 72,56 36,62', rods(['60,60 102,54', '60,60 100,68'], 12)), glass, DEEP);
  pen.glass(oval(0, 18, 52, 48), glass, BRIGHT).wash(oval(0, 30, 28, 34), shade('light'));
  pen.glass(rods(bothSides(['38,14 30,64! 16,72', '30,64 44,74']), 13), glass, FINE);
  const head = pen.glass(join(oval(0, -26, 60, 35), oval(-30, -58, 21), oval(30, -58, 21)), glass, BRIGHT);
  eyes(head.dots(points('-30,-58 30,-58'), 14, shade('white')), points('-28,-58 28,-58'), 8).features(
    ['-38,-26 0,-8 38,-26'],
    5,
  );
}
