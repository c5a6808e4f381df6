// Noses: a ridge that stands further out as the head turns, over a tip and nostrils.
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {INK, placer} from './placing.js';
import {landmarks} from './skull.js';
import {lookUp} from '../options.js';

const NOSES = {
  straight: {height: 50, half: 12, hump: 0, tip: 3},
  small: {height: 28, half: 10.5, hump: -1, tip: 1.5},
  button: {height: 20, half: 11.5, hump: 0, tip: 3, bridgeless: true},
  long: {height: 57, half: 11, hump: 0, tip: 7.5},
  broad: {height: 32, half: 17.5, hump: -1.5, tip: 3.5},
  aquiline: {height: 54, half: 12.5, hump: 5, tip: 6},
  snub: {height: 25, half: 13.5, hump: -3, tip: -0.5},
};

export function nose(surface, traits) {
  const {height, half, hump, tip, bridgeless} = lookUp(NOSES, traits.nose, 'nose');
  const {swing, skin, noseSize} = traits;
  const {shape, strokes} = placer(
    landmarks(traits).nose,
    Math.max(0.8, noseSize * traits.noseWeight),
    Math.min(1, noseSize),
  );
  const [root, point] = [6 - swing * 8, half * 0.75 + swing * 9];
  const ridge = `${root},${-height} ${(root + point) / 2 - 1.5 + hump},${-height * 0.58} ${point},${tip - 11}`;
  const base = `${swing * 4},${tip} ${-half * 0.62},-0.5`;
  const wing = side => `${side * (half - 3)},-12 ${side * (half + 1.5)},-5 ${side * (half - 2)},1`;
  surface.lines(strokes(`-6,${-height} -5,${-height / 2} ${-half + 2},-5`), 8, shade(skin, -1), 0.38);
  surface.blush(shape(oval(0, tip + 3, half + 3, 6)), shade(skin, -1), 0.7);
  surface.blush(shape(oval(swing * 6, tip - 11, 8, 7)), shade(skin, 1), 0.9);
  if (bridgeless) {
    surface.features(strokes(`${point - 2},-12 ${point},-3 ${base}`), 3.6, INK, 0.72);
    return;
  }
  surface.features(strokes(wing(-1)), 2.5, INK, 0.62);
  if (swing > 0.2) surface.features(strokes(`${ridge} ${point - 2},${tip - 3} ${base}`), 3.3, INK, 0.8);
  else
    surface
      .features(strokes(`${half * 0.62},-0.5 ${base}`, wing(1)), 2.9, INK, 0.72)
      .lines(strokes(ridge), 2.2, INK, 0.4);
}
