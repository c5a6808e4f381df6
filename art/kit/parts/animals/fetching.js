// A dog with something in its mouth, standing on the origin.
import {LEAD} from '../../../engine/palette.js';
import {oval, symmetric} from '../../../engine/shapes.js';
import {dog} from './hounds.js';

/** `carries` is a layer, placed from the middle of the jaws. */
export function fetchingDog(pen, {carries = {part: 'loaf', scale: 0.6, at: [0, 12]}, ...coat}, drawPart) {
  dog(pen, coat);
  const jaws = pen.at(74, -124, {turn: 8});
  jaws.glass(oval(0, 6, 17, 14), 'cream', {lead: 3});
  drawPart(jaws, carries);
  jaws
    .glass(symmetric('0,-32 20,-26 27,-10 15,0 0,-5!'), 'cream', {lead: 2.5, tone: 0.4})
    .feature(oval(0, -21, 10, 7), LEAD)
    .features(['0,-18 0,-4']);
}
