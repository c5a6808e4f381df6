// What begging brothers and hermits carry their food in.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';

export function openBreadSack(pen, {glass = 'cream', patch = 'orange'}, drawPart) {
  pen.glass(oval(0, -176, 98, 26), 'umber', DEEP);
  drawPart(pen, {part: 'loaf', at: [-52, -208], scale: 0.72, turn: 62});
  drawPart(pen, {part: 'loaf', at: [52, -212], scale: 0.72, turn: -58});
  drawPart(pen, {part: 'loaf', at: [0, -190], scale: 0.72, turn: -6});
  pen.glass(
    symmetric('0,-160 92,-170! 120,-84 104,-20 56,0 0,2'),
    glass,
    paned('-44,-170 -62,-84 -46,10', '36,-170 52,-84 40,10'),
  );
  pen.glass(rod('-92,-172 0,-156 92,-172', 32), glass, BRIGHT);
  pen
    .at(4, -90, {turn: -10})
    .glass(slab(-27, -25, 54, 50), patch, FINE)
    .lines(['-27,-8 -15,-8', '-27,9 -15,9', '27,-8 15,-8', '27,9 15,9', '0,-25 0,-13', '0,25 0,13'], 4);
}

/** Half woven, with the leaves still standing out of its rim. */
export function plaitedPalmBasket(pen, {glass = 'blond', leaves = 'lime'}) {
  const weave = range(9).flatMap(i =>
    [-1, 1].map(side => `${(i - 4) * 46 - side * 80},-150 ${(i - 4) * 46 + side * 80},10`),
  );
  for (const x of [-84, 84, -52, 52, -18, 18]) {
    const leaf = `${x},-96 ${x * 1.15},-160 ${x * 1.7},${-224 + Math.abs(x) / 4}`;
    pen.glass(petal(leaf, 30), leaves, FINE).lines([leaf], 3, shade('forest'));
  }
  pen.glass(symmetric('0,-120 112,-130! 104,-60 66,-4! 0,2'), glass, {cuts: weave, lead: 5, vary: 0.9});
  pen
    .glass(rod('-110,-130 0,-120 110,-130', 24), 'orange', BRIGHT)
    .lines(range(11).map(i => `${i * 20 - 108},-110 ${i * 20 - 92},-142`));
}
