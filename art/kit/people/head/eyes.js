// Eyes, brows and spectacles. Each eye is drawn with its inner corner on the left.
import {minus, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, ribbon} from '../../../engine/shapes.js';
import {INK, placer} from './placing.js';
import {lookUp} from '../options.js';

const EYES = {
  almond: {half: 18, top: 10.5, bottom: 7, slant: 2, fold: 6},
  round: {half: 15.5, top: 13, bottom: 9, slant: 0, fold: 5},
  narrow: {half: 18, top: 7.5, bottom: 5, slant: 1, fold: 5, apart: -1},
  hooded: {half: 18, top: 8.5, bottom: 6.5, slant: -1.5, hood: true},
  monolid: {half: 18, top: 9.5, bottom: 5.5, slant: 3, apart: 1.5, socket: 0.12},
  deepSet: {half: 16, top: 9, bottom: 6.5, slant: -1, fold: 4.5, apart: -2.5, socket: 1, browDrop: 4},
  wide: {half: 20, top: 13, bottom: 8.5, slant: 2, fold: 6, apart: 1.5, browDrop: -2},
  smiling: {half: 17.5, top: 10.5, bottom: 3, slant: 0, fold: 5},
  lowered: {half: 18, top: 10, bottom: 7, slant: 0, shut: 'down'},
};

// The heights of the inner end, middle and outer end, then the thickness.
const BROWS = {
  soft: [23, 28, 21, 5.5],
  arched: [22, 32, 21, 5],
  straight: [24, 26, 24, 6],
  thin: [25, 30, 23, 3.4],
  thick: [22, 27, 21, 8.5],
  bushy: [22, 28, 19, 11],
  sloping: [28, 27, 17, 6],
};

const SHUT = {down: '-17,4 -7,11 7,11 20,3', up: '-16,7 -7,-2 7,-2 19,7', low: '-17,8 -6,12.5 8,12.5 20,8'};
const SPECTACLES = {true: 'umber', dark: 'umber', gold: 'gold', steel: 'steel'};
const TEAR = '8,15! 14,31 8,39 2,31';

function openEye(surface, {shape, strokes}, side, form, traits, mood) {
  const {upper = 1, lower = 1, droop = 0, glance = 0, pupil = 1} = mood;
  const {half} = form;
  const [top, bottom, corner] = [3 - form.top * upper, 3 + form.bottom * lower, 4 - form.slant + droop / 2];
  const arc = lift => `${-half * 0.48},${top + 1 - droop / 2 - lift} ${half * 0.36},${top + droop / 2 - lift}`;
  const under = `${half * 0.45},${bottom - 0.6} ${-half * 0.36},${bottom}`;
  const white = shape(`${-half},5! ${arc(0)} ${half},${corner}! ${under}`);
  const across = side * (traits.gaze * (traits.facing < 0 ? -1 : 1) + Math.max(0, traits.swing - 0.4) * 8);
  const disc = radius => within(shape(oval(across, 0.6 + glance, radius * pupil)), white);
  surface.feature(white, '#ffffff');
  if (mood.clouded)
    surface.feature(disc(11), shade('grey', -1)).wash(disc(9), shade('grey', 0)).wash(disc(5), shade('grey', -0.7));
  else {
    surface.feature(disc(10.8), INK).wash(disc(9.3), shade(traits.iris, -0.35)).wash(disc(6), INK);
    surface.feature(within(shape(oval(across + side * 3.6, Math.max(top + 5.5, glance - 2), 2.4)), white), '#ffffff');
  }
  surface.features(strokes(`${-half - 1},6 ${arc(0)} ${half + 2},${corner + 1}`), traits.lashes ? 5.2 : 4.4, INK, 1);
  surface.features(strokes(`${half},${corner} ${under} ${-half},5`), 1.7, INK, 0.5);
  if (traits.lashes)
    surface.features(
      strokes(`${half - 7},${corner - 6} ${half + 1},${corner - 3} ${half + 7},${corner - 7}`),
      3.8,
      INK,
      1,
    );
  if (form.fold)
    surface.lines(
      strokes(`${-half},-2 ${arc(form.fold + Math.max(0, 1 - upper) * 5)} ${half},${corner - 8}`),
      1.8,
      INK,
      0.42,
    );
  if (form.hood) surface.lines(strokes(`-14,${top - 2} 5,${top - 4.5} ${half + 7},${corner - 3}`), 2.6, INK, 0.6);
}

