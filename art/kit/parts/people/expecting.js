// The rounded robe of a mother who is expecting a baby, laid over a figure.
import {taper} from '../../../engine/shapes.js';

/** Faces right. The origin is the middle of its high sash. */
export function expectantWaist(pen, {glass = 'orange', sash = 'wine'}) {
  pen.glass('-92,0! 100,0! 156,160 150,420! -116,420!', glass, {
    cuts: ['-50,100 -64,430', '10,100 8,430', '80,100 82,430'],
    tone: -0.3,
    vary: 0.4,
  });
  pen.glass('-92,0! 100,0! 160,56 172,134 118,204 20,212 -66,140', glass, {tone: 0.5});
  pen.glass(taper('-96,6 0,-4 106,0', 28), sash, {lead: 5.5});
}
