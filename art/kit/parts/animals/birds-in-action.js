// Birds that swoop, hover, peck, crow or nest.
import {join, minus, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {oval, petal, range, spokes, star, symmetric, taper} from '../../../engine/shapes.js';
import {birdLegs, eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {brickwork, eachSide, spaced} from '../../shared/scenery.js';

const TAIL = [
  '-44,-70 -96,-78 -112,-20',
  '-44,-80 -104,-116 -142,-66',
  '-44,-86 -96,-152 -146,-124',
  '-40,-90 -62,-170 -120,-182',
];
const CRY = ['112,-232 146,-268', '120,-212 170,-226', '118,-190 166,-184'];

export function crowingCock(pen, {glass = 'orange'}) {
  TAIL.forEach((line, i) => pen.glass(petal(line, 33), i % 2 ? 'lime' : 'teal', FINE));
  birdLegs(pen, 46);
  pen.glass('-62,-104! -10,-108 40,-136 68,-100 50,-52 0,-34 -46,-56', glass, paned('24,-120 34,-76 14,-30'));
  pen.glass('24,-92 2,-58 -36,-56 -68,-74! -30,-100', 'ruby', {
    ...FINE,
    cuts: ['20,-94 -20,-84 -70,-76', '22,-86 -10,-70 -50,-58'],
  });
  pen.glass(join(oval(2, -198, 14), oval(6, -218, 15), oval(24, -228, 15), oval(42, -222, 12)), 'ruby', FINE);
  pen.glass(oval(64, -160, 11, 19), 'ruby', FINE);
  ['48,-206! 92,-222! 60,-186!', '56,-192! 98,-188! 58,-172!'].forEach(half => pen.glass(half, 'gold', FINE));
  const hackles = '-14,-106! 6,-148 12,-192 36,-211 60,-192 56,-152 68,-106! 48,-116! 38,-94! 24,-112! 6,-94! 4,-112!';
  ringedEyes(pen.glass(hackles, 'light', {lead: 4.5, tone: -0.5}), [[39, -190]], 5.5).lines(
    ['24,-164 20,-140 14,-120', '40,-160 40,-138 40,-116'],
    2.5,
  );
  CRY.forEach(line => pen.glass(taper(line, 6, 15), 'light', {lead: 3, tone: 0.6}));
}

/** Two turtle doves, beak to beak. The origin is the middle of the basket's base. */
export function turtledovePair(pen, {glass = 'white'}) {
  eachSide(pen, side => {
    side.glass(petal('90,-84 126,-110 156,-146', 34), glass, FINE);
    side.glass('26,-176! 4,-164! 26,-158!', 'orange', {lead: 3.5});
    const bird = side
      .glass('24,-60! 12,-106 26,-146 24,-178 48,-196 74,-176 82,-138 122,-104 110,-60!', glass, {lead: 5, tone: 0.9})
      .lines(['52,-146 66,-146 78,-154', '54,-136 68,-136 82,-144'], 4.5, shade('black'));
    eyes(bird, points('44,-172'), 5.5);
    side
      .glass('48,-104 70,-124 104,-116 138,-96! 96,-76 60,-80', 'steel', FINE)
      .lines(['70,-104 116,-98', '70,-92 104,-88'], 3);
  });
  pen
    .glass(symmetric('0,-70 116,-70! 104,-26 76,0! 0,0'), 'chestnut', {lead: 6, tone: 0.5})
    .wash(rods(brickwork(-120, -72, 240, 72, 18), 3), shade('tan'), 0.8);
  pen.glass(rod('-114,-70 114,-70', 20), 'tan', BRIGHT);
}

export function swoopingSwallow(pen, {glass = 'night'}) {
  pen.glass('-30,-12! -76,-16 -128,-32! -72,2! -122,40! -74,18 -30,14!', glass, FINE);
  pen.glass('30,8! 14,56 -52,104! -22,54 -14,10!', glass, FINE).lines(['10,30 -2,58 -26,82'], 4, shade('sky'));
  pen.glass('72,-12! 96,-4! 72,4!', 'gold', {lead: 3});
  const body = pen
    .glass('-56,0! -10,-20 30,-22 56,-28 78,-8 64,16 20,30 -20,20', glass, FINE)
    .wash('-60,4! 0,-2 46,2! 50,40! -50,40!', shade('white', 1))
    .wash('44,4! 60,0 82,-2! 70,30! 46,30!', shade('ruby', 0.5));
  ringedEyes(body, points('58,-12'), 4);
  pen
    .glass('30,-12! 20,-62 -56,-116! -24,-60 -14,-10!', glass, {lead: 4, tone: 0.9})
    .lines(['14,-24 4,-60 -28,-92', '-2,-22 -8,-48 -18,-66'], 4, shade('sky', 1));
}

function fingeredWing(pen, tone) {
  range(6).forEach(i =>
    pen
      .at(i * 3, -i * 11, {turn: i * 15 - 78})
      .glass(petal(`0,10 0,-50 0,${-96 - i * 9}`, 36), 'black', {lead: 4.5, tone: tone + (i % 2) * 0.5}),
  );
  pen.glass('-40,6! -34,-44 14,-98! 38,-50 30,8!', 'black', {lead: 4.5, tone});
}

/** Flies to the right with a loaf in its beak. */
export function swoopingRaven(pen) {
  fingeredWing(pen.at(0, 26, {turn: 196, scale: 0.72, flip: true}), -0.7);
  [-18, 18, 0].forEach(turn => pen.at(-56, 12, {turn}).glass(petal('10,0 -56,4 -116,10', 36), 'black', {lead: 4.5}));
  const body = pen.glass('-86,12! -30,-24 36,-28 74,-50 112,-38 120,-6 92,20 50,44 -20,44', 'black', {
    lead: 5.5,
    tone: -0.2,
  });
  ringedEyes(body, [[90, -22]], 7).lines(['30,14 44,24 60,20', '0,22 14,32 30,30'], 4, shade('steel'), 0.6);
  fingeredWing(pen.at(-8, -4, {turn: -14}), -0.2);
  pen.glass('108,-6! 166,34! 104,14!', 'grey', FINE);
  pen
    .at(174, 8, {turn: 24})
    .glass(oval(0, 0, 48, 31), 'blond', BRIGHT)
    .wash(oval(0, 30, 56, 20), shade('ginger'), 0.5)
    .lines(['-12,-20 -20,8', '8,-22 0,8', '28,-16 20,10'], 7, shade('brown'));
  pen.glass('110,-34! 148,-32 180,-14! 112,-6!', 'grey', FINE);
}

/** Seen from the front, coming down with its wings spread. */
export function hoveringDove(pen, {glass = 'ruby'}) {
  pen.glass(star(0, 6, 164, 120, 20), 'gold', BRIGHT);
  pen.glass(oval(0, 6, 122), glass, {cuts: spokes(0, 6, 0, 130, 10), lead: 5, vary: 0.4});
  [-30, 30, -15, 15, 0].forEach(turn => pen.at(0, -20, {turn}).glass(petal('0,10 0,-40 0,-92', 28), 'white', FINE));
  eachSide(pen, side => {
    for (const [x, y] of points('76,44 112,38 146,20 174,-6 194,-38 204,-74'))
      side.glass(petal(`${x * 0.2},-10 ${x * 0.6},${y * 0.4 - 2} ${x},${y}`, 34), 'white', {lead: 4, tone: 0.1});
    side
      .glass(minus(scallop('14,14! 20,-22 70,-46 140,-56! 100,-20 56,6', 9), oval(0, 0, 12, 60)), 'white', {
        lead: 4,
        tone: 1,
      })
      .lines(['42,-12 62,-14 78,-26', '76,-36 96,-36 112,-44'], 3, shade('steel'));
  });
  pen.glass('-14,76! 14,76! 0,116!', 'gold', {lead: 3, tone: 0.6});
  pen
    .glass(symmetric('0,-52 20,-34 35,0 20,36 25,58 15,78 0,83'), 'white', {lead: 5, tone: 1})
    .dots(points('-15,60 15,60'), 4.5);
}

export function peckingBird(pen, {glass = 'black'}) {
  birdLegs(pen, 44, 'orange');
  pen.glass('-30,-92! -104,-140! -104,-118! -118,-104! -40,-60!', glass, {lead: 5, tone: -0.2});
  pen.glass('84,-50! 100,-6! 62,-32!', 'orange', {lead: 4, tone: 0.6});
  const body = join('-58,-88 0,-104 52,-84 54,-48 4,-32 -40,-50', '36,-70 64,-88 90,-64 76,-34 46,-36');
  ringedEyes(pen.glass(body, glass, {lead: 5.5, tone: 0.6}), [[70, -60]], 5);
  pen
    .glass('28,-74 -4,-94 -74,-98! -36,-60 6,-52', 'night', {lead: 4.5, tone: 0.5})
    .lines(['10,-78 -20,-84 -52,-90', '4,-64 -20,-68 -40,-76'], 3, LEAD);
}

function hungryChick(pen, glass) {
  eyes(pen.glass(soften(join(oval(0, -48, 27), oval(0, -8, 28)), 4), glass, FINE), points('-13,-57 13,-57'), 4.5);
  pen.glass(points('0,-55 13,-42 0,-25 -13,-42'), 'orange', {lead: 2.5, tone: 0.4}).dots([[0, -41]], 5, shade('wine'));
}

export function nestOfChicks(pen, {glass = 'light', hatched = true}) {
  pen.glass(oval(0, -6, 82, 20), 'chestnut', {lead: 5});
  [-46, 46, 0].forEach(x => {
    const place = pen.at(x, 0, {turn: x / 3});
    if (hatched) hungryChick(place, glass);
    else place.glass(oval(0, -18, 24, 32), glass, FINE).dots(points('-8,-32 8,-22 -4,-12'), 2.6, undefined, 0.5);
  });
  pen
    .glass(
      join('-88,-8! 0,6 88,-8! 66,44 0,64 -66,44', rods(['-70,20 -100,10', '70,24 102,18', '-50,44 -78,56'], 7)),
      'tan',
      paned('-100,10 0,34 100,10'),
    )
    .lines(
      spaced(5, 28).flatMap(x => [`${x - 16},6 ${x + 14},30`, `${x + 12},32 ${x - 14},56`]),
      4,
      shade('brown', -0.4),
    );
}
