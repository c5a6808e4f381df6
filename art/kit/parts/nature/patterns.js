// Patterned grounds that fill the window with no `at`.
import {join} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, oval, petal, polar, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {WHOLE_WINDOW, inTurn, levels, spaced, staggered, uprights} from '../../shared/scenery.js';
import {leaf} from './plants.js';

export function fishScales(pen, {glass = ['teal', 'blue'], trim = 'light'}) {
  for (const [x, y, row] of staggered(114, 62).reverse())
    pen
      .at(x, y)
      .glass(oval(0, 0, 58, 66), inTurn(glass, row), {lead: 4.5, tone: 0.1 + jitter(x, y) * 0.55})
      .lines(['0,46 0,10', ...bothSides(['4,46 12,30 24,20'])], 5, shade(trim), 0.5);
}

export function brocade(pen, {glass = ['wine', 'ruby'], trim = 'gold'}) {
  const ogee = symmetric(range(21).map(i => [40 - 40 * Math.cos((i * Math.PI) / 10), i * 12 - 120]));
  for (const [x, y, row] of staggered(160, 120)) {
    const pane = pen.at(x, y).glass(ogee, inTurn(glass, row), {lead: 4.5, tone: jitter(x, y) * 0.45});
    for (const line of ['0,16 0,-52', '0,22 0,50', ...bothSides(['3,18 20,-12 44,-12', '4,22 18,24 28,36'])])
      pane.wash(petal(line, 15), shade(trim, 0.3), 0.8);
  }
}

export function mosaic(pen, {glass: [main, scattered] = ['blue', 'teal'], centre = [400, 335]}) {
  const cuts = range(17).flatMap(i => [
    oval(...centre, 46 * (i + 1)),
    ...spokes(...centre, 46 * (i + 1) - 1, 46 * (i + 2) + 1, 9 + i * 5, i / 3),
  ]);
  pen.glass(WHOLE_WINDOW, (x, y) => (jitter(y, x) > 0.45 ? scattered : main), {cuts, lead: 5.5, tone: 0.15});
}

export function foliage(pen, {glass: [bright, deep] = ['green', 'forest'], fruit = 'ruby'}) {
  pen.glass(WHOLE_WINDOW, deep, {
    cuts: range(11).map(i =>
      range(10)
        .map(k => [i * 80 + ((i + k) % 2) * 30, k * 120 - 5])
        .join(' '),
    ),
    tone: -0.3,
    vary: 0.4,
  });
  for (const [x, y] of staggered(160, 120)) {
    [-62, 62, 0].forEach(turn =>
      leaf(pen.at(x, y, {turn, scale: 1.1}), {glass: bright, tone: 0.3 + jitter(x + turn, y) * 0.6}),
    );
    pen.glass(oval(x, y, 14), fruit, {lead: 4, tone: 0.5});
  }
}

export function roundels(pen, {glass: [disc, ground] = ['blue', 'ruby'], trim = 'sky'}) {
  pen.glass(WHOLE_WINDOW, ground, {
    cuts: [...levels(range(8).map(i => i * 140)), ...uprights(spaced(9, 100, 400))],
    vary: 0.5,
  });
  for (const [x, y] of staggered(200, 140)) {
    const spot = pen.at(x, y);
    spot
      .glass(oval(0, 0, 72), disc, {lead: 5, tone: jitter(x, y) * 0.4})
      .dots(along(oval(0, 0, 60), 21), 3.5, shade('light'), 0.85);
    spot
      .glass(join(...range(4).map(i => oval(...polar(0, 0, 23, i * 90), 24))), trim, {lead: 4})
      .wash(star(0, 0, 26, 8, 4), shade('light', 0.6));
  }
}
