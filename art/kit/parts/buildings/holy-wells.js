// Wells where pilgrims bathe.
import {grow} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {petal, spokes, star} from '../../../engine/shapes.js';
import {DEEP, FINE, beads, paned, points} from '../../shared/ornaments.js';

/** The origin is the middle of the water. */
export function starPool(pen, {glass = 'blue', stone = 'cream'}) {
  const level = drop => pen.bent(([x, y]) => [x, y * 0.62 + drop]);
  const water = star(0, 0, 150, 92, 8);
  const kerb = grow(water, 24);
  for (const course of [88, 66, 44, 22]) level(course).glass(kerb, 'tan', DEEP);
  level(0).glass(kerb, stone, paned(...spokes(0, 0, 0, 200, 8, 0.5)));
  level(0)
    .glass(water, glass, {lead: 5, tone: 0.6})
    .lines(['-70,-20 -60,40 0,66 60,40 70,-20', '-40,0 0,32 40,0'], 9, shade('sky', 1));
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(petal('4,0 34,-92 78,-112 108,-60', 30), 'sky', FINE);
    side.glass(petal('2,0 20,-140 58,-186 96,-146', 32), 'sky', {lead: 4, tone: 1});
  }
  pen.glass(petal('0,10 0,-130 0,-246', 42), 'white', FINE).lines(['0,-40 0,-200'], 5, shade('sky'));
  beads(pen, points('-48,-228 50,-232 0,-274 -116,-122 116,-122'), 11, 'white', 'sky');
}
