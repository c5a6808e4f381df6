// The price of a prisoner's freedom.
import {shade} from '../../../engine/palette.js';
import {star} from '../../../engine/shapes.js';
import {points} from '../../shared/ornaments.js';

export function silverBars(pen, {glass = 'steel'}) {
  for (const [x, y] of points('-94,-16 -10,-16 74,-16 -52,-60 32,-60 -10,-104')) {
    const bar = pen.at(x, y);
    bar.glass(points('42,0 30,-44 60,-74 72,-34'), glass, {lead: 4, tone: -0.5});
    bar.glass(points('-30,-44 4,-74 60,-74 30,-44'), 'white', {lead: 4, tone: 0.6});
    bar
      .glass(points('-42,0 -30,-44 30,-44 42,0'), glass, {lead: 4, tone: 0.4})
      .wash(star(0, -22, 16, 5, 4), shade('white', 1));
  }
  pen
    .glass('-152,-22! 156,-22! 140,4 116,14! -112,14! -136,4', 'ruby', {lead: 5, tone: 0.3})
    .dots(points('-98,-4 -48,-4 2,-4 52,-4 102,-4'), 6, shade('gold'));
}
