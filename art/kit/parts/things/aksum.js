// The coins of the kingdom of Aksum.
import {shade} from '../../../engine/palette.js';
import {oval, polar, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT, crosslet} from '../../shared/ornaments.js';

export function aksumCoin(pen, {glass = 'gold'}) {
  pen.glass(oval(9, 4, 100), 'orange', BRIGHT).lines(spokes(9, 4, 84, 104, 48), 2.5);
  pen.glass(oval(0, 0, 100), glass, BRIGHT).dots(
    range(20).map(i => polar(0, 0, 86, i * 18)),
    5.5,
    shade('brown', 0.4),
  );
  pen.glass(oval(0, 0, 72), glass, {cuts: spokes(0, 0, 0, 80, 4, 0.5), lead: 4, tone: -0.9, vary: 0.1});
  crosslet(pen, 0, 0, 1.4, 'light');
}
