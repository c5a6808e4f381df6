// A hand mill for grinding wheat, and a loaf broken in two.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, points} from '../../shared/ornaments.js';
import {uprights} from '../../shared/scenery.js';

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
