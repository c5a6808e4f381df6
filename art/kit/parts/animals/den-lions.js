// Large, peaceful lions with shaggy manes.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, symmetric} from '../../../engine/shapes.js';
import {ringedEyes} from '../../shared/creatures.js';
import {corners, eachSide} from '../../shared/scenery.js';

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
    .dots(corners('0,66'), 21, shade('cream'))
    .dots(corners('-21,44 21,44'), 26, shade('cream', 1))
    .feature(symmetric('0,16 21,19! 12,33 0,40'))
    .features(bothSides(['0,36 0,54', '0,52 20,63 42,50']), 4.5)
    .lines(bothSides(['18,-36 32,-43 48,-36']), 4)
    .dots(corners('-30,38 -22,47 -38,44 30,38 22,47 38,44'), 1.8);
  if (asleep) face.features(bothSides(['18,-14 33,-4 50,-15']), 6);
  else {
    ringedEyes(face, corners('-32,-13 32,-13'), 8);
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
