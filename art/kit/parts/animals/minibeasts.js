// The smallest creatures, drawn large enough to be seen.
import {rods} from '../../../engine/cut.js';
import {bothSides, oval, petal} from '../../../engine/shapes.js';
import {ringedEyes} from '../../shared/creatures.js';
import {FINE, paned, points} from '../../shared/ornaments.js';

/** Stands on the origin, carrying a piece of leaf. */
export function leafcutterAnt(pen, {glass = 'ginger', leaf = 'lime'}) {
  const legs = ['-8,-36 -30,-24! -42,0', '0,-36 4,-18! -4,0', '8,-36 30,-22! 38,0'];
  pen.glass(rods([...legs, '52,-64 70,-84! 88,-80'], 4), 'umber', {lead: 2.5});
  pen
    .glass(petal('46,-62 12,-108 -44,-140', 66), leaf, paned('50,-58 12,-108 -48,-142'))
    .lines(['24,-94 -8,-86', '24,-94 28,-126', '-2,-118 -28,-108', '-2,-118 -2,-142']);
  pen.glass(oval(-44, -44, 30, 21), glass, FINE).lines(['-54,-62 -58,-44 -54,-26', '-38,-64 -42,-44 -38,-24']);
  pen.glass(oval(0, -42, 18, 13), glass, FINE);
  ringedEyes(pen.glass(oval(38, -50, 22, 20), glass, FINE), [[44, -54]], 5).lines(['40,-40 48,-38 56,-43']);
}

export function housefly(pen) {
  pen.glass(rods(bothSides(['6,-8 24,-18! 28,-32', '8,0 34,-2', '6,14 18,34! 16,44']), 3), 'raven', {lead: 2});
  pen.glass(oval(0, 8, 14, 26), 'raven', FINE);
  bothSides(['2,-6 20,10 36,34']).forEach(line =>
    pen.glass(petal(line, 24), 'sky', {lead: 3, tone: 1}).lines([line], 1.6),
  );
  ringedEyes(pen.glass(oval(0, -22, 16, 13), 'raven', FINE), points('-8,-24 8,-24'), 4);
}
