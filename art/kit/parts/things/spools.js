// Thread as the mills wind it.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

export function millSpool(pen, {glass = 'ruby'}) {
  const winding = y => `-70,${y} 0,${y + 12} 70,${y - 6}`;
  pen.glass(rod('56,-120 96,-104 104,-66 86,-38 104,-8', 9), glass, FINE);
  pen.glass(oval(0, -24, 78, 24), 'tan', BRIGHT);
  pen.glass(symmetric('0,-180 56,-180! 62,-106 56,-36! 0,-22'), glass, paned(...[-132, -98, -64].map(winding))).lines(
    range(4).map(i => winding(i * 34 - 149)),
    4,
    shade('cream'),
    0.7,
  );
  pen.glass(oval(0, -184, 78, 24), 'tan', BRIGHT).wash(oval(0, -186, 18, 7));
}
