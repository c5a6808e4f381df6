// Everyday goods that stand on a table: a shoe, a tub of salt, a maté gourd and a radio.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';
import {levels, spaced, uprights} from '../../shared/scenery.js';

export function latchetShoe(pen, {glass = 'brown', bow = 'ruby'}) {
  pen.glass('-92,-46! -44,-40! -52,0! -84,0!', 'chestnut', BRIGHT);
  pen
    .glass(
      '-88,-116! -54,-98 -22,-106! -10,-136! 18,-92 56,-62 98,-42 102,-12! 20,-8 -40,-36 -94,-42! -98,-80',
      glass,
      paned('-24,-110 -4,-70 -8,-10'),
    )
    .dots(points('-82,-58 -62,-56 -42,-52 -24,-44 16,-28 36,-25 56,-25 76,-26'), 3, shade('cream'));
  pen.glass(rod('-94,-40 -40,-34 20,-7 102,-9', 12), 'tan', FINE);
  ['12,-96 -12,-92 -34,-76', '12,-96 36,-106 58,-108'].forEach(loop => pen.glass(petal(loop, 28), bow, FINE));
  beads(pen, [[12, -96]], 10, bow);
}

export function saltTub(pen, {glass = 'brown'}) {
  pen
    .glass(symmetric('0,-232 36,-212 92,-146! 0,-140'), 'white', {lead: 5.5, tone: 0.8})
    .dots(points('-52,-166 -28,-188 -16,-162 0,-210 10,-182 30,-164 34,-194 58,-166'), 3.5, shade('steel', -0.4));
  pen.glass(
    symmetric('0,-142 98,-152! 76,-6! 0,2'),
    glass,
    paned(...[-58, -20, 20, 58].map(x => `${x},-160 ${x * 0.76},10`)),
  );
  ['-92,-118 0,-108 92,-118', '-80,-40 0,-30 80,-40'].forEach(band => pen.glass(rod(band, 16), 'tan', FINE));
}

export function mateGourd(pen, {glass = 'orange'}) {
  pen
    .glass(symmetric('0,-108 40,-108! 42,-92 60,-52 40,-8 0,0'), glass, BRIGHT)
    .lines(['-54,-46 -36,-62! -18,-42! 0,-62! 18,-42! 36,-62! 54,-46'], 6);
  pen.glass(oval(0, -108, 46, 17), 'steel', FINE).wash(oval(0, -109, 35, 10), shade('green'));
  pen.glass(rod('6,-112 26,-176! 46,-192', 11), 'white', FINE);
}

export function tableRadio(pen, {glass = 'ruby'}) {
  pen.glass(rod('-70,-130 -20,-220', 8), 'steel', FINE);
  beads(pen, [[-20, -220]], 9, 'steel');
  pen.glass(slab(-110, -136, 220, 136, 22), glass, {tone: 0.3});
  pen.glass(oval(-48, -68, 47), 'cream', FINE).lines(levels(spaced(6, 14, -68)), 5);
  pen
    .glass(slab(14, -114, 80, 42), 'light', FINE)
    .lines(uprights(spaced(6, 12, 54)), 2)
    .lines(uprights([66]), 6, shade('ruby'), 1);
  beads(pen, points('32,-38 76,-38'), 16, 'gold');
}
