// A stone carver's chisel, and what it makes.
import {shade} from '../../../engine/palette.js';
import {box, oval, petal, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';

export function carversChisel(pen, {glass = 'steel'}) {
  pen
    .glass(points('-13,20 13,20 13,84 28,132 28,156 -28,156 -28,132 -13,84'), glass, paned('-40,132 40,132'))
    .lines(['-3,50 -6,124'], 5, shade('white'));
  pen.glass(slab(-20, -72, 40, 116, 12), 'brown', BRIGHT);
  for (const y of [-78, 34]) pen.glass(slab(-23, y, 46, 18, 5), 'gold', FINE);
}

/** The top of a column, carved with curling leaves. */
export function leafyCapital(pen, {glass = 'white'}) {
  pen.glass(box(-66, -50, 132, 50), glass, paned(...range(4).map(i => `${i * 26 - 39},-60 ${i * 26 - 39},10`)));
  pen.glass('-66,-50! -78,-120 -108,-172! 108,-172! 78,-120 66,-50!', 'steel', BRIGHT);
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass(oval(96, -146, 30), glass, FINE)
      .features(['74,-156 96,-166 114,-146 98,-128 86,-144 100,-148'], 4.5);
  for (const x of [-52, 52, -26, 26, 0]) {
    const rib = `${x},-50 ${x * 1.15},-100 ${x * 1.7},${Math.abs(x) * 0.8 - 166}`;
    pen.glass(petal(rib, 38), glass, FINE).lines([rib], 3, shade('steel', -1));
  }
  pen.glass(slab(-76, -62, 152, 20), glass, FINE);
  pen.glass(slab(-124, -198, 248, 28, 4), glass, BRIGHT);
}
