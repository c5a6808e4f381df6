// Places where Jesus taught and was made known: the Jordan, Jacob's well and the mount.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {brickwork, eachSide, inTurn, spaced} from '../../shared/scenery.js';
import {laidRope} from '../things/halters.js';

/** Rippling water to lay over the legs of someone standing in it. The origin is on the surface. */
export function wadingWater(pen, {glass = ['sky', 'blue']}) {
  for (const row of range(5)) {
    const swell = spaced(13, 72).map((x, i) => `${x},${row * 52 + ((i + row) % 2) * 18}`);
    pen
      .glass(`${swell.join(' ')}! 432,300! -432,300!`, inTurn(glass, row), {lead: 5.5, tone: 0.5 - row * 0.15})
      .wash(rod(swell.join(' '), 20), shade('white', 1), 0.55);
  }
}

/** A wide well-head under a pulley and a leather pail. Its rim is at y -200. */
export function sycharWell(pen, {glass = 'grey', water = 'sky'}) {
  pen.glass(symmetric('0,-200 200,-200! 200,-36! 110,-8 0,0'), glass, {
    cuts: brickwork(-200, -208, 400, 208, 52),
    tone: 0.2,
  });
  const top = pen.at(0, -200).bent(([x, y]) => [x, y * 0.32]);
  top.glass(oval(0, 0, 212), glass, {cuts: spokes(0, 0, 0, 230, 12, 0.5), tone: 0.7, vary: 0.3});
  top.glass(oval(0, 0, 152), 'night', {lead: 5, tone: -0.6});
  top.glass(oval(0, 36, 128, 112), water, {cuts: [oval(0, 36, 76, 60)], lead: 4, tone: 0.2, vary: 0.4});
  eachSide(pen, side => side.glass(rod('140,-238 -20,-590', 19), 'brown', BRIGHT));
  laidRope(pen, {through: '0,-520 0,-430'});
  pen.glass(oval(0, -534, 30), 'tan', {cuts: spokes(0, -534, 0, 34, 6), lead: 5});
  pen.glass(rods(['-42,-390 0,-436! 42,-390'], 8), 'tan', FINE);
  pen
    .glass(symmetric('0,-390 48,-390! 44,-340 26,-314 0,-310'), 'brown', BRIGHT)
    .dots(along('-40,-356 0,-348 40,-356', 14), 3, shade('cream'));
  pen.glass(oval(0, -390, 48, 13), water, FINE);
}

/** The origin is the summit. */
export function grassyMount(pen, {glass = ['lime', 'green']}) {
  const terraces = range(4).map(i => `-420,${i * 100 + 30} 0,${i * 100 + 110} 420,${i * 100 + 30}`);
  const flowers = range(9).flatMap(row =>
    spaced(14, 58).map(x => [x + jitter(x, row) * 22, row * 52 + jitter(row, x) * 18]),
  );
  pen
    .glass(symmetric('0,0 130,24 260,150 420,300! 420,520! 0,520'), (x, y) => inTurn(glass, Math.floor(y / 100)), {
      cuts: terraces,
      lead: 8,
      tone: 0.2,
      vary: 0.3,
    })
    .dots(flowers, 8, shade('white', 1))
    .dots(flowers, 3.5, shade('gold'));
}
