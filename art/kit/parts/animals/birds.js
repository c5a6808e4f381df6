// Birds, facing right. All but `bird` and `dove` stand on the origin.
import {join, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {oval, petal, range, symmetric, taper} from '../../../engine/shapes.js';
import {birdLegs, eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function bird(pen, {glass = 'sky', breast = 'orange'}) {
  [-4, 10].forEach(x => pen.glass(rod(`${x},26 ${x + 2},44`, 6), 'gold', {lead: 3}));
  pen.glass('-26,0! -88,8! -78,18! -84,30! -20,22!', glass, {lead: 4.5, tone: -0.5});
  pen.glass('44,-38! 66,-29! 44,-22!', 'gold', {lead: 3.5});
  eyes(pen.glass('-44,8! -8,-18 6,-42 28,-50 46,-34 46,-6 32,22 0,32', glass, {lead: 5, tone: 0.3}), [[31, -33]], 4.5);
  pen.glass('46,-22! 45,-2 32,22 0,32 -20,25! 10,4 24,-18', breast, {lead: 3.5, tone: 0.5});
  pen
    .glass('14,-10 4,14 -24,20 -56,12! -24,-8 -2,-18', glass, {lead: 4, tone: -0.4})
    .lines(['0,-4 -18,6 -42,11', '2,6 -12,13 -28,16'], 2.4, LEAD);
}

export function dove(pen, {glass = 'white', branch}) {
  const wing = '22,-6! 20,-44 -6,-82 -58,-112! -60,-90 -48,-78! -62,-72 -46,-54! -56,-44 -38,-32! -42,-18 -20,-2!';
  pen.at(22, 0, {turn: 38, scale: 0.85}).glass(wing, glass, {lead: 5, tone: -0.6});
  pen
    .glass('-30,4! -102,0! -96,16! -104,28! -90,34! -88,50! -24,24!', glass, {lead: 5, tone: -0.2})
    .lines(['-44,14 -92,16', '-44,20 -86,34'], 2.4);
  if (branch) {
    pen.glass(rod('76,-20 96,4 100,36', 4), 'green', {lead: 3});
    [
      [86, -8, 70],
      [96, 10, 220],
      [98, 14, 110],
      [100, 32, 170],
    ].forEach(([x, y, turn]) => pen.at(x, y, {turn}).glass(petal('0,0 2,-18 0,-36', 15), 'lime', {lead: 3}));
  }
  pen.glass('66,-27! 88,-18! 66,-12!', 'orange', {lead: 3.5});
  eyes(
    pen.glass('-52,12! -6,-8 24,-16 42,-36 62,-34 69,-16 56,12 24,34 -14,32', glass, {lead: 5, tone: 0.7}),
    [[55, -22]],
    4,
  );
  pen
    .glass(wing, glass, {lead: 5, tone: 0.5})
    .lines(['4,-50 -22,-68 -48,-78', '4,-34 -20,-48 -46,-54', '2,-18 -16,-28 -38,-32'], 2.6);
}

function foldedWing(pen, glass) {
  pen
    .glass('36,-8 20,24 -24,30 -74,14! -30,-14 8,-28', glass, {...paned('24,-6 -20,10 -76,14'), tone: -0.3})
    .lines(['14,14 -8,22 -34,22', '10,-16 -12,-8 -34,2']);
}

function darkBird(pen, beak) {
  birdLegs(pen, 44, beak);
  pen.glass(points('-36,-84 -126,-38 -108,-22 -20,-50'), 'black', paned('-30,-68 -122,-28'));
  pen.glass('62,-152! 92,-146 116,-130! 62,-122!', beak, FINE).lines(['66,-134 110,-131']);
  ringedEyes(
    pen.glass('-60,-60! -6,-116 14,-152 46,-164 70,-140 62,-96 40,-50 -4,-36', 'black', {lead: 5.5, tone: 0.9}),
    [[46, -141]],
  );
  foldedWing(pen.at(-4, -82, {turn: -20}), 'night');
}

/** `carries` may be "bread". */
export function raven(pen, {carries}) {
  darkBird(pen, 'grey');
  if (carries === 'bread')
    pen.glass(oval(112, -114, 28, 19), 'tan', FINE).lines(['98,-124 104,-108', '114,-127 120,-110'], 4);
}

export function eagle(pen, {glass = 'brown'}) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    range(6).forEach(i =>
      side.glass(petal(`20,-110 ${74 + i * 4},${-92 - i * 18} ${112 + i * 14},${-56 - i * 36}`, 38), glass, {
        lead: 4.5,
        tone: i % 2 ? 0.5 : -0.2,
      }),
    );
    side.glass('20,-150! 70,-176 122,-204! 96,-140 30,-90!', glass, BRIGHT);
    side.glass(points('0,-60 22,-60 42,-14 0,-6'), 'tan', FINE);
    side.glass(rods(['20,-50 24,-14! 10,-2', '24,-14 25,0', '24,-14 40,-3'], 10), 'gold', FINE);
  }
  pen
    .glass(oval(0, -104, 42, 64), glass, BRIGHT)
    .lines(points('-16,-104 16,-104 0,-78').map(([x, y]) => `${x - 10},${y} ${x},${y + 10} ${x + 10},${y}`));
  eyes(
    pen.glass('-34,-134! -28,-190 4,-214 36,-198 32,-166 34,-134! 16,-144! 0,-126! -16,-144!', 'tan', BRIGHT),
    [[14, -190]],
    6,
  );
  pen.glass('32,-198! 58,-192 64,-166! 50,-175 28,-174!', 'gold', FINE);
}

