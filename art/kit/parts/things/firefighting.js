// A house fire and what puts it out.
import {rod} from '../../../engine/cut.js';
import {bothSides, oval, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

/** Has no handle, so it can be turned to pour. Its origin is its centre. */
export function firePail(pen, {glass = 'brown'}) {
  pen.glass(symmetric('0,-66 74,-66! 56,66! 0,76'), glass, paned(...bothSides(['18,-80 13,90', '50,-80 36,90'])));
  for (const band of ['-68,-26 0,-12 68,-26', '-59,38 0,50 59,38']) pen.glass(rod(band, 15), 'steel', FINE);
  pen.glass(oval(0, -66, 76, 28), 'tan', BRIGHT);
  pen.glass(oval(0, -66, 63, 18), 'sky', FINE);
}

export function blazingCottage(pen, {glass = 'cream', roof = 'chestnut'}, drawPart) {
  drawPart(pen, {part: 'cottage', glass, roof, door: 'blue'});
  drawPart(pen, {part: 'tongueOfFire', at: [-54, -168], scale: 0.72, turn: -14});
  drawPart(pen, {part: 'tongueOfFire', at: [56, -164], scale: 0.84, turn: 10});
}
