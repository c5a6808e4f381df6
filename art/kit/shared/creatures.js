// Eyes, ears, wings and legs that the animals share.
import {join, rod, soften} from '../../engine/cut.js';
import {LEAD, shade} from '../../engine/palette.js';
import {box, oval, petal, range, taper} from '../../engine/shapes.js';

export function eyes(surface, centres, radius = 5) {
  centres.forEach(([x, y]) =>
    surface
      .feature(oval(x, y, radius), LEAD)
      .feature(oval(x + radius / 3, y - radius / 3, radius / 3), shade('white', 1)),
  );
  return surface;
}

/** Eyes ringed with white, so that they show on dark coats. */
export const ringedEyes = (surface, centres, radius = 6) =>
  eyes(surface.dots(centres, radius + 2.5, shade('cream')), centres, radius);

export function ears(pen, lines, width, glass) {
  lines.forEach(line => pen.glass(petal(line, width), glass, {lead: 5}).lines([line], width / 3, shade('rose', 0.5)));
}

export function birdLegs(pen, height, glass = 'gold') {
  [-14, 12].forEach(x =>
    pen.at(x, 0).glass(join(rod(`0,${-height} 0,-4`, 8), rod('-8,-3 16,-3', 8)), glass, {lead: 3.5}),
  );
}

/** A trunk on four legs that reach y = 0, the near pair cut in one piece with it. Returns the coat to paint on. */
export function fourLegged(pen, trunk, glass, {hind, fore, height, width, hoof}) {
  const ankle = width * 0.5;
  const foot = x =>
    hoof ? box(x - ankle / 2 - 1, -14, ankle + 5, 14) : rod(`${x},${-ankle / 2} ${x + 10},${-ankle / 2}`, ankle + 2);
  const foreleg = x => join(taper(`${x},${-height} ${x + 2},${-height * 0.45} ${x},-8`, width, ankle), foot(x));
  const hindleg = x =>
    join(
      taper(
        `${x + 10},${-height * 1.1} ${x + 4},${-height * 0.7} ${x - 10},${-height * 0.4} ${x - 10},-8`,
        width * 1.35,
        ankle * 0.9,
      ),
      foot(x - 10),
    );
  const shod = surface => (hoof ? surface.wash(box(-300, -15, 600, 20), shade(hoof)) : surface);
  [hindleg(hind + width * 0.95), foreleg(fore - width * 0.9)].forEach(leg =>
    shod(pen.glass(leg, glass, {lead: 5, tone: -0.6})),
  );
  const haunch = [
    [0.7, 0.55],
    [1.05, 1.05],
    [0.2, 1.38],
    [-1.6, 1.3],
  ]
    .map(([out, up]) => `${hind + width * out},${-height * up}`)
    .join(' ');
  const cuts = [
    haunch,
    `${fore - width * 0.5},${-height * 0.55} ${fore - width * 0.95},${-height * 1.15} ${fore - width * 0.6},${-height * 1.6} ${fore - width},${-height * 3}`,
  ];
  return shod(
    pen.glass(soften(join(trunk, hindleg(hind), foreleg(fore)), 8), glass, {lead: 6, tone: 0.3, vary: 0.25, cuts}),
  );
}

export function raisedWing(pen, glass) {
  range(5).forEach(i =>
    pen.glass(petal(`0,0 ${-66 + i * 13},${-14 - i * 19} ${-140 + i * 14},${-40 - i * 34}`, 38), glass, {
      lead: 4.5,
      tone: i * 0.3 - 0.5,
    }),
  );
}
