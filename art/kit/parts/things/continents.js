// Continents cut out as maps, with the origin at the centre.
import {shade} from '../../../engine/palette.js';
import {petal} from '../../../engine/shapes.js';
import {FINE, crosslet, paned} from '../../shared/ornaments.js';

const AFRICA =
  '-78,-116! -50,-121 -22,-126! -20,-108! 8,-96! 18,-107! 56,-98! 72,-58 94,-28! 122,-33! 106,0 80,32! 84,64! 64,84! 64,100 40,134! 8,142! -4,106 -14,74! -10,46 -26,18! -24,-2! -42,-10! -86,-4! -112,-26 -120,-46! -114,-74 -92,-96';

export function africaMap(pen, {glass: [desert, forest, plain] = ['gold', 'green', 'lime']}) {
  const land = (x, y) => {
    if (y < -40) return desert;
    return y < 50 ? forest : plain;
  };
  pen
    .glass(AFRICA, land, paned('-130,-44 -20,-38 100,-46', '-30,56 30,48 100,58'))
    .lines(['46,-100 52,-78 42,-62 52,-44 46,10'], 6, shade('blue'), 1);
  pen.glass(petal('116,60 108,86 96,110', 22), plain, FINE);
  crosslet(pen, 18, -2, 0.62, 'white');
}
