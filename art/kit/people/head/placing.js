// Moves a feature's curves to their place on the face.
import {curve} from '../../../engine/shapes.js';

export const INK = '#2a1416';

export function placer([x, y], across = 1, down = 1) {
  const move = points => points.map(([u, v]) => [x + u * across, y + v * down]);
  return {
    shape: outline => move(curve(outline, true)),
    strokes: (...lines) => lines.map(line => move(curve(line))),
  };
}
