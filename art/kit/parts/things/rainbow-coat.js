// Joseph's coat, spread out to be admired.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, range} from '../../../engine/shapes.js';
import {BRIGHT} from '../../shared/ornaments.js';
import {corners, eachSide} from '../../shared/scenery.js';

const STRIPES = ['ruby', 'orange', 'gold', 'green', 'blue', 'violet'];

function braid(pen, line, width) {
  pen.glass(rod(line, width), 'light', BRIGHT).dots(along(line, 22), 4.5, shade('ruby'));
}

/** Fills `cloth` with stripes; `edge(i)` gives the two ends of the seam before stripe i. */
function striped(pen, cloth, edge) {
  for (const i of range(STRIPES.length))
    pen.glass(within(cloth, [...corners(edge(i)), ...corners(edge(i + 1)).reverse()]), STRIPES[i], {
      lead: 5.5,
      tone: 0.25,
    });
}

/** Laid from the neck, over a figure whose wrists are at (±330, 150). */
export function flaredRainbowCoat(pen) {
  eachSide(pen, side => {
    const wideSleeve = '84,10! 140,34 216,108 304,112! 300,250 276,392! 190,330 100,220!';
    const panel = '44,-8! 112,22! 116,170 108,320! 176,540 290,770! 160,812 14,822! 8,320! 8,110!';
    striped(side, wideSleeve, i => `${96 + i * 40},0 ${84 + i * 35},400`);
    braid(side, '302,114 298,250 276,388', 22);
    striped(side, within(panel, corners('0,-20 300,-20 300,330 0,330')), i => `${i * 24},-20 ${i * 20},330`);
    striped(side, panel, i => `${i * 20},320 ${i * 54},830`);
    braid(side, '10,814 160,802 284,764', 28);
    braid(side, '48,-2 30,56 0,112', 22);
  });
  braid(pen, '0,112 0,814', 24);
  pen
    .glass(rod('-102,318 0,328 102,318', 36), 'ruby', BRIGHT)
    .dots(along('-102,318 0,328 102,318', 29), 6, shade('light'));
}
