// Small, poor places that sheltered the sick and the faithful.
import {rod, rods} from '../../../engine/cut.js';
import {box, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, flicker, paned, slab} from '../../shared/ornaments.js';
import {archway, casements, corners, spaced, twinCorners, uprights} from '../../shared/scenery.js';

export function plankHut(pen, {glass = 'tan', roof = 'ruby'}) {
  pen.glass(twinCorners('0,-204 104,-122 104,0'), glass, paned(...uprights(spaced(6, 30))));
  pen.glass(rod(corners('-120,-114 0,-208 120,-114'), 26), roof, paned(...uprights(spaced(5, 44))));
  pen
    .glass(box(-74, -102, 60, 102), 'brown', BRIGHT)
    .lines(uprights([-54, -34]), 2.5)
    .dots([[-23, -50]], 4);
  pen.glass(box(8, -100, 80, 56), 'blue', FINE);
  casements(pen, [48], -72, 44);
  crosslet(pen, 0, -148, 0.52, 'white');
  pen.glass(slab(-116, -8, 232, 18), 'chestnut', BRIGHT);
}

/** A flight of stairs rising to the right, with a candlelit altar in the cupboard below. */
export function chapelUnderStairs(pen, {glass = 'brown', inside = 'night'}) {
  const steps = range(7).map(i => [-196 + i * 56, -330 - i * 44]);
  pen.glass(
    rods(
      steps.map(([x, y]) => `${x + 28},${y} ${x + 28},${y - 112}`),
      13,
    ),
    'cream',
    FINE,
  );
  pen.glass(rod('-200,-417 200,-731', 20), glass, BRIGHT);
  pen.glass(
    [
      [-196, 0],
      ...steps.flatMap(([x, y]) => [
        [x, y],
        [x + 56, y],
      ]),
      [196, 0],
    ],
    glass,
    paned(...uprights(spaced(6, 56))),
  );
  steps.forEach(([x, y]) => pen.glass(slab(x - 8, y - 8, 68, 18, 6), 'tan', FINE));
  const chapel = pen.at(-62, -20);
  chapel.glass(archway(0, 0, 204, 322), 'tan', BRIGHT);
  chapel.glass(archway(0, 0, 172, 306), inside, BRIGHT);
  crosslet(chapel, 0, -228, 1.05);
  for (const x of [-50, 50]) {
    chapel.glass(box(x - 9, -160, 18, 56), 'cream', FINE);
    flicker(chapel, x, -162, 0.5);
  }
  chapel.glass(box(-68, -96, 136, 96), 'ruby', paned(...uprights([-24, 24])));
  chapel.glass(slab(-78, -110, 156, 32), 'white', BRIGHT);
}
