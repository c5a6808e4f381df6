// The porch of the Temple in Jerusalem, where the teachers sit.
import {shade} from '../../../engine/palette.js';
import {along, box, spokes} from '../../../engine/shapes.js';
import {roomShell} from '../../shared/rooms.js';
import {archway, eachSide, portal, shaft, spaced, uprights} from '../../shared/scenery.js';

/** Fills the window. The top step is a seat at y 640. */
export function templePorch(pen, {glass = 'wine', niche = 'blue', steps = 'tan'}) {
  const room = roomShell(pen, glass, ['teal', 'cream']);
  portal(room, 0, 700, 270, 570, {surround: 'cream'});
  room.glass(archway(0, 700, 270, 570), niche, {cuts: spokes(0, 290, 0, 700, 20, 0.5), tone: 0.1, vary: 0.7});
  eachSide(room, side => shaft(side, 164, 700, 50, 450, 'white', 'teal'));
  [300, 420, 540].forEach((width, i) => {
    const top = 640 + i * 74;
    room
      .glass(box(-width / 2, top, width, 74), steps, {cuts: uprights(spaced(3 + i, 100)), lead: 6, vary: 0.4})
      .dots(along(`${-width / 2},${top + 16} ${width / 2},${top + 16}`, 24), 4.5, shade('cream'));
  });
}
