// Dressed stone: a single block and a Moorish arch.
import {join, minus} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, spokes} from '../../../engine/shapes.js';
import {WHOLE_WINDOW, corners, inTurn, shaft} from '../../shared/scenery.js';

export function quarriedBlock(pen, {glass = 'grey'}) {
  pen
    .glass(corners('-130,-14 -138,-130 -84,-196 40,-208 126,-180 140,-64 92,0 -104,2'), glass, {
      cuts: [corners('-140,-130 -30,-146 76,-132 128,-182'), corners('76,-132 92,4')],
      tone: (x, y) => (y < -150 ? 0.9 : 0.2 - x / 130),
      vary: 0,
    })
    .lines(['-30,-144 -40,-108! -20,-84! -32,-54', '-110,-40 -84,-52', '-108,-92 -86,-104', '26,-36 54,-48'], 5)
    .dots(corners('20,-100 44,-84 -68,-26 108,-92 -20,-176'), 5, shade(glass, -1));
}

/** Fills the window, leaving the keyhole opening clear. */
export function toledanArchway(pen, {glass = ['ruby', 'cream'], wall = 'wine', columns = 'cream'}) {
  const [x, y, stones] = [400, 390, 28];
  const opening = join(oval(x, y, 262), box(168, 510, 464, 500));
  pen.glass(minus(WHOLE_WINDOW, opening, box(0, 560, 800, 440)), wall, {cuts: spokes(x, y, 0, 900, stones)});
  pen.glass(
    minus(oval(x, y, 334), opening, box(0, 560, 800, 440)),
    (u, v) => inTurn(glass, Math.round((Math.atan2(u - x, y - v) * stones) / (2 * Math.PI))),
    {cuts: spokes(x, y, 0, 400, stones, 0.5), vary: 0.3},
  );
  [118, 682].forEach(place => shaft(pen, place, 960, 62, 410, columns, 'gold'));
}
