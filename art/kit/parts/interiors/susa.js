// The court of the kings of Persia.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, beads} from '../../shared/ornaments.js';
import {roomShell} from '../../shared/rooms.js';
import {spaced, uprights} from '../../shared/scenery.js';

/** Glazed brick, a frieze of rosettes and linen hangings, filling the window. */
export function susaHall(pen, {glass = 'teal', frieze = 'night', hangings = ['white', 'violet']}) {
  const room = roomShell(pen, glass, ['wine', 'cream'], 58);
  const band = room.glass(box(-400, 232, 800, 70), frieze, {cuts: uprights(spaced(10, 80))});
  spaced(9, 80).forEach(x => band.wash(star(x, 267, 27, 15, 10), shade('cream')).dots([[x, 267]], 9, shade('orange')));
  spaced(3, 210).forEach(x =>
    [150, 116, 82].forEach((drop, i) => room.glass(oval(x, 40, 116, drop), hangings[i % 2], BRIGHT)),
  );
}

/** A long rod with a lotus knob, gripped at the origin. */
export function lotusSceptre(pen) {
  pen.glass(rod('0,60 0,-230', 22), 'gold', BRIGHT);
  pen.glass(oval(0, -270, 34), 'gold', BRIGHT).wash(star(0, -274, 24, 9, 4), shade('light', 1));
  pen.glass(symmetric('0,-256 14,-238! 42,-252! 30,-220 12,-204! 0,-204'), 'gold', {lead: 5});
  beads(
    pen,
    [
      [0, -196],
      [0, 66],
    ],
    16,
    'ruby',
  );
}
