// The panelled wall of a Tudor house, and the hiding place behind it.
import {shade} from '../../../engine/palette.js';
import {box, range, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {WHOLE_WINDOW, brickwork, corners, spaced} from '../../shared/scenery.js';

export function oakPanelling(pen, {glass: [panel, rail] = ['brown', 'chestnut']}) {
  pen.glass(WHOLE_WINDOW, rail);
  for (const row of range(6))
    spaced(6, 126, 400).forEach((x, i) =>
      pen
        .glass(box(x - 49, row * 166 + 24, 98, 138), panel, {lead: 5, tone: (row + i) % 2 ? 0.8 : 0.2})
        .wash(star(x, row * 166 + 93, 30, 12, 4), shade('tan', 0.6), 0.7),
    );
}

/** A panel swung open on the right, with a priest peeping out of the recess. */
export function secretPanel(pen, {glass = 'tan'}, drawPart) {
  pen.glass(box(-96, -296, 192, 296), glass, BRIGHT);
  pen.glass(box(-82, -282, 164, 268), 'night', {cuts: brickwork(-82, -282, 164, 268, 45), lead: 5, vary: 0.4});
  drawPart(pen, {
    part: 'halfLength',
    at: [-8, -130],
    scale: 0.46,
    depth: 250,
    build: 'slight',
    outfit: 'albAndStole',
    halo: false,
    skin: 'skinFair',
    hair: 'short blond',
    beard: 'pointed',
    facing: -0.7,
    arms: ['pray', 'pray'],
  });
  pen.glass(corners('82,-284 142,-320 142,24 82,-12'), glass, BRIGHT);
  ['96,-270 128,-288 128,-160 96,-160', '96,-136 128,-136 128,-10 96,-28'].forEach(inset =>
    pen.glass(corners(inset), 'brown', FINE),
  );
}
