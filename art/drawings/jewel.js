// The leaded glass of tiles and medals: rays of one hue around a pale roundel.
import {polar, range} from '../engine/shapes.js';
import {CREAM, HUES, LEAD, tint} from './colours.js';
import {circle, clipped, filled, glass, leaded, sector, stroked} from './markup.js';

function rays(hue, [x, y], inner, outer, turn) {
  return range(12).map(i => {
    const d = sector(x, y, inner, outer, turn + i * 30, turn + (i + 1) * 30);
    return i % 2 ? glass(d, hue.base, hue.bright) : glass(d, hue.deep, hue.mid);
  });
}

const pearls = (centre, radius) => [
  filled(circle(...centre, radius + 5.8), LEAD),
  range(36).map(i => filled(circle(...polar(...centre, radius + 2.7, i * 10), 1.73), CREAM)),
];

export function jewel(outline, hue, {centre, radius, beaded = false, plain = false, lead = 1.6, rim = 3}) {
  const roundel = circle(...centre, radius);
  return [
    clipped(
      outline,
      leaded(lead, rays(hue, centre, radius * 2.1, radius * 4.2, 15), rays(hue, centre, radius, radius * 2.12, 0)),
      beaded ? pearls(centre, radius) : [],
      leaded(lead, plain ? filled(roundel, CREAM) : glass(roundel, hue.pale, tint(hue.pale, 0.7))),
    ),
    stroked(outline, rim),
  ];
}

/** One drawing for each hue, named `<family>-<hue>`. */
export const inHues = (family, draw, names = Object.keys(HUES)) =>
  Object.fromEntries(names.map(name => [`${family}-${name}`, draw(HUES[name])]));