function brow(surface, {strokes}, form, traits, mood) {
  const style = lookUp(BROWS, traits.brows, 'brows');
  const [inner, middle, outer] = [0, 1, 2].map(i => (form.browDrop ?? 0) - style[i] - (mood.brow?.[i] ?? 0));
  const width = traits.brow ?? style[3] * traits.browWeight;
  const [line] = strokes(`-18,${inner} 5,${middle} 24,${outer}`);
  const band = size => ribbon(line, t => size * (0.2 + 0.8 * Math.sin(Math.PI * (0.16 + 0.83 * t)) ** 0.7));
  if (['white', 'grey', 'silver'].includes(traits.hairGlass)) {
    surface.feature(band(width + 2.6), '#55506a', 0.9).wash(band(width - 0.8), shade(traits.hairGlass, 0.4));
  } else surface.feature(band(width), INK, 0.9).wash(band(width), shade(traits.hairGlass, -0.8), 0.65);
}

function spectacles(surface, lenses, traits) {
  const rim = shade(lookUp(SPECTACLES, traits.spectacles, 'spectacles'), -1);
  for (const {x, y, squeeze} of lenses) {
    const lens = radius => oval(x, y + 2, radius * squeeze, radius * 0.88);
    surface.feature(minus(lens(27.4), lens(23.2)), INK).wash(minus(lens(26.5), lens(24)), rim);
  }
  const [near, far] = lenses;
  const [from, to, y] = [near.x + 24, far.x - 24 * far.squeeze, near.y - 2];
  surface.features(
    [
      `${from},${y} ${(from + to) / 2},${y - 4} ${to},${y}`,
      `${near.x - 25},${y} -84,${y - 4}`,
      `${far.x + 25 * far.squeeze},${y} 90,${y - 4}`,
    ],
    4,
    INK,
    1,
  );
}

export function eyes(surface, traits, mood) {
  const {swing, eyeSize, wrinkles, skin} = traits;
  const form = lookUp(EYES, traits.eyes, 'eyes');
  const shut = mood.shut ?? form.shut;
  const pair = [-1, 1].map(side => ({
    side,
    x: side * (32.5 + (form.apart ?? 0)) + swing * (side < 0 ? 28 : 20),
    y: traits.drop,
    squeeze: side < 0 ? 1 : 1 - swing * 0.27,
  }));
  for (const {side, x, y, squeeze} of pair) {
    const place = placer([x, y], side * squeeze * eyeSize ** 0.5, eyeSize);
    surface.blush(oval(x, y - 4, 28, 21), shade(skin, -1), form.socket ?? 0.45);
    if (shut) surface.features(place.strokes(SHUT[shut]), 5.2, INK, 1);
    else openEye(surface, place, side, form, traits, mood);
    if (shut && shut !== 'up' && traits.lashes)
      surface.features(place.strokes('1,12 2,18', '8,11 11,17', '14,8 19,13'), 2.4, INK);
    if (wrinkles)
      surface.lines(place.strokes('22,5 27,7 32,11', '-11,16 2,19.5 16,15'), 2, INK, 0.22 + wrinkles * 0.12);
    if (wrinkles > 1)
      surface.lines(place.strokes('23,1 28,0 33,-2', '20,10 25,15 28,21', '-4,26 9,27 19,22'), 1.9, INK, 0.38);
    if (mood.furrow) surface.lines(place.strokes('-26,-30 -24,-22 -26,-13'), 2.4, INK, 0.55);
    if (mood.tears)
      surface.feature(place.shape(TEAR), shade('sky', -0.3)).wash(place.shape(oval(7, 31, 2.4, 4)), '#ffffff');
    brow(surface, place, form, traits, mood);
  }
  if (traits.spectacles) spectacles(surface, pair, traits);
}
