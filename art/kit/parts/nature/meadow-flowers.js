// Small wild flowers, drawn large and gripped by their stalks.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, polar} from '../../../engine/shapes.js';
import {FINE, HEART, points} from '../../shared/ornaments.js';

function violetBloom(pen, glass) {
  [-34, 34, -104, 104, 180].forEach((turn, i) =>
    pen
      .at(0, 0, {turn})
      .glass(oval(0, -31, 22, 29), glass, {lead: 4, tone: i < 2 ? 0.1 : 0.9})
      .lines(['0,-8 0,-38', '-4,-8 -10,-30', '4,-8 10,-30'], 3, shade('white')),
  );
  pen.glass(oval(0, 0, 10), 'gold', {lead: 3});
}

export function threeViolets(pen, {glass = 'violet'}) {
  const blooms = points('-60,-150 62,-144 2,-238');
  blooms.forEach(([x, y]) => pen.glass(rod(`${-x / 8},56 ${x / 7},-50 ${x},${y}`, 10), 'lime', FINE));
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .at(42, -64, {scale: 0.46, turn: -112})
      .glass(HEART, 'green', {tone: 0.6})
      .lines(['0,-40 0,70', '0,-10 44,-30', '0,-10 -44,-30'], 7);
  blooms.forEach(([x, y]) => violetBloom(pen.at(x, y, {turn: x / 4}), glass));
}

/** The cross gentian, whose flowers have four petals. */
export function crossGentian(pen, {glass = 'blue'}) {
  pen.glass(rod('0,60 2,-80 0,-230', 13), 'lime', FINE);
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(rod('0,-110 26,-130 54,-176', 9), 'lime', FINE);
    ['0,-40 46,-62 92,-54', '0,-80 42,-108 88,-108'].forEach(rib =>
      side.glass(petal(rib, 32), 'green', FINE).lines([rib]),
    );
  }
  points('-56,-178 56,-178 0,-256').forEach(([x, y]) => {
    [45, 135, 225, 315].forEach(angle =>
      pen
        .glass(petal(`${x},${y} ${polar(x, y, 60, angle + x / 3)}`, 42), glass, {lead: 4, tone: 0.7})
        .lines([`${x},${y} ${polar(x, y, 42, angle + x / 3)}`], 7, shade('sky', 1)),
    );
    pen.glass(oval(x, y, 10), 'white', {lead: 3});
  });
}
