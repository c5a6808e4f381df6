// Silver for a fine table.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';

/** A coffee pot on a salver. */
export function silverCoffeeService(pen, {glass = 'steel'}) {
  pen.glass(rod('-38,-176 -86,-178 -92,-126 -54,-80', 15), glass, FINE);
  pen.glass(taper('46,-76 78,-106 82,-158 106,-186', 34, 14), glass, BRIGHT);
  pen.glass(symmetric('0,-50 24,-50! 26,-34 46,-18! 0,-18'), glass, BRIGHT);
  pen
    .glass(
      symmetric('0,-196 38,-196! 42,-146 64,-90 46,-52 0,-42'),
      glass,
      paned(...bothSides(['12,-204 16,-146 26,-90 12,-36'])),
    )
    .lines(['-28,-170 -34,-128 -46,-88'], 10, shade('white', 1), 1);
  beads(pen, [[0, -244]], 12, glass);
  pen
    .glass(symmetric('0,-236 30,-224 44,-194! 0,-194'), glass, BRIGHT)
    .lines(['-8,-226 -22,-218 -28,-204'], 7, shade('white', 1));
  pen
    .glass(symmetric('0,-22 104,-26! 84,0! 0,2'), glass, BRIGHT)
    .dots(along('-80,-12 80,-12', 16), 3.5, shade('white', 1));
}
