// Things that prisoners escaped with.
import {oval, petal, range, ribbon} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {eachSide, inTurn} from '../../shared/scenery.js';

const STRIP = 92;

/** Strips of blanket knotted together, hanging from the origin. */
export function blanketRope(pen, {glass = ['ruby', 'white'], strips = 4}) {
  range(strips).forEach(i => {
    const strip = pen.at(0, i * STRIP, {flip: i % 2 === 1});
    strip
      .glass(
        ribbon(`0,0 7,${STRIP / 2} 0,${STRIP}`, t => 18 + 14 * Math.sin(Math.PI * t)),
        inTurn(glass, i),
        BRIGHT,
      )
      .lines(['-4,24 8,46 6,74'], 3);
    eachSide(strip, (side, far) => side.glass(petal('0,0 26,4 46,24', 19), inTurn(glass, i + Number(far)), FINE));
    strip.glass(oval(0, 0, 20, 17), inTurn(glass, i), FINE).lines(['-12,-10 0,-2 6,14', '0,-14 10,-6 15,6'], 3);
  });
}
