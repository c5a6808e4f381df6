// Things for getting about out of doors.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {levels, spaced} from '../../shared/scenery.js';

/** A pair stuck in the snow, with a pole. */
export function upturnedSkis(pen, {glass = 'ruby'}) {
  [-34, 14].forEach(x => {
    const ski = pen.at(x, 0, {turn: 2});
    ski
      .glass('-17,0! -17,-330 -12,-400 22,-456! 20,-396 17,-330 17,0!', glass, paned(...levels([-90, -320])))
      .lines(['0,-20 0,-320 8,-410'], 7, shade('white'), 0.9);
    ski.glass(slab(-22, -226, 44, 22), 'steel', FINE);
    ski.glass(slab(-22, -170, 44, 22), 'steel', FINE);
  });
  pen.glass(rod('66,0 80,-320', 11), 'tan', FINE);
  pen.glass(rod('78,-280 80,-330', 20), 'chestnut', FINE);
  pen.glass(oval(68, -44, 30, 11), 'steel', FINE);
}

/** The origin is the hand grip. */
export function woodenCrutch(pen, {glass = 'brown', pad = 'cream'}) {
  pen.glass(rods([...bothSides(['36,-140 34,0 18,110 0,170']), '0,170 0,440', '-34,0 34,0'], 18), glass, BRIGHT);
  pen
    .glass(rod('-52,-156 0,-144 52,-156', 34), pad, BRIGHT)
    .lines(spaced(4, 24).map(x => `${x - 5},-168 ${x + 5},-128`));
}
