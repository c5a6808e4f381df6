// The laced hide drum of Buganda.
import {shade} from '../../../engine/palette.js';
import {along, oval, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, paned} from '../../shared/ornaments.js';

export function ngomaDrum(pen, {glass = 'brown', hide = 'cream'}) {
  const laces = range(9).map(i => `${(i - 4) * 21},-160 ${(i - 4) * 19},-100 ${(i - 4) * 10},-20`);
  pen
    .glass(symmetric('0,-190 84,-190! 90,-130 72,-60 46,0! 0,0'), glass, paned('0,-200 0,10'))
    .lines(laces, 7, shade(hide), 1);
  pen.glass(symmetric('0,-26 58,-32! 46,0! 0,4'), hide, BRIGHT);
  pen
    .glass(symmetric('0,-190 86,-190! 91,-150! 50,-136 0,-132'), hide, {lead: 5, tone: -0.8})
    .dots(along('-78,-156 0,-144 78,-156', 20), 4, shade('chestnut'));
  pen.glass(oval(0, -190, 86, 26), hide, BRIGHT).wash(oval(0, -190, 36, 10), shade('tan'));
}
