// A prison cell by night.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {spokes, star} from '../../../engine/shapes.js';
import {roomShell} from '../../shared/rooms.js';
import {archway, spaced} from '../../shared/scenery.js';

/** Fills the window. `grating` is the middle of the barred window's sill. */
export function dungeonVault(pen, {glass = 'violet', floor = 'black', grating = [400, 320]}) {
  roomShell(pen, glass, floor, 72);
  const sill = pen.at(...grating);
  sill.glass(archway(0, 22, 226, 222), 'grey', {cuts: spokes(0, -84, 0, 200, 12, 0.5), lead: 6, vary: 0.4});
  sill
    .glass(archway(0, 0, 176, 176), 'night', {lead: 5, tone: -0.5})
    .wash(star(0, -128, 17, 7, 5), shade('light'))
    .wash(star(46, -40, 14, 6, 5), shade('light'));
  const bars = spaced(4, 46).map(x => `${x},-4 ${x},${x ** 2 / 140 - 174}`);
  sill.glass(rods([...bars, '-84,-80 84,-80'], 12), 'steel', {lead: 3.5});
}
