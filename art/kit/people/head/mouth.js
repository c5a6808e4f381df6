// Lips, and the shapes that moods give them.
import {within} from '../../../engine/cut.js';
import {oval} from '../../../engine/shapes.js';
import {INK, placer} from './placing.js';
import {landmarks} from './skull.js';
import {lookUp} from '../options.js';

const LIPS = {
  medium: {half: 22, upper: 5, lower: 8.5},
  thin: {half: 22, upper: 2.6, lower: 5},
  full: {half: 23.5, upper: 7.5, lower: 11.5},
  wide: {half: 27.5, upper: 5, lower: 9},
  small: {half: 17.5, upper: 4.2, lower: 7.5},
  bow: {half: 19, upper: 7.5, lower: 10},
};

// `curl` raises the corners, `gap` parts the lips, and `round` fills out the opening.
const MOUTHS = {
  smile: {width: 1.08, curl: 9},
  gentle: {width: 0.95, curl: 6.5},
  rest: {width: 0.86, curl: 3.4},
  level: {width: 0.86, curl: -0.8},
  sad: {width: 0.8, curl: -5.5},
  scowl: {width: 0.95, curl: -7},
  grin: {width: 1.1, curl: 8, gap: 11, teeth: true},
  laugh: {width: 1.14, curl: 7, gap: 19, teeth: true},
  sob: {width: 0.8, curl: -8, gap: 7},
  gasp: {width: 0.76, curl: -11, gap: 14, round: true},
  oh: {width: 0.42, curl: -7, gap: 15, round: true},
  breath: {width: 0.4, curl: -1.5, gap: 4, round: true},
};

const LIP_COLOURS = {skinEbony: '#8a3a3a', skinDeep: '#96393a', skinBrown: '#ac4842', skinCopper: '#b34a42'};

export function mouth(surface, traits, mood) {
  const lips = lookUp(LIPS, traits.lips, 'lips');
  const {width, curl, gap = 0, round, teeth} = MOUTHS[mood.mouth];
  const [x, y] = landmarks(traits).mouth;
  const {shape, strokes} = placer([x, y + curl * 0.2 - gap * 0.22], 1 - traits.swing * 0.14);
  const half = lips.half * width;
  const [upper, lower] = [lips.upper, lips.lower].map(size => (gap ? size * 0.6 : size));
  const corner = reach => `${reach},${-curl}${round ? '' : '!'}`;
  const sag = (side, level) => `${side * half * 0.55},${level - (level + curl) * (gap ? 0.2 : 0.28)}`;
  const edge = round ? half + 3.5 : half - 1;
  const peak = -upper - curl * 0.12;
  const outline = `${corner(-edge)} ${-half * 0.3},${peak} 0,${peak + upper * 0.3}! ${half * 0.3},${peak} ${corner(edge)} ${sag(1, gap + lower)} 0,${gap + lower} ${sag(-1, gap + lower)}`;
  surface.wash(shape(outline), LIP_COLOURS[traits.skin] ?? '#d45c58', traits.lipTint);
  surface.blush(shape(oval(1, gap + lower * 0.5, half * 0.4, lower * 0.28)), '#ffffff', 0.3);
  if (gap) {
    const opening = shape(
      `${corner(-half)} ${sag(-1, 0)} 0,0 ${sag(1, 0)} ${corner(half)} ${sag(1, gap)} 0,${gap} ${sag(-1, gap)}`,
    );
    surface
      .feature(opening, '#4d1620')
      .wash(within(shape(oval(0, gap + 1, half * 0.55, gap * 0.42)), opening), '#e06c6c');
    if (teeth) surface.feature(within(shape(oval(0, -6, half * 0.9, 11)), opening), '#ffffff');
  }
  if (!round)
    surface.features(
      strokes(`${-half - 1},${-curl} ${sag(-1, 0)} 0,0 ${sag(1, 0)} ${half + 1},${-curl}`),
      gap ? 2.4 : 3.6,
      INK,
      0.95,
    );
}
