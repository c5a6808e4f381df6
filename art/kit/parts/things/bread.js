// Loaves, the hand mill and manna.
import {grow, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced, uprights} from '../../shared/scenery.js';

function millstone(pen, glass, joints) {
  pen.glass('-110,0! 110,0! 110,42! 66,64 0,70 -66,64 -110,42!', glass, {...paned(...uprights(joints)), tone: -0.2});
  pen.glass(oval(0, 0, 110, 30), glass, {lead: 5.5, tone: 0.9});
}

export function handQuern(pen, {glass = 'grey'}) {
  millstone(pen.at(0, -76), glass, [-60, 0, 60]);
  millstone(pen.at(0, -124, {scale: 0.88}), glass, [-36, 36]);
  pen
    .glass(scallop('-32,-124 -4,-146 24,-124 -4,-118', 8), 'gold', FINE)
    .dots(points('-20,-126 -4,-138 12,-126 -4,-122'), 3.5, shade('brown'));
  pen.glass(rod('64,-128 64,-214', 22), 'brown', BRIGHT);
  pen.glass('-48,-62! -22,-58! -16,-30 22,0! -36,6 -92,0! -56,-30', 'white', {lead: 4.5, tone: 0.9});
}

/** The torn side faces right. */
export function tornHalfLoaf(pen, {glass = 'tan'}) {
  pen
    .glass('44,-62! -16,-54 -60,-22 -70,22 -36,50 44,56!', glass, DEEP)
    .lines(['-46,-28 -32,-8 -30,16', '-10,-46 4,-20 6,12'], 15, shade('cream'), 1)
    .lines(['-64,26 -24,44 36,48'], 13, shade('brown'), 0.55);
  pen
    .glass('44,-62! 62,-44! 56,-28! 72,-10! 60,8! 68,28! 44,56! 26,28 22,-6 28,-38', 'cream', FINE)
    .dots(points('42,-34 50,-10 36,4 48,26'), 4, shade('tan'));
}

export function breadRoll(pen, {glass = 'tan'}) {
  pen
    .glass(oval(0, 10, 78, 52), glass, DEEP)
    .lines(['-30,-4 30,40', '30,-4 -30,40'], 11, shade('brown'), 1)
    .dots(points('-54,4 -46,26 54,4 46,26 0,48'), 4, shade('cream'));
}

export function bread(pen) {
  pen.glass(oval(0, 14, 70, 20), 'teal', {lead: 5, tone: 0.5});
  pen
    .glass('-50,12! -38,-18 0,-30 38,-18 50,12! 0,20', 'tan', {lead: 5})
    .lines(['-28,-12 -20,-4 -18,8', '-4,-20 4,-8 6,6', '20,-16 28,-6 30,6'], 4);
}

export function loaf(pen, {glass = 'tan'}) {
  pen
    .glass('-94,22 -70,-28 0,-48 70,-28 94,22 0,44', glass, {lead: 6, tone: -0.5})
    .lines(['-58,-28 -42,-8 -38,16', '-12,-40 4,-16 8,14', '34,-34 50,-14 52,12'], 15, shade('cream'), 1)
    .lines(['-88,22 0,38 88,22'], 12, shade('brown'), 0.5);
}

export function crossScoredLoaf(pen, {glass = 'cream'}) {
  pen
    .glass(symmetric('0,-46 42,-34 62,6 48,36 0,42'), glass, BRIGHT)
    .blush(oval(0, 30, 64, 30), shade('tan', -0.3), 0.8)
    .lines(['-42,-2 0,-14 42,-2', '2,-40 -4,-12 0,22'], 10, shade('brown', 0.8));
}

function flake(pen, x, y, scale = 1) {
  pen
    .at(x, y, {scale, turn: jitter(x, y) * 28})
    .glass(grow(points('-28,0 -14,-15 2,-12 16,-18 29,0 16,15 -12,17'), 6), 'white', {lead: 4, tone: 0.8})
    .lines(['-32,4 -12,19 16,17 32,2'], 10, shade('light', -0.2), 0.8)
    .dots(points('-17,-2 -8,-9 -3,3 8,-4 17,-9 16,4'), 1.6, shade('tan'));
}

/** One handful, about the origin. */
export function mannaHandful(pen) {
  for (const [x, y] of points('0,-44 -30,-16 30,-16 -52,16 52,16 0,10 -26,42 28,42')) flake(pen, x, y);
}

/** `rows` of `count` flakes, growing as they come nearer. The origin is the middle of the farthest row. */
export function mannaFrost(pen, {count = 8, rows = 4, gap = 92}) {
  for (const row of range(rows))
    for (const x of spaced(count - (row % 2), gap))
      flake(pen, x + jitter(x, row) * 20, row * 58 + jitter(row, x) * 14, 0.5 + row * 0.08);
}

export function heapedMannaJar(pen, {glass = 'gold', band = 'ruby'}) {
  mannaHandful(pen.at(0, -190, {scale: 0.74}));
  eachSide(pen, side => side.glass(rod('56,-146 100,-138 82,-88', 16), glass, BRIGHT));
  pen.glass(symmetric('0,-164 56,-164! 60,-142 88,-92 70,-30 44,0! 0,0'), glass, paned('-90,-40 0,-28 90,-40'));
  pen
    .glass('-84,-112! 0,-102 84,-112! 88,-78! 0,-66 -88,-78!', band, BRIGHT)
    .dots(along('-80,-94 0,-84 80,-94', 23), 6, shade('cream'));
  pen.glass(rod('-62,-166 0,-162 62,-166', 20), glass, BRIGHT);
}
