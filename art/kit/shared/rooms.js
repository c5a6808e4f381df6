// The walls, floors and windows that rooms are built from.
import {box, range} from '../../engine/shapes.js';
import {points} from './points.js';
import {WHOLE_WINDOW, archway, brickwork, inTurn, portal} from './scenery.js';

/** Lays a wall and a chequered floor, and returns a pen whose origin is the top middle of the window. */
export function roomShell(pen, wall, floor, course = 76) {
  pen.glass(WHOLE_WINDOW, wall, {cuts: brickwork(0, 0, 800, 800, course), vary: 0.45, lead: 6});
  const room = pen.at(400, 0);
  const receding = room.bent(([x, y]) => [x * (1 + y / 300), 780 + y]);
  for (const row of range(4))
    for (const i of range(10))
      receding.glass(box(i * 80 - 400, row * 55, 80, 55), inTurn([floor].flat(), row + i), {
        lead: 4,
        tone: (row + i) % 2 ? 0.5 : -0.2,
      });
  return room;
}

export function leadedWindow(pen, glass, surround, pointed = false) {
  portal(pen, 0, 0, 90, 220, {surround, pointed});
  const lattice = range(7).flatMap(i =>
    [1, -1].map(side => points(`${-50 * side},${60 - i * 56} ${50 * side},${-52 - i * 56}`)),
  );
  pen.glass(archway(0, 0, 90, 220, pointed), (x, y) => inTurn([glass].flat(), Math.round(y / 28)), {
    cuts: lattice,
    tone: 0.5,
    vary: 0.4,
    lead: 5,
  });
}
