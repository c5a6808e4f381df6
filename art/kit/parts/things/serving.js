// More dishes than one person should carry.
import {shade} from '../../../engine/palette.js';
import {along, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, slab} from '../../shared/ornaments.js';
import {jug} from './household.js';

/** A tray of stacked bowls with a jug on top. The origin is under the tray. */
export function teeteringDishes(pen, {glass = ['orange', 'cream', 'ruby', 'lime', 'rose']}) {
  jug(pen.at(14, -glass.length * 46 - 70, {scale: 0.7, turn: 12}), {glass: 'orange'});
  [...glass.entries()].reverse().forEach(([i, glaze]) =>
    pen
      .at(i % 2 ? 9 : -5, -18 - i * 46, {turn: i % 2 ? 6 : -4, scale: 1 - i * 0.05})
      .glass(symmetric('0,-52 104,-52! 82,-16 44,2! 0,2'), glaze, BRIGHT)
      .dots(along('-80,-34 0,-30 80,-34', 23), 5, shade(glaze === 'cream' ? 'blue' : 'cream')),
  );
  pen.glass(slab(-124, -20, 248, 22), 'brown', BRIGHT);
}
