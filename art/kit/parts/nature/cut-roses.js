// Roses picked to be carried. Their origin is the grip.
import {rod} from '../../../engine/cut.js';
import {FINE} from '../../shared/ornaments.js';

export function longStemmedRose(pen, {glass = 'ruby'}, drawPart) {
  pen.glass(rod('2,60 -3,-60 0,-190', 13), 'green', FINE);
  drawPart(pen, {part: 'leaf', at: [-2, -56], turn: -56, scale: 1.15});
  drawPart(pen, {part: 'leaf', at: [0, -76], turn: 56, scale: 1.15});
  drawPart(pen, {part: 'rose', at: [0, -206], scale: 1.8, glass});
}
