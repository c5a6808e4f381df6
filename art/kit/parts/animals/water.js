// Creatures of sea and river, facing right. Most have the origin at the centre.
import {grow, join, minus, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal} from '../../../engine/shapes.js';
import {eyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, hoop, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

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

/** Rises with its jaws open to the upper right. The origin is the middle of its body. */
export function gapingFish(pen, {glass = 'teal', fins = 'green'}) {
  pen
    .at(-262, -130, {turn: 6})
    .glass(
      '-22,30! -56,-24 -76,-124! -30,-96 0,-56! 30,-96 80,-124! 56,-24 22,30!',
      fins,
      paned('0,40 0,-70', '-6,40 -36,-40 -54,-120', '6,40 36,-40 56,-120'),
    );
  pen.glass('-10,-290! 130,-200 310,-90! 200,70 0,40!', 'wine', {
    cuts: ['-10,-170 100,-110 170,30', '0,-80 60,-40 90,40'],
    tone: x => x / 200 - 1,
    vary: 0,
  });
  pen.glass('50,20! 110,-44 190,-54 250,-76 270,-50! 170,50!', 'rose', BRIGHT).lines(['110,-14 170,-32 226,-44'], 5);
  for (const [x, y] of along('14,-262 44,-170 46,-60', 44)) pen.glass(oval(x + 6, y, 24, 16), 'white', FINE);
  const body = pen.glass(
    '-20,-296 26,-266 42,-150 40,-10! 130,4 230,-34 300,-100 326,-74 290,60 170,184 0,226 -160,190 -262,70 -288,-120! -240,-120! -212,-30 -170,-6! -172,-130 -118,-250',
    glass,
    {
      cuts: ['-180,-30 -90,10 -20,110 0,240', '-170,-10 -160,100 -110,230', '-200,-30 -290,50'],
      tone: 0.4,
      vary: 0.4,
      lead: 8,
    },
  );
  for (const [x, y] of points('-124,50 -110,110 -70,90 -66,160 -210,60 -196,116')) {
    body.lines([`${x - 14},${y - 16} ${x - 12},${y + 10} ${x + 16},${y + 14}`], 6, shade(glass, -1));
  }
  body.features(['-106,-140 -82,-172 -44,-178'], 8);
  pen.glass(
    '324,-60! 290,60 170,184 0,226! 40,150 150,84 256,24',
    'cream',
    paned('320,-30 250,66 150,122 10,200', '300,40 170,152 20,222'),
  );
  eyes(pen.glass(oval(-56, -116, 38), 'white', BRIGHT), [[-46, -124]], 22);
  pen.glass('40,70! 20,150 -70,206! -60,130 -20,70', fins, paned('20,60 -70,206', '30,70 -6,180'));
}
