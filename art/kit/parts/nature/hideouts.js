// A cave tall enough to stand in.
import {grow} from '../../../engine/cut.js';
import {spokes} from '../../../engine/shapes.js';
import {points} from '../../shared/ornaments.js';

const CRAG = points(
  '-280,0 -290,-600 -150,-800 10,-860 120,-820 146,-730 190,-690 196,-540 226,-470 208,-320 236,-200 214,-110 240,0',
);
const MOUTH = points(
  '-170,0 -160,-300 -120,-560 -70,-650 10,-700 84,-660 112,-570 148,-480 136,-330 164,-210 146,-110 166,0',
);

export function boulderCave(pen, {glass = 'brown', rim = 'tan', inside = 'umber'}) {
  pen.glass(CRAG, glass, {cuts: spokes(0, -420, 0, 600, 18), tone: 0.3});
  pen.glass(grow(MOUTH, 38), rim, {cuts: spokes(0, -400, 0, 600, 16, 0.5), tone: -0.3});
  pen.glass(MOUTH, inside, {cuts: ['-110,60 -110,-340 0,-560 90,-340 96,60'], tone: -0.1, vary: 0.4});
}
