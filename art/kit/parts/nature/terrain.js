// Heights, rocks and caves. Ranges span the window from mid-horizon; the rest stand on their base.
import {grow, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {hill} from './fields-and-rivers.js';
import {palm} from './plants.js';

function peak(pen, glass, snow) {
  pen.glass(points('-230,60 -110,-110 -80,-124 0,-250 60,-168 84,-156 230,60'), glass, {
    cuts: ['0,-252 -14,-150 26,-80 -6,62', '-80,-126 -70,-40 -120,62', '84,-158 90,-50 140,62'].map(points),
    tone: x => 0.1 - x / 130,
    vary: 0.2,
  });
  if (snow)
    pen.glass(points('-80,-124 0,-250 60,-168 84,-156 100,-130 54,-138 30,-108 -4,-146 -40,-110 -50,-136'), snow, {
      cuts: ['0,-252 -4,-140'],
      tone: x => -x / 24,
      vary: 0,
      lead: 5,
    });
}

export function mountains(pen, {glass = 'violet', ground = 'green', snow}) {
  for (const [x, scale] of [
    [-70, 0.8],
    [110, 0.7],
    [-255, 1],
    [260, 1.1],
  ])
    peak(pen.at(x, 0, {scale}), glass, snow);
  hill(pen.at(0, 20), {glass: ground});
}

export function snowyPeaks(pen, {glass = 'grey', ground = 'white'}) {
  mountains(pen, {glass, ground, snow: 'white'});
}

export function mountain(pen, {glass = 'brown', snow}) {
  peak(pen.at(0, -60), glass, snow);
}

export function volcano(pen, {glass = 'chestnut', lava = 'orange', smoke = 'grey'}) {
  for (const [x, y, size] of [
    [20, -330, 46],
    [-6, -282, 28],
    [0, -244, 14],
  ])
    pen.glass(scallop(oval(x, y, size, size / 2), 18), smoke, {lead: 5, tone: 0.6});
  pen.glass(symmetric('0,-216 38,-224! 90,-110 190,0! 0,0'), glass, {
    cuts: bothSides(['14,-226 30,-100 70,4']),
    tone: x => 0.4 - x / 160,
    vary: 0.2,
  });
  pen.glass(
    '-38,-224! 0,-216 38,-224! 66,-150 52,-142 32,-172 22,-104 4,-104 -8,-166 -34,-136 -52,-142 -52,-180',
    lava,
    {lead: 5, tone: 0.4},
  );
}

export function dunes(pen, {glass = 'tan', shadow = 'orange'}) {
  for (const [y, flip] of [
    [0, false],
    [70, true],
    [190, false],
  ]) {
    const ridge = pen.at(0, y, {flip});
    ridge
      .glass(
        `-420,10! -330,-24 -240,-84! -60,-10 180,20 420,-10! 420,${420 - y}! -420,${420 - y}!`,
        x => (x < -230 ? shadow : glass),
        {
          cuts: ['-240,-88 -226,-24 -290,40 -424,100'],
          tone: 0.6 - y / 300,
          vary: 0.2,
        },
      )
      .lines(
        range(3).map(i => `${-190 - i * 24},${i * 24 - 14} -110,${i * 24 + 14} -20,${i * 24 + 22}`),
        3,
        undefined,
        0.3,
      );
  }
}

export function cliff(pen, {glass = 'grey', top = 'green'}) {
  pen.glass(points('-130,-330 96,-320 78,-240 106,-190 90,-120 126,-60 136,0 -130,0'), glass, {
    cuts: [
      '-50,-335 -30,-220 -60,-120 -36,4',
      '34,-330 20,-200 50,-110 40,4',
      '-134,-200 -30,-220 20,-200 108,-190',
      '-134,-90 -60,-120 50,-110 92,-120',
    ].map(points),
    tone: x => -x / 180,
    vary: 0.4,
  });
  pen.glass('-130,-362! 0,-360 84,-344 108,-312! 50,-304 10,-316 -50,-300 -130,-310!', top, {lead: 6, tone: 0.4});
}

export function caveMouth(pen, {glass = 'brown', inside = 'black', moss = 'green'}) {
  pen.glass(points('-190,0 -184,-120 -140,-230 -70,-290 30,-304 130,-244 178,-140 196,0'), glass, {
    cuts: [
      '-188,-120 -140,-90 -150,4',
      '-144,-232 -116,-170 -140,-90',
      '-72,-294 -30,-246 -116,-170',
      '-30,-246 60,-236 132,-248',
      '60,-236 134,-150 182,-140',
      '134,-150 156,-60 136,4',
    ].map(points),
    tone: 0.2,
  });
  pen.glass(
    points(
      '-120,0 -100,-60 -112,-116 -70,-186 -52,-160 -34,-208 6,-218 24,-176 44,-204 80,-178 112,-104 100,-56 122,0',
    ),
    inside,
    {cuts: ['-70,4 -54,-100 10,-140 62,-80 70,4'], tone: (x, y) => (y > -90 ? -1 : -0.4), vary: 0},
  );
  for (const [x, y] of points('-96,-262 84,-270 -160,-14'))
    pen.glass(scallop(oval(x, y, 30, 7), 12), moss, {lead: 4.5, tone: 0.4});
}

export function rocks(pen, {glass = 'grey'}) {
  for (const [x, scale] of [
    [0, 1],
    [-70, 0.58],
    [72, 0.46],
  ])
    pen.at(x, 0, {scale}).glass(points('-72,0 -76,-50 -36,-110 28,-118 70,-64 76,0'), glass, {
      cuts: ['-78,-50 6,-68 28,-120', '6,-68 30,2'].map(points),
      tone: (u, v) => -0.5 - v / 90 - u / 90,
      vary: 0.1,
    });
}

export function island(pen, {glass = 'green', sand = 'tan'}) {
  pen.glass('-160,0! -110,-30 110,-30 160,0! 0,12', sand, {lead: 5, tone: 0.6});
  pen.glass('-120,-22! -60,-90 -10,-84 50,-60 120,-22! 0,-14', glass, {
    cuts: ['0,-90 -20,-46 -60,-10'],
    lead: 5,
    tone: 0.3,
  });
  palm(pen.at(50, -34, {scale: 0.5, turn: 8}));
}

const CRAG = points(
  '-280,0 -290,-600 -150,-800 10,-860 120,-820 146,-730 190,-690 196,-540 226,-470 208,-320 236,-200 214,-110 240,0',
);
const MOUTH = points(
  '-170,0 -160,-300 -120,-560 -70,-650 10,-700 84,-660 112,-570 148,-480 136,-330 164,-210 146,-110 166,0',
);

export function boulderCave(pen, {glass = 'brown', rim = 'tan', inside = 'umber'}) {
  pen.glass(CRAG, glass, {cuts: spokes(0, -420, 0, 600, 18), tone: 0.3});
  pen.glass(grow(MOUTH, 38), rim, {cuts: spokes(0, -400, 0, 600, 16, 0.5), tone: -0.3});
  pen.glass(MOUTH, inside, {cuts: ['-110,60 -110,-340 0,-560 90,-340 96,60'], tone: -0.1, vary: 0.4});
}

export function sawtoothRidge(pen, {glass = 'grey', scrub = 'green'}) {
  pen.glass(
    points('-190,0 -112,-230 -90,-196 -58,-290 -34,-244 0,-336 34,-252 60,-296 88,-204 110,-232 190,0'),
    glass,
    paned('-58,-290 -70,-180! -46,-120! -70,4', '0,-336 -10,-220! 14,-160! -4,4', '60,-296 50,-190! 78,-120! 66,4'),
  );
  pen
    .glass(points('-170,0 -84,-150 -52,-108 -8,-186 36,-112 66,-146 160,0'), 'violet', {
      ...paned('-8,-186 -18,-100! 8,4', '-84,-150 -76,4'),
      tone: 0.7,
    })
    .lines(['4,-130 26,-84', '-60,-84 -44,-52'], 5, shade(glass, 1));
  for (const [x, y] of points('-70,-22 10,-18')) pen.glass(scallop(oval(x, y, 40, 16), 13), scrub, FINE);
}

/** The loaf-sized stone that he offers. */
export function desertStone(pen, {glass = 'grey'}) {
  pen
    .glass(grow(points('-76,-16 -70,-66 -24,-100 42,-94 80,-50 66,-10 -10,-6'), 8), glass, {
      cuts: ['-84,-70 -10,-54! 48,-106', '-10,-54 8,6'],
      tone: (x, y) => -0.7 - y / 60 - x / 120,
      vary: 0,
    })
    .dots(points('-50,-34 -32,-24 -20,-78 36,-40 52,-54 44,-26'), 3.5, shade('black'), 0.6);
}
