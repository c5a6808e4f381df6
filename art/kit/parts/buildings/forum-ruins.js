// What is left of ancient Rome.
import {box} from '../../../engine/shapes.js';
import {BRIGHT, paned, points, slab} from '../../shared/ornaments.js';
import {uprights} from '../../shared/scenery.js';

/** Two columns under a broken lintel, and the stump of a third. */
export function ruinedColonnade(pen, {glass = 'cream'}, drawPart) {
  for (const x of [-84, 4])
    drawPart(pen, {part: 'romanColumn', at: [x, -20], scale: 0.75, height: 400, glass, trim: glass});
  pen
    .glass(points('-130,-318 -130,-368 -10,-368 6,-350 30,-354 52,-318'), glass, paned('-60,-380 -52,-310'))
    .lines(['-124,-342 -50,-342 20,-340']);
  pen.glass(points('66,-36 68,-170 84,-150 96,-160 112,-128 114,-36'), glass, paned(...uprights([82, 98])));
  pen.glass(slab(54, -42, 72, 22), glass, BRIGHT);
  pen.glass(box(-136, -22, 272, 22), 'tan', paned(...uprights([-44, 48])));
}
