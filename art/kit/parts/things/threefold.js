// The sign of one God in three Persons.
import {join} from '../../../engine/cut.js';
import {oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {FINE, crosslet} from '../../shared/ornaments.js';

export function triangleOfLight(pen, {glass = 'white', trefoil = 'rose'}) {
  const thirds = (radius, from) => range(3).map(i => polar(0, 0, radius, from + i * 120));
  pen.glass(star(0, 0, 130, 98, 18), 'light', {lead: 3.5, cuts: spokes(0, 0, 0, 136, 18, 0.5)});
  pen.glass(join(...thirds(44, 60).map(([x, y]) => oval(x, y, 48))), trefoil, FINE);
  pen.glass(thirds(104, 0), glass, {lead: 4, tone: 1});
  crosslet(pen, 0, -2, 0.95);
}
