// A paved floor to lay in front of any wall or curtain.
import {box} from '../../../engine/shapes.js';
import {brickwork} from '../../shared/scenery.js';

/** The origin is the middle of its far edge. */
export function flagstoneFloor(pen, {glass = 'tan'}) {
  pen
    .bent(([x, y]) => [x * (1 + y / 360), y])
    .glass(box(-400, 0, 800, 300), glass, {cuts: brickwork(-400, 0, 800, 300, 60), lead: 6, tone: 0.2, vary: 0.6});
}
