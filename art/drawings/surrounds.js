// The stonework around a picture, which sits at x 40, y 40.
import {bothSides, polar, range} from '../engine/shapes.js';
import {arch} from '../kit/frame.js';
import {LEDGE, LINEN, WALL} from './colours.js';
import {clipped, drawing, filled, group, polygon, stroked} from './markup.js';

const [OUTER] = arch(-45);
const [INNER] = arch(4);
const BAND = polygon(OUTER) + polygon([...INNER].reverse());

const JOINTS = bothSides([
  ...range(4).map(i => [300, 600].map(radius => polar(0, 438, radius, i * 22.5))),
  ...range(4).map(i => [300, 600].map(x => [x, 438 + i * 145])),
])
  .map(line => polygon(line.map(([x, y]) => [x + 400, y])))
  .join('');

const surround = (stone, joint) =>
  drawing(
    880,
    1040,
    group(
      'transform="translate(40 40)"',
      filled(BAND, stone),
      clipped(BAND, stroked(JOINTS, 4, joint)),
      stroked(polygon(OUTER), 4, joint),
    ),
    {pixels: 880},
  );

export const surrounds = {surround: surround(LINEN, '#b2cac6'), 'surround-dark': surround(WALL, LEDGE)};
