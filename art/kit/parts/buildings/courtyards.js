// The walls round Jerusalem's courtyards.
import {box, spokes} from '../../../engine/shapes.js';
import {BRIGHT} from '../../shared/ornaments.js';
import {archway, masonry} from '../../shared/scenery.js';

export function copedCourtWall(pen, {glass = 'teal', width = 800, height = 300}) {
  masonry(pen, 0, 0, width, height, glass);
  pen.glass(box(-width / 2 - 14, -height - 24, width + 28, 28), 'tan', BRIGHT);
}

/** A lit arch in a wall 360 tall. Stand someone in it, then lay a `copedCourtWall` below as its parapet. */
export function courtyardGallery(pen, {glass = 'wine', inside = 'teal'}) {
  copedCourtWall(pen, {glass, width: 340, height: 336});
  pen.glass(archway(0, 0, 280, 316), 'tan', {cuts: spokes(0, -176, 0, 320, 16, 0.5)});
  pen.glass(archway(0, 0, 240, 296), inside, {cuts: spokes(0, -176, 0, 320, 12), vary: 0.4});
}
