// Medals without their emblems: glass when earned, stone when locked.
import {polar, range} from '../engine/shapes.js';
import {GOLD, LEAD, STONE} from './colours.js';
import {inHues, jewel} from './jewel.js';
import {circle, drawing, filled, group, stroked} from './markup.js';

const CENTRE = [50, 46];
const FACE = circle(...CENTRE, 32);
const SCALLOPS = `M${range(17)
  .map(i => polar(...CENTRE, 39, i * 22.5))
  .join('A9 9 0 0 1 ')}Z`;

const medal = ({line, left, right, rim}, face) =>
  drawing(100, 106, [
    group(
      `stroke="${line}" stroke-width="2.4"`,
      filled('M30 70L20 98L33 95L41 104L51 78Z', left),
      filled('M70 70L80 98L67 95L59 104L49 78Z', right),
      filled(SCALLOPS, rim),
    ),
    face,
  ]);

export const medals = {
  ...inHues('medal', hue =>
    medal(
      {line: LEAD, left: hue.mid, right: hue.base, rim: GOLD},
      jewel(FACE, hue, {centre: CENTRE, radius: 21, lead: 1, rim: 2.4}),
    ),
  ),
  'medal-stone': medal({line: STONE.line, left: STONE.dark, right: STONE.dark, rim: STONE.mid}, [
    filled(FACE, STONE.hollow),
    stroked(FACE, 2, STONE.line),
  ]),
};
