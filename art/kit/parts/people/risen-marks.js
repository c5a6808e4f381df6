// The marks of the nails, which shine on the risen Jesus.
import {shade} from '../../../engine/palette.js';
import {oval, star} from '../../../engine/shapes.js';

export function gloriousMark(pen) {
  pen.glass(star(0, 0, 29, 15, 8), 'light', {lead: 2, tone: 0.7}).wash(oval(0, 0, 8.5), shade('ruby'));
}
