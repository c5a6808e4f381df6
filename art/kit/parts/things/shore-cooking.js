// Cooking in the open air.
import {rod, rods} from '../../../engine/cut.js';
import {oval} from '../../../engine/shapes.js';
import {FINE, beads, flicker, points} from '../../shared/ornaments.js';
import {eachSide, spaced} from '../../shared/scenery.js';

/** Two fish on a spit, over a ring of glowing coals. */
export function charcoalGrill(pen, {glass = 'steel', fins = 'teal'}, drawPart) {
  eachSide(pen, side => side.glass(rods(['176,-6 180,-176 200,-216', '180,-176 162,-216'], 15), 'brown', FINE));
  pen.glass(
    '-130,-30! -142,-90 -122,-160! -92,-116! -62,-190! -34,-130! 0,-206! 34,-130! 66,-190! 92,-116! 124,-160! 142,-90 130,-30!',
    'ruby',
    FINE,
  );
  spaced(4, 62).forEach(x => flicker(pen, x, -46, 1.3 - Math.abs(x) / 300));
  beads(pen, points('-104,-44 -62,-48 -20,-46 22,-48 64,-46 104,-44'), 21, 'black', 'wine');
  spaced(5, 62).forEach((x, i) => pen.glass(oval(x, -18, 35, 23), 'grey', {lead: 5, tone: (i % 2) * 0.7}));
  pen.glass(rod('-208,-192 208,-192', 12), 'chestnut', FINE);
  [-76, 88].forEach(x => drawPart(pen, {part: 'fish', at: [x, -192], scale: 0.72, glass, fins}));
}
