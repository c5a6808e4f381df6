// Flowers gathered by the armful.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, polar, range, spokes} from '../../../engine/shapes.js';
import {FINE, paned, points} from '../../shared/ornaments.js';
import {inTurn} from '../../shared/scenery.js';
import {leaf, rose} from '../nature/plants.js';

/** A fold of a cloak, held up by its corners and heaped with roses. */
export function cloakfulOfRoses(pen, {glass = 'blue', blooms = ['ruby', 'rose', 'white']}) {
  [-70, -38, 38, 70].forEach(turn => leaf(pen.at(turn * 1.9, -56, {turn}), {glass: 'lime'}));
  pen.glass(oval(0, -26, 150, 60), 'green', FINE);
  points('-76,-72 0,-86 76,-72 -118,-26 118,-26 -42,-6 42,-6').forEach(([x, y], i) =>
    rose(pen.at(x, y, {turn: i * 40, scale: 1.04}), {glass: inTurn(blooms, i)}),
  );
  pen.glass(
    '-176,-26! -100,26 0,44 100,26 176,-26! 134,86 0,140 -134,86',
    glass,
    paned('-180,-26 -96,58 0,80 96,58 180,-26', '-180,-10 -104,84 0,112 104,84 180,-10'),
  );
  pen.glass(rod('-174,-24 -100,26 0,44 100,26 174,-24', 17), 'gold', FINE);
}

function openLily(pen) {
  for (const turn of [60, 180, 300, 0, 120, 240]) {
    pen
      .at(0, 0, {turn})
      .glass(petal('0,4 0,-34 5,-68', 36), 'white', {lead: 3.5, tone: turn % 120 ? 0 : 1})
      .lines(['0,-14 1,-50'], 2.5, shade('lime', 0.4));
  }
  pen.glass(rods(spokes(0, 0, 0, 17, 5), 8), 'gold', {lead: 1.5, tone: 0.4}).dots(
    range(5).map(i => polar(0, 0, 17, i * 72)),
    5,
    shade('orange'),
  );
}

/** Open lilies in a bunch, gripped by the stems. */
export function lilySheaf(pen) {
  const heads = points('0,-250 -62,-162 60,-150');
  pen.glass(
    rods(
      heads.map(([x, y]) => `${-x / 5},70 0,-10 ${x},${y}`),
      12,
    ),
    'green',
    FINE,
  );
  [-58, 60, -20, 22].forEach(turn => leaf(pen.at(0, -34, {turn, scale: 1.15}), {glass: 'lime'}));
  heads.forEach(([x, y]) => openLily(pen.at(x, y, {turn: x / 3})));
}

/** A round bunch tied with a ribbon, gripped by the stems. */
export function tiedPosy(pen, {glass = 'sky', blooms = ['rose', 'white', 'gold', 'white', 'rose', 'ruby']}) {
  pen.glass(rods(['-22,70 0,-20 40,-100', '0,74 0,-100', '22,70 0,-20 -40,-100'], 13), 'green', FINE);
  range(7).forEach(i => leaf(pen.at(...polar(0, -150, 58, i * 45 - 135), {turn: i * 45 - 135}), {glass: 'lime'}));
  [...range(5).map(i => polar(0, -150, 60, i * 72)), [0, -150]].forEach(([x, y], i) =>
    rose(pen.at(x, y, {scale: 0.86}), {glass: inTurn(blooms, i)}),
  );
  pen.glass('0,-40! 50,-60! 50,-14! 0,-30! -50,-14! -50,-60!', glass, FINE);
}
