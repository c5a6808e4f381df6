// A bishop's ring and a queen's jewels.
import {shade} from '../../../engine/palette.js';
import {along, oval, spokes, star} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, points, slab} from '../../shared/ornaments.js';
import {inTurn, uprights} from '../../shared/scenery.js';

function cutGem(pen, glass) {
  pen
    .glass(star(0, 0, 30, 30, 3), glass, FINE)
    .lines(spokes(0, 0, 14, 30, 6), 2.5)
    .wash(star(0, 0, 15, 15, 3), shade('white', 1), 0.55);
}

export function gemRing(pen, {glass = 'gold', jewel = 'ruby'}) {
  pen.glass(hoop(0, 0, 52, 19), glass, BRIGHT);
  pen.glass(oval(0, -48, 32, 18), glass, FINE);
  cutGem(pen.at(0, -70, {turn: 30}), jewel);
}

export function brimmingJewelBox(pen, {glass = 'ruby', jewels = ['green', 'rose', 'sky', 'violet', 'orange']}) {
  pen.glass(slab(-108, -118, 216, 130, 36), 'gold', BRIGHT);
  pen.glass(slab(-92, -102, 184, 110, 26), 'cream', DEEP);
  points('-34,-56 34,-58 -66,-20 0,-22 66,-20').forEach(([x, y], i) =>
    cutGem(pen.at(x, y, {turn: x, scale: 1.15}), inTurn(jewels, i)),
  );
  pen.glass(slab(-110, 0, 220, 88), glass, paned(...uprights([-66, 66])));
  pen.glass(slab(-116, -6, 232, 20), 'gold', FINE);
  beads(pen, along('-50,-4 -36,38 0,56 36,38 50,-10', 19), 10, 'white');
}
