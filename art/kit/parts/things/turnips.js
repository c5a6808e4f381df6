// Turnips, alone and by the basketful.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {petal, symmetric} from '../../../engine/shapes.js';
import {FINE} from '../../shared/ornaments.js';
import {basket} from './food.js';

export function leafyTurnip(pen, {glass = 'violet'}) {
  [-32, 32, 0].forEach(turn =>
    pen
      .at(0, -44, {turn})
      .glass(scallop(petal('0,0 3,-56 0,-108', 34), 7), turn ? 'green' : 'lime', FINE)
      .lines(['0,0 3,-56 0,-100'], 5, shade('forest')),
  );
  pen
    .glass(symmetric('0,-54 46,-42 66,2 44,46 14,64 0,98'), (x, y) => (y < 0 ? glass : 'cream'), {
      cuts: ['-80,-10 -34,0 0,-4 34,2 80,-10'],
      lead: 5.5,
      tone: 0.7,
      vary: 0,
    })
    .lines(['-16,-42 -38,-32 -48,-16'], 8, shade('white'), 0.7)
    .lines(['-44,22 -26,28 -10,28', '12,38 26,36 38,30', '-14,52 6,54'], 3.5, shade('brown'));
}

export function turnipBasket(pen, {glass = 'brown'}) {
  [-60, 60, 0].forEach(x => leafyTurnip(pen.at(x, -34, {scale: 0.66, turn: x / 4}), {}));
  basket(pen, {glass, holds: 'nothing'});
}
