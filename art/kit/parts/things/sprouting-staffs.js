// A ferryman's staff that has come into leaf and fruit.
import {shade} from '../../../engine/palette.js';
import {petal, taper} from '../../../engine/shapes.js';
import {FINE, beads, paned, points} from '../../shared/ornaments.js';
import {eachSide, levels, spaced} from '../../shared/scenery.js';

export function datePalmStaff(pen, {glass = 'brown', leaves = 'lime'}) {
  pen.glass(taper('0,420 0,0 0,-320', 30, 24), glass, paned(...levels(spaced(8, 84, 40))));
  eachSide(pen.at(0, -320), side =>
    ['0,0 52,-12 92,34', '0,0 48,-48 102,-40', '0,0 18,-64 54,-108'].forEach(rib =>
      side.glass(petal(rib, 34), leaves, FINE).lines([rib], 3, shade('forest')),
    ),
  );
  beads(pen, points('-26,-272 26,-272 -32,-294 32,-294 -12,-302 12,-302'), 13, 'orange');
}
