// What a face needs to receive Communion on the tongue.
import {shade} from '../../../engine/palette.js';
import {oval, symmetric} from '../../../engine/shapes.js';

/** Laid over a figure's lips, which are at the origin. */
export function offeredTongue(pen) {
  pen.glass(oval(0, 1, 16, 11), 'rose', {lead: 1, tone: -0.6}).feature(oval(0, 1, 13, 7.5), shade('wine', -1));
  pen.glass(symmetric('0,2 9,4! 8,12 0,16'), 'rose', {lead: 1.2, tone: 0.1});
}
