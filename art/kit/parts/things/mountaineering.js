// A climber's axe and rope.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {levels} from '../../shared/scenery.js';

export function iceAxe(pen, {glass = 'brown'}) {
  pen.glass('-11,216! 11,216! 0,270!', 'steel', FINE);
  pen.glass(rod('0,-150 0,214', 24), glass, paned(...levels([-70, 90])));
  pen.glass('-84,-184! -20,-172 50,-170 118,-128! 50,-140 -20,-142 -84,-134!', 'black', paned('-52,-190 -52,-120'));
  pen.glass(slab(-18, -180, 36, 78), 'grey', BRIGHT).dots(
    [
      [0, -156],
      [0, -124],
    ],
    4.5,
  );
}

/** Loops worn from shoulder to hip; the origin is the base of the wearer's neck. */
export function slungRope(pen, {glass = 'tan'}) {
  for (const shift of [-23, 0, 23]) {
    const strand = `${-82 + shift},${22 - shift * 0.4} ${-30 + shift},${130 - shift * 0.3} ${40 + shift * 0.8},${226 - shift * 0.6} 112,${284 - shift * 1.2}`;
    pen.glass(rod(strand, 22), glass, FINE).lines(
      along(strand, 16).map(([x, y]) => `${x - 14},${y + 1} ${x + 14},${y - 1}`),
      3,
      shade('brown', -0.4),
    );
  }
}
