// A Kerala house, with deep tiled eaves over its veranda.
import {shade} from '../../../engine/palette.js';
import {box} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {levels, spaced, twinCorners} from '../../shared/scenery.js';

export function verandaHouse(pen, {glass = 'cream', roof = 'ruby'}) {
  pen.glass(box(-96, -112, 192, 100), glass, BRIGHT);
  pen.glass(box(-20, -86, 40, 72), 'teal', paned('0,-100 0,0'));
  [-62, 62].forEach(x =>
    pen.glass(box(x - 15, -80, 30, 36), 'gold', FINE).lines([-5, 5].map(bar => `${x + bar},-84 ${x + bar},-40`)),
  );
  [-96, -34, 34, 96].forEach(x => pen.glass(box(x - 5, -108, 10, 94), 'brown', FINE));
  pen.glass(box(-108, -16, 216, 16), 'orange', BRIGHT);
  pen.glass(twinCorners('0,-180 62,-180 126,-102 0,-102'), roof, paned(...levels([-154, -128]))).lines(
    spaced(9, 26).map(x => `${x / 2},-180 ${x},-102`),
    3,
    shade(roof, -1),
  );
  pen.glass(twinCorners('0,-226 56,-168 0,-168'), roof, BRIGHT);
  pen
    .glass(twinCorners('0,-206 32,-172 0,-172'), 'tan', FINE)
    .lines(['0,-204 0,-172', '-12,-192 -12,-172', '12,-192 12,-172']);
}
