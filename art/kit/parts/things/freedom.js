// Signs of captives set free.
import {minus, rod} from '../../../engine/cut.js';
import {oval, petal, polar} from '../../../engine/shapes.js';
import {FINE, points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

/** Stretched between two fists, with its middle link split at the origin. */
export function snappedChain(pen, {glass = 'silver'}) {
  const link = x => minus(oval(x, 0, 37, 28), oval(x, 0, 22, 13));
  for (const turn of [-32, 32, 148, 180, 212])
    pen.glass(petal(`${polar(0, 0, 40, turn)} ${polar(0, 0, 84, turn)}`, 15), 'light', FINE);
  eachSide(pen, side => {
    const half = side.at(24, 0, {turn: -20});
    half.glass(minus(link(0), points('-50,-40 -4,-40 -14,-20 -4,0 -4,20 -16,40 -50,40')), glass, FINE);
    [84, 168].forEach(x => half.glass(link(x), glass, FINE));
    [42, 126].forEach(x => half.glass(rod(`${x - 22},0 ${x + 22},0`, 16), glass, FINE));
  });
}
