// Toys and sport.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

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

export function kite(pen) {
  const tail = '0,90 -20,140 14,184 -8,230';
  pen.glass(rod(tail, 6), 'cream', {lead: 3});
  along(tail, 50).forEach(([x, y]) => pen.at(x, y).glass(points('-22,-13 0,-3 22,-13 22,13 0,3 -22,13'), 'rose', FINE));
  pen.glass(
    points('0,-110 76,-34 0,96 -76,-34'),
    (x, y) => (x * (y + 34) > 0 ? 'ruby' : 'gold'),
    paned('0,-120 0,100', '-80,-34 80,-34'),
  );
}

export function paperBoat(pen, {glass = 'white'}) {
  pen.glass(points('0,-136 66,-40 -66,-40'), glass, paned('0,-140 0,-30'));
  pen.glass(points('-124,-76 0,-50 124,-76 72,0 -72,0'), glass, paned('-76,2 0,-52! 76,2'));
}
