// What a figure wears beyond its outfit: a seraph's wings and feast-day earrings.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {petal, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, hoop, points} from '../../shared/ornaments.js';

/** One wing, rising 400 from its root, with its feathers to the right. */
export function seraphWing(pen, {glass = ['ruby', 'orange', 'gold']}) {
  glass.forEach((colour, row) => {
    const reach = 1 - row * 0.27;
    range(6).forEach(i => {
      const length = (190 + i * 42) * reach;
      const quill = `0,0 -14,${-length * 0.55} 0,${-length}`;
      pen
        .at(0, 0, {turn: 40 - i * 8})
        .glass(petal(quill, 62 - row * 9), colour, {lead: 5, tone: (i % 2) * 0.6})
        .lines([quill], 4, shade(colour, -1));
    });
  });
  pen.glass(scallop(rod('4,-10 -4,-70', 30), 12), glass[0], BRIGHT);
}

/** Hangs from the origin. */
export function hoopEarring(pen, {jewel = 'teal'}) {
  pen.glass(hoop(0, 22, 23, 11), 'gold', FINE);
  beads(pen, points('-17,50 17,50 0,58'), 9, jewel);
}
