// The shell that John pours the Jordan's water from.
import {scallop} from '../../../engine/cut.js';
import {bothSides, oval, symmetric} from '../../../engine/shapes.js';
import {FINE, paned} from '../../shared/ornaments.js';

/** Seen from the side. The origin is the middle of the water. */
export function brimmingShell(pen, {glass = 'rose'}) {
  pen.glass(symmetric('0,0 100,0! 66,48 0,68'), glass, paned(...bothSides(['22,0 18,40 6,72', '64,0 48,40 16,70'])));
  pen.glass(scallop(oval(0, 0, 92, 20), 12), 'cream', FINE);
  pen.glass(oval(0, 0, 86, 16), 'sky', FINE);
}
