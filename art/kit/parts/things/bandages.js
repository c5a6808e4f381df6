// Linen for binding up someone who is hurt.
import {shade} from '../../../engine/palette.js';
import {oval, taper} from '../../../engine/shapes.js';
import {FINE, slab} from '../../shared/ornaments.js';

/** Wound round a limb that lies along the x axis. */
export function limbBandage(pen, {glass = 'white'}) {
  pen.glass(slab(-50, -38, 100, 76, 12), glass, {
    ...FINE,
    cuts: ['-34,-44 -18,0 -20,44', '-6,-44 8,0 4,44', '22,-44 32,0 26,44'],
    vary: 0.4,
  });
}

/** The origin is the middle of the forehead. */
export function browBandage(pen, {glass = 'white'}) {
  pen.glass('-84,-2! 0,-28 80,-22! 84,16! 0,12 -86,38!', glass, FINE);
  pen.glass('-78,-30! 0,-30 84,0! 84,26! 0,0 -84,2!', glass, {lead: 4, tone: 1});
}

/** A roll at the origin, paying out as far as `to`. */
export function bandageRoll(pen, {glass = 'white', to: [x, y] = [40, 150]}) {
  pen.glass(taper(`0,0 ${x / 3 + 22},${y / 3} ${x * 0.7 - 12},${y * 0.7} ${x},${y}`, 30), glass, FINE);
  pen.glass(oval(0, 0, 32), glass, FINE).lines(['0,0 8,4 0,13 -13,0 0,-20 21,-4 12,21'], 4.5, shade('grey', -1));
}
