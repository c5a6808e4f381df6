// Lions, awake and asleep.
import {join, rod, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {eyes, fourLegged, raisedWing, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide} from '../../shared/scenery.js';

const LOCKS = [
  '10,40 26,104 0,166',
  '30,30 66,88 52,148',
  '40,0 96,56 96,118',
  '40,-30 108,8 126,70',
  '30,-54 100,-44 134,12',
  '14,-70 76,-84 124,-48',
  '-6,-72 30,-108 88,-100',
];

function shaggyHead(pen, {glass, mane, asleep}) {
  LOCKS.forEach((lock, i) =>
    eachSide(pen, side =>
      side.glass(petal(lock, 58), mane, {lead: 5, tone: i % 2 ? -0.4 : 0.4}).lines([lock], 3, undefined, 0.35),
    ),
  );
  eachSide(pen, side => side.glass(oval(56, -62, 23), glass, {lead: 5}).wash(oval(56, -60, 12), shade('brown'), 0.7));
  const face = pen
    .glass(symmetric('0,-72 48,-60 70,-14 60,36 32,78 0,88'), glass, {lead: 5.5, tone: 0.4})
    .wash(symmetric('0,-30 12,-26 22,24! 0,24'), shade(glass, -1), 0.5)
    .dots(points('0,66'), 21, shade('cream'))
    .dots(points('-21,44 21,44'), 26, shade('cream', 1))
    .feature(symmetric('0,16 21,19! 12,33 0,40'))
    .features(bothSides(['0,36 0,54', '0,52 20,63 42,50']), 4.5)
    .lines(bothSides(['18,-36 32,-43 48,-36']), 4)
    .dots(points('-30,38 -22,47 -38,44 30,38 22,47 38,44'), 1.8);
  if (asleep) face.features(bothSides(['18,-14 33,-4 50,-15']), 6);
  else {
    ringedEyes(face, points('-32,-13 32,-13'), 8);
    face.features(bothSides(['17,-12 31,-24 50,-14']), 5.5);
  }
}

function paw(pen, x, glass) {
  pen
    .at(x, 0)
    .glass('-36,0! -32,-28 4,-40 38,-26 42,0!', glass, {lead: 5.5, tone: 0.6})
    .lines(['-8,-20 -6,0', '16,-20 18,0'], 4);
}

/** Sits facing right. */
export function watchfulLion(pen, {glass = 'gold', mane = 'ginger'}) {
  pen.glass(rod('-110,-30 -160,-80 -146,-170', 16), glass, {lead: 5});
  pen.glass(petal('-150,-156 -140,-190 -116,-220', 36), mane, {lead: 5});
  pen.glass('-120,0! -122,-90 -66,-200 -20,-280 80,-250 92,-140 70,0!', glass, {tone: -0.3});
  pen.glass('-120,0! -130,-70 -84,-122 -30,-84 -24,0!', glass, {lead: 5.5, tone: 0.2});
  paw(pen, -58, glass);
  [76, 14].forEach(x => {
    pen.glass(rod(`${x - 6},-190 ${x},-30`, 54), glass, {lead: 5.5, tone: 0.2});
    paw(pen, x + 4, glass);
  });
  shaggyHead(pen.at(34, -290, {turn: 10}), {glass, mane});
}

/** Lies facing right, asleep on its paws. */
export function dozingLion(pen, {glass = 'gold', mane = 'brown'}) {
  pen.glass('-230,0! -240,-80 -170,-142 -50,-136 80,-150 120,0!', glass, {tone: -0.2});
  pen.glass('-230,0! -236,-70 -176,-112 -116,-76 -108,0!', glass, {lead: 5.5, tone: 0.3});
  paw(pen, -100, glass);
  pen.glass(rod('-232,-50 -250,-14 -190,2', 16), glass, {lead: 5});
  pen.glass(petal('-204,2 -170,-2 -136,-18', 34), mane, {lead: 5});
  shaggyHead(pen.at(84, -128, {turn: -12}), {glass, mane, asleep: true});
  [30, 176].forEach(x => paw(pen.at(x, 8, {scale: 1.25}), 0, glass));
}

/** A sitting lion holding up a bandaged paw on the left. */
export function bandagedLion(pen, options, drawPart) {
  pen.glass('-60,-170! 60,-170! 92,-90 116,-40 100,0! -70,0! -76,-80', 'gold', {tone: -0.3});
  drawPart(pen, {part: 'lion', at: [0, -200], scale: 1.15});
  pen.glass('32,-50 66,-28 62,2! 0,2! -2,-28', 'gold', BRIGHT).lines(['20,-26 18,2', '42,-26 44,2'], 3.5);
  const foreleg = pen.at(-44, -62, {turn: -58});
  foreleg
    .glass('-24,0 -22,-76 -30,-108 0,-130 30,-108 22,-76 24,0 0,16', 'gold', BRIGHT)
    .lines(['-10,-128 -9,-106', '10,-128 9,-106'], 3.5);
  ['-24,-58 -46,-76 -66,-80', '-24,-58 -48,-48 -62,-34'].forEach(end => foreleg.glass(petal(end, 20), 'white', FINE));
  foreleg.glass(slab(-29, -86, 58, 58), 'white', {...FINE, cuts: ['-34,-60 34,-74', '-34,-40 34,-54']});
}

function lionHead(pen, glass) {
  range(12).forEach(i =>
    pen
      .at(0, 0, {turn: i * 30})
      .glass('-18,-34! -22,-64 4,-88! 22,-62 18,-34!', glass, {lead: 5, tone: i % 2 ? -0.8 : 0}),
  );
  [-36, 36].forEach(x => pen.glass(oval(x, -38, 15), 'gold', {lead: 4.5}).dots([[x, -38]], 7, shade('brown')));
  const head = pen
    .glass(symmetric('0,-48 34,-38 48,-2 32,38 0,54'), 'gold', {lead: 5, tone: 0.4})
    .wash(oval(0, 28, 25, 21), shade('cream'));
  eyes(
    head,
    [
      [-19, -8],
      [19, -8],
    ],
    6,
  )
    .wash('-11,11! 11,11! 0,24!')
    .lines(bothSides(['0,22 7,33 19,29', '10,-20 20,-24 30,-18']), 3);
}

export function lion(pen, {glass = 'orange'}) {
  pen.glass(oval(0, 96, 58, 70), 'gold', {tone: -0.4});
  lionHead(pen, glass);
}

function lionTail(pen, glass) {
  pen.glass(rod('0,0 -36,-8 -48,-50 -42,-80', 13), 'gold', FINE);
  pen.glass(petal('-44,-66 -42,-92 -26,-118', 30), glass, DEEP);
}

/** `winged` names the glass of an evangelist's wing. */
export function standingLion(pen, {glass = 'orange', winged}) {
  lionTail(pen.at(-114, -140), glass);
  fourLegged(pen, '-126,-126 -92,-170 0,-166 80,-180 114,-130 80,-72 0,-74 -80,-84', 'gold', {
    hind: -88,
    fore: 78,
    height: 106,
    width: 52,
  });
  if (winged) raisedWing(pen.at(10, -140), winged);
  lionHead(pen.at(96, -178, {scale: 1.1}), glass);
}

export function lyingLion(pen, {glass = 'orange'}) {
  lionTail(pen.at(-122, -30), glass);
  pen.glass('-134,-40 -96,-98 0,-98 80,-110 116,-50 90,-4! -110,-4!', 'gold', {lead: 6});
  pen
    .glass(soften(join(oval(-84, -48, 50, 46), rod('-90,-15 -20,-15', 30)), 6), 'gold', BRIGHT)
    .lines(['-18,-16 -16,0', '-30,-16 -28,0']);
  [60, 0].forEach(x =>
    pen.at(x, 0).glass(rod('40,-18 112,-17', 34), 'gold', BRIGHT).lines(['114,-18 116,0', '102,-18 104,0']),
  );
  lionHead(pen.at(80, -118, {scale: 1.05, turn: 5}), glass);
}
