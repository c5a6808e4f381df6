// The light of the Transfiguration.
import {oval, polar, spokes, taper} from '../../../engine/shapes.js';
import {spaced} from '../../shared/scenery.js';

/** Rings and long beams, centred on the figure who stands in them. */
export function taborLight(pen) {
  spaced(20, 18).forEach((turn, i) =>
    pen.glass(taper([[0, 0], polar(0, 0, i % 2 ? 620 : 480, turn)], 110, 2), i % 2 ? 'light' : 'gold', {
      lead: 5,
      tone: 0.5,
    }),
  );
  pen.glass(oval(0, 0, 216, 362), 'light', {cuts: spokes(0, 0, 0, 400, 20), tone: 0.6, vary: 0.3, lead: 6});
  pen.glass(oval(0, 0, 192, 338), 'blue', {cuts: spokes(0, 0, 0, 400, 20, 0.5), tone: 0.5, vary: 0.5, lead: 5});
}
