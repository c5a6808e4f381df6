// A bell tower seen close, with its bell in full swing.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, paned, slab} from '../../shared/ornaments.js';
import {archway, finial, masonry, pitchedRoof} from '../../shared/scenery.js';

function swingingBell(pen) {
  pen.glass(oval(-22, 152, 17), 'orange', BRIGHT);
  pen
    .glass(symmetric('0,10 34,20 48,60 56,100 78,128! 0,128'), 'gold', paned('-70,50 0,56 70,50'))
    .lines(['-26,64 -32,94 -44,116'], 8, shade('light', 1));
  pen.glass(slab(-82, 122, 164, 22, 10), 'gold', BRIGHT);
  pen.glass(slab(-44, -10, 88, 26), 'brown', DEEP);
}

export function ringingBelfry(pen, {glass = 'ginger', roof = 'teal', hour = 3}) {
  masonry(pen, 0, 0, 230, 640, glass);
  finial(pen, 0, -704, 1.2);
  pitchedRoof(pen, 0, -640, 262, 70, roof);
  pen.glass(archway(0, -410, 190, 216), 'night', DEEP);
  pen.glass(slab(-128, -414, 256, 24), 'cream', BRIGHT);
  swingingBell(pen.at(16, -590, {turn: 14}));
  const clock = pen.at(0, -296);
  clock.glass(oval(0, 0, 80), roof, paned(...spokes(0, 0, 0, 90, 8, 0.5)));
  clock
    .glass(oval(0, 0, 63), 'white', BRIGHT)
    .wash(rods(spokes(0, 0, 50, 57, 12), 4))
    .feature(rods(['0,0 0,-44', spokes(0, 0, 0, 32, 12)[hour % 12]], 8));
}
