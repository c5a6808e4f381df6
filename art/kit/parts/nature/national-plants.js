// The plants that Wales and Ireland wear on their saints' days, gripped by the stem.
import {shade} from '../../../engine/palette.js';
import {petal, symmetric, taper} from '../../../engine/shapes.js';
import {FINE, HEART, paned} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

export function welshLeek(pen) {
  const blade = (on, rib, tone) =>
    on.glass(petal(rib, 44), 'green', {lead: 5, tone}).lines([rib], 3, shade('lime', 0.8));
  [-26, -9, 9, 26].forEach(x => pen.glass(taper(`${x / 3},70 ${x * 0.8},92 ${x * 1.2},108`, 10, 5), 'cream', FINE));
  blade(pen, '0,-60 2,-170 0,-270', 0.2);
  eachSide(pen, side => {
    blade(side, '0,-50 24,-160 58,-248', 0.8);
    blade(side, '0,-40 40,-130 92,-176', -0.1);
  });
  pen
    .glass(symmetric('0,-84! 26,-108! 21,-40 22,30 27,58 16,78 0,80'), (x, y) => (y < -50 ? 'lime' : 'white'), {
      ...paned('-40,-54 0,-44 40,-54'),
      tone: 0.7,
    })
    .lines(['-9,-84 -8,0 -11,70', '9,-84 8,0 11,70'], 2.5, shade('green'), 0.5);
}

export function shamrockSprig(pen, {glass = 'green'}) {
  pen.glass(taper('6,60 -2,-30 0,-130', 17, 13), 'lime', FINE);
  [-108, 108, 0].forEach(turn =>
    pen
      .at(0, -130, {turn})
      .at(0, -58, {scale: 0.64})
      .bent(([x, y]) => [x * 0.88, y < -40 ? -40 + (y + 40) * 0.75 : y])
      .glass(HEART, glass, {lead: 8, tone: 0.7})
      .lines(['0,76 0,-36', '-42,-14 0,26! 42,-14'], 7, shade('light'), 0.7),
  );
}
