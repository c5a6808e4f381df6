// Flags, banners and badges.
import {grow, join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, HEART, crosslet} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, twinCorners, uprights} from '../../shared/scenery.js';

const PLUMAGE = {lead: 3, tone: -0.2};

function heraldicEagle(pen) {
  eachSide(pen, side => {
    side.glass(rods(['10,26 34,52 48,52', '34,52 36,66'], 8), 'gold', {lead: 2.5});
    points('40,34 60,18 70,-6 70,-34 58,-62').forEach(tip => side.glass(petal(`10,-12 ${tip}`, 20), 'black', PLUMAGE));
    side.glass(petal('0,26 20,78', 16), 'black', PLUMAGE);
  });
  pen.glass(points('-10,-62 -32,-54 -30,-42 -10,-46'), 'gold', {lead: 2.5});
  pen
    .glass(
      join(oval(0, 0, 19, 38), rod('0,-20 0,-50', 20), oval(-2, -54, 15), petal('0,20 0,88', 18)),
      'black',
      PLUMAGE,
    )
    .dots([[-5, -56]], 3.5, shade('white', 1));
}

/** The origin is the grip on the pole. */
export function eagleBanner(pen, {glass = 'white', border = 'ruby'}) {
  const cloth = symmetric('0,-330 94,-330! 94,-130! 0,-76!');
  pen.glass(rod('0,-350 0,640', 16), 'tan', {lead: 5});
  pen.glass(symmetric('0,-398 15,-360 0,-336'), 'steel', BRIGHT);
  pen.glass(cloth, border, BRIGHT);
  pen.glass(grow(cloth, -14), glass, FINE);
  pen.glass(rod('-98,-330 98,-330', 14), 'gold', FINE);
  heraldicEagle(pen.at(0, -220, {scale: 1.08}));
}

/** Mexico's colours with the cross and crown of Christ the King, gripped by the pole. */
export function cristeroFlag(pen) {
  const stripes = ['green', 'white', 'ruby'];
  pen.glass(
    '0,-330! 60,-342 140,-322 204,-332! 198,-240 206,-150! 140,-140 60,-160 0,-148!',
    x => stripes[Math.floor(x / 68)],
    {
      ...BRIGHT,
      cuts: uprights([60, 144]),
      vary: 0.1,
    },
  );
  crosslet(pen, 102, -266, 0.72);
  pen.at(102, -186).glass(twinCorners('0,-46 14,-24 32,-42 26,0 0,0'), 'gold', FINE);
  pen.glass(rod('0,-344 0,420', 17), 'tan', BRIGHT);
  crosslet(pen, 0, -368, 0.55);
}

/** The heart-shaped badge of the Passionists, with "XPI" and three nails. */
export function passionistSign(pen, {glass = 'black'}) {
  const letters = ['-42,-30 -18,4', '-18,-30 -42,4', '-4,4 -4,-26! 18,-18 -4,-8', '36,-30 36,4'];
  const nails = ['0,22 0,54', '-5,22 5,22', '-20,24 -7,48', '-24,26 -16,22', '20,24 7,48', '24,26 16,22'];
  crosslet(pen, 0, -90, 1.05, 'white');
  pen.glass(HEART, 'white', BRIGHT);
  pen
    .glass(grow(HEART, -14), glass, {lead: 3, tone: -0.3})
    .feature(rods(letters, 6.5), shade('white', 1))
    .feature(rods(nails, 4), shade('white', 1));
}

const CAPITALS = {
  A: ['-11,16 0,-16', '0,-16 11,16', '-7,6 7,6'],
  E: ['-8,-16 -8,16', '-8,-16 9,-16', '-8,0 6,0', '-8,16 9,16'],
  I: ['0,-16 0,16', '-6,-16 6,-16', '-6,16 6,16'],
  J: ['6,-16 6,6 0,16 -9,10'],
  M: ['-13,16 -12,-16', '-12,-16 0,6', '0,6 12,-16', '12,-16 13,16'],
  R: ['-8,-16 -8,16', '-8,-16 6,-14 7,-3 -8,1', '-1,1 10,16'],
  S: ['8,-13 -2,-16 -8,-8 0,0 8,8 2,16 -9,13'],
  U: ['-9,-16 -9,6 0,16 9,6 9,-16'],
};

function embroider(pen, word, glass) {
  [...word].forEach((capital, i) => {
    const place = pen.at((i - (word.length - 1) / 2) * 31, 0);
    CAPITALS[capital].forEach(stroke => place.glass(rod(stroke, 6.5), glass, {lead: 0, tone: -0.3}));
  });
}

/** Joan of Arc's banner. It is lettered, so never flip it. */
export function jesusMariaStandard(pen, {glass = 'white', letters = 'ruby'}, drawPart) {
  const flag = '-104,-340! 104,-340! 110,-240 100,-150 106,-56! 0,-92! -102,-56! -108,-150 -98,-240';
  pen.glass(rod('0,-360 0,640', 17), 'tan', FINE);
  pen.glass(symmetric('0,-408 15,-370 0,-346'), 'steel', BRIGHT);
  pen.glass(flag, 'gold');
  pen.glass(grow(flag, -12), glass, FINE);
  pen.glass(rod('-110,-340 110,-340', 14), 'brown', FINE);
  embroider(pen.at(2, -294), 'JESUS', letters);
  embroider(pen.at(6, -242), 'MARIA', letters);
  drawPart(pen, {part: 'fleur', at: [0, -154], scale: 0.86});
}
