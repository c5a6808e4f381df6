// The rose window fully lit, and the small rose that shows petals only.
import {range, star} from '../engine/shapes.js';
import {CREAM, GOLD, LINEN, WALL, tint} from './colours.js';
import {emblem, placed} from './emblems.js';
import {inHues} from './jewel.js';
import {circle, drawing, filled, glass, group, leaded, polygon, stroked, turned} from './markup.js';
import {HEART, MONTH_STARS, MONTHS, PETAL, PETAL_HUES} from './rosePanes.js';

const SMALL_PETAL = 'M-12.4 -46.4L-37.3 -139A38.6 38.6 0 1 1 37.3 -139L12.4 -46.4A48 48 0 0 0 -12.4 -46.4Z';
const UNLIT = {ruby: '#63394d', sapphire: '#2a4d7a', emerald: '#245c50', violet: '#474272'};

const centred = (pixels, ...body) => drawing(400, 400, body, {pixels, origin: '-200 -200'});
const eachMonth = draw => range(12).map(month => turned(month * 30, draw(PETAL_HUES[month % PETAL_HUES.length])));
const smallPetal = colour => leaded(9, filled(SMALL_PETAL, colour));

export const roses = {
  rose: centred(
    1200,
    filled(circle(0, 0, 146), WALL),
    eachMonth(() => stroked(PETAL, 10.5, WALL)),
    leaded(
      1.1,
      [...MONTHS.flat(), ...HEART].map(({outline, edge, centre}) => glass(polygon(outline), edge, centre)),
    ),
    eachMonth(() => stroked(PETAL, 2.4)),
    leaded(2.4, filled(circle(0, 0, 51), 'none'), filled(circle(0, 0, 34), CREAM)),
    placed(emblem('lamp'), -2, -2, 50),
    group('opacity=".16"', filled(MONTH_STARS.join(''), GOLD)),
  ),
  rosette: centred(
    240,
    eachMonth(() => stroked(SMALL_PETAL, 24, LINEN)),
    eachMonth(hue => smallPetal(UNLIT[hue])),
    leaded(9, filled(circle(0, 0, 48), GOLD)),
    filled(polygon(star(0, 0, 31, 15, 5)), CREAM),
  ),
  ...inHues(
    'rosette',
    hue => centred(240, smallPetal(tint(hue.mid, 0.08)), filled(circle(0, -147, 15), CREAM)),
    PETAL_HUES,
  ),
};
