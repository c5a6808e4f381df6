// The wheel that flew to pieces in the legend of Saint Catherine.
import {minus, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, hoop, paned, points} from '../../shared/ornaments.js';

const BREAK = points('0,0 8,-110 -6,-128 12,-142 0,-220 200,-200 170,-90 128,-62 124,-78 100,-52');

export function shatteredWheel(pen, {glass = 'brown'}) {
  const rim = hoop(0, 0, 150, 38);
  const studs = minus(star(0, 0, 180, 128, 14), oval(0, 0, 140));
  const nails = range(16).map(i => polar(0, 0, 131, i * 22.5 + 11));
  const piece = (on, cut) => {
    on.glass(cut(studs, BREAK), 'steel', FINE);
    on.glass(cut(rim, BREAK), glass, paned(...spokes(0, 0, 100, 160, 4, 1))).dots(nails, 5, shade('gold'));
  };
  const bars = range(8).map(i => [[0, 0], polar(0, 0, i < 2 ? 84 : 120, i * 45 + 10)]);
  pen.glass(rods(bars, 21), 'tan', BRIGHT);
  piece(pen, minus);
  piece(pen.at(-6, -44, {turn: 12}), within);
  pen.glass(oval(0, 0, 38), glass, BRIGHT);
  beads(pen, [[0, 0]], 16, 'gold');
}
