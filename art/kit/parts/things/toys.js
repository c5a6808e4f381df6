// Toys and sport.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function football(pen) {
  const patch = (x, y) => range(5).map(i => polar(x, y, 26, i * 72));
  const ball = pen
    .glass(oval(0, 0, 72), 'white', BRIGHT)
    .lines(spokes(0, 0, 20, 60, 5), 4)
    .wash(patch(0, 0), shade('black'));
  range(5).forEach(i =>
    ball.wash(
      range(5).map(k => polar(...polar(0, 0, 72, i * 72), 26, 36 + k * 72)),
      shade('black'),
    ),
  );
}

export function jugglingBalls(pen, {glass = ['ruby', 'gold', 'green']}) {
  glass.forEach((colour, i) =>
    pen
      .at(...polar(0, 40, 96, (i - 1) * 58))
      .glass(oval(0, 0, 34), colour, BRIGHT)
      .wash(star(0, 0, 21, 9, 5), shade('white')),
  );
}

export function paperBoat(pen, {glass = 'white'}) {
  pen.glass(points('0,-136 66,-40 -66,-40'), glass, paned('0,-140 0,-30'));
  pen.glass(points('-124,-76 0,-50 124,-76 72,0 -72,0'), glass, paned('-76,2 0,-52! 76,2'));
}

/** A paper boat with violets for passengers; the origin is the middle of its keel. */
export function violetBoat(pen, {glass = 'violet'}, drawPart) {
  [-52, 52].forEach(turn => drawPart(pen, {part: 'leaf', at: [turn * 1.3, -74], turn, glass: 'lime'}));
  const blooms = points('-70,-112 70,-112 -30,-160 34,-164');
  blooms.forEach(([x, y]) => pen.glass(rod(`${x * 0.6},-50 ${x},${y}`, 8), 'green', FINE));
  drawPart(pen, {part: 'paperBoat'});
  blooms.forEach(([x, y]) => {
    range(5).forEach(i =>
      pen
        .at(x, y, {turn: i * 72 + 36})
        .glass(oval(0, -19, 14, 18), glass, {lead: 3.5, tone: i % 2 ? 0.5 : 0.95})
        .lines(['0,-6 0,-24'], 2.5, shade('white'), 0.7),
    );
    pen.glass(oval(x, y, 8), 'gold', {lead: 3});
  });
}