export function goose(pen, {glass = 'white'}) {
  birdLegs(pen, 50, 'orange');
  pen.glass('76,-220! 118,-200! 76,-192!', 'orange', FINE);
  eyes(
    pen.glass(
      soften(
        join(
          '-104,-122! -40,-116 30,-122 68,-90 40,-44 -40,-44',
          taper('42,-90 48,-150 50,-206', 46, 30),
          oval(58, -208, 27, 22),
        ),
        12,
      ),
      glass,
      BRIGHT,
    ),
    [[63, -213]],
  );
  foldedWing(pen.at(-6, -88, {turn: 10}), glass);
}

function fowl(pen, glass, hackle, comb) {
  birdLegs(pen, 46);
  pen.glass(
    join(...points('30,-170 46,-178 61,-170').map(([x, y]) => oval(x, y, 10, comb)), oval(68, -122, 9, comb * 0.8)),
    'ruby',
    FINE,
  );
  pen.glass(points('66,-154 94,-142 66,-132'), 'gold', FINE);
  pen.glass('-76,-130! -30,-108 20,-120 64,-104 52,-54 0,-34 -58,-62', glass, BRIGHT);
  eyes(pen.glass('6,-108! 20,-150 46,-168 70,-150 64,-122 68,-94! 50,-102! 40,-88! 28,-104!', hackle, FINE), [
    [52, -147],
  ]);
  foldedWing(pen.at(0, -76, {scale: 0.72, turn: 12}), glass);
}

export function cockerel(pen, {glass = 'orange'}) {
  [
    '-50,-80 -104,-98 -128,-46',
    '-50,-90 -108,-134 -150,-92',
    '-50,-96 -92,-166 -146,-146',
    '-46,-100 -60,-176 -112,-200',
  ].forEach((line, i) => pen.glass(petal(line, 30), i % 2 ? 'green' : 'blue', FINE));
  fowl(pen, glass, 'gold', 22);
}

export function hen(pen, {glass = 'brown'}) {
  ['-46,-80 -80,-100 -104,-124', '-44,-90 -66,-124 -76,-160'].forEach(line => pen.glass(petal(line, 34), glass, DEEP));
  fowl(pen, glass, 'tan', 12);
}

export function owl(pen, {glass = 'brown'}) {
  birdLegs(pen, 24);
  pen.glass(symmetric('0,-176 30,-176! 58,-198! 60,-150 62,-80 40,-26 0,-16'), glass, BRIGHT);
  pen
    .glass(oval(0, -62, 36, 43), 'tan', FINE)
    .lines(points('-14,-76 14,-76 0,-58 -14,-42 14,-42').map(([x, y]) => `${x - 7},${y} ${x},${y + 7} ${x + 7},${y}`));
  for (const side of [-1, 1]) {
    pen.glass(petal(`${side * 54},-120 ${side * 56},-72 ${side * 40},-20`, 34), glass, DEEP);
    eyes(
      pen.glass(oval(side * 27, -136, 28), 'cream', FINE).dots([[side * 26, -136]], 17, shade('gold')),
      [[side * 26, -136]],
      11,
    );
  }
  pen.glass(points('0,-128 10,-116 0,-98 -10,-116'), 'orange', FINE);
}

