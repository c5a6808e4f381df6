// Healing herbs from a convent garden.
import {rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, polar, symmetric} from '../../../engine/shapes.js';
import {FINE, paned, points} from '../../shared/ornaments.js';
import {eachSide, spaced} from '../../shared/scenery.js';

function umbel(pen, glass) {
  pen.glass(
    rods(
      spaced(3, 28).map(x => `0,0 ${x},-36`),
      7,
    ),
    'lime',
    {lead: 3, tone: 0.6},
  );
  pen.glass(scallop(oval(0, -46, 34, 10), 10), glass, FINE).dots(
    spaced(5, 15).map((x, i) => [x, -42 - (i % 2) * 9]),
    3.5,
    shade('orange'),
  );
}

/** The origin is on the stalks, just above the bulb. */
export function floweringFennel(pen, {glass = 'gold'}) {
  eachSide(pen, side => {
    const fronds = [0, 32, 64, 96, 128].map(turn => `50,-74 ${polar(50, -74, 44, turn)}`);
    side.glass(rods(['8,10 22,-40 50,-74', ...fronds], 11), 'green', {lead: 3.5, tone: 0.8});
  });
  points('-46,-138 46,-138 0,-190').forEach(([x, y]) => {
    pen.glass(rod(`${x / 6},30 ${x / 3},-70 ${x},${y}`, 13), 'lime', FINE);
    umbel(pen.at(x, y, {turn: x / 2}), glass);
  });
  pen
    .glass(symmetric('0,24 20,14! 28,40 46,72 34,102 0,110'), 'cream', paned(...bothSides(['6,16 22,70 8,114'])))
    .wash(oval(0, 20, 50, 24), shade('lime', 0.6), 0.7);
}