export function quail(pen, {glass = 'tan'}) {
  birdLegs(pen, 26);
  pen.glass(points('60,-108 82,-97 60,-90'), 'grey', FINE);
  eyes(
    pen
      .glass('-76,-42! -40,-88 8,-98 36,-122 64,-104 60,-62 30,-22 -26,-20', glass, BRIGHT)
      .lines(['60,-112 36,-110 22,-92'], 7, shade('brown')),
    [[48, -99]],
    4.5,
  ).dots(points('46,-70 36,-54 48,-54 28,-38 10,-30'), 3.5);
  foldedWing(pen.at(-10, -62, {scale: 0.74}), 'brown');
}

export function curiousOstrich(pen, {glass = 'black', plumes = 'white'}) {
  for (const x of [-26, 30]) {
    const shank = taper(`${x},-220 ${x - 14},-120! ${x},-12`, 34, 14);
    pen.glass(join(shank, oval(x - 14, -120, 17), rod(`${x},-9 ${x + 36},-8`, 17)), 'rose', {lead: 5, tone: 0.9});
  }
  for (const feather of [
    '-70,-280 -112,-316 -112,-374',
    '-70,-270 -124,-290 -150,-336',
    '-70,-260 -120,-256 -158,-282',
  ])
    pen.glass(petal(feather, 42), plumes, FINE).lines([feather], 2.5, shade('steel', -0.5));
  pen.glass(scallop(oval(0, -262, 88, 62), 17), glass, paned('20,-350 44,-260 24,-170', '-110,-240 -40,-212 40,-226'));
  for (const y of [-228, -252, -278]) pen.glass(petal(`26,-278 -24,${y - 4} -84,${y}`, 34), plumes, FINE);
  pen.glass('74,-552! 116,-544 136,-528! 114,-514 74,-510!', 'orange', BRIGHT).features(['88,-528 130,-528'], 3);
  const head = pen.glass(join(taper('58,-310 64,-380 44,-460 48,-530', 46, 32), oval(54, -540, 44, 38)), 'rose', {
    lead: 5.5,
    tone: 1,
  });
  ringedEyes(head, [[60, -546]], 10)
    .features(['50,-560 42,-570', '60,-562 58,-574', '69,-560 74,-570'], 3)
    .lines(['40,-470 44,-454', '52,-428 56,-412', '62,-388 64,-372'], 3, shade('rose', -1));
  pen.glass(scallop(oval(58, -322, 26, 8), 12), plumes, FINE);
}

export function fluffyChick(pen, {glass = 'gold'}) {
  pen.glass(rods(['-12,-26 -12,-4! 2,-4', '14,-26 14,-4! 28,-4'], 8), 'orange', {lead: 3});
  pen.glass(points('46,-104 72,-92 46,-82'), 'orange', FINE);
  const down = join(oval(0, -50, 44, 34), oval(22, -94, 30), petal('-20,-44 -44,-58 -58,-80', 28));
  pen
    .glass(soften(down, 8), glass, {lead: 5, tone: 0.9})
    .feature(oval(32, -99, 5.5), LEAD)
    .dots([[34, -101]], 1.8, shade('white', 1));
  pen.glass('14,-58 -6,-64 -28,-60! -14,-38 8,-40', glass, {lead: 3.5, tone: -0.1});
}

/** A drake afloat; the origin is on the waterline. */
export function eiderDuck(pen) {
  pen.glass('-108,-66! -60,-54 40,-50! 50,0! -56,0! -88,-26', 'black', BRIGHT);
  pen.glass('78,-124! 128,-88! 76,-88!', 'gold', FINE);
  const front = pen
    .glass('-76,-56! -30,-76 20,-70! 18,-112 50,-140 82,-122 82,-92 68,-76! 82,-38 60,0! 14,0! -6,-30', 'white', BRIGHT)
    .wash(oval(24, -96, 20, 20), shade('lime', 0.6))
    .wash('10,-116! 30,-150! 100,-150! 90,-104! 56,-104', shade('black', -0.6))
    .lines(['-50,-56 -16,-56 14,-44', '-24,-44 0,-38 16,-28'], 3, shade('steel', -0.5));
  ringedEyes(front, [[62, -114]], 5);
}
