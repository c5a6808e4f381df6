// Buildings that name a city: Paris, Seville, and the ruins of a Roman town.
import {box, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {
  corners,
  cupola,
  finial,
  masonry,
  openings,
  portal,
  spaced,
  spokedDisc,
  uprights,
} from '../../shared/scenery.js';

export function notreDameFront(pen, {glass = 'cream'}) {
  pen.glass(corners('-14,-220 0,-350 14,-220'), 'steel', FINE);
  for (const x of [-68, 68]) {
    masonry(pen, x, -210, 76, 110, glass, 0.4);
    openings(pen, spaced(2, 30, x), -232, 18, 68, {pointed: true});
    pen.glass(box(x - 42, -328, 84, 14), 'tan', FINE);
  }
  masonry(pen, 0, 0, 212, 216, glass);
  [-224, -108].forEach(y => pen.glass(box(-110, y, 220, 18), 'tan', FINE).lines(uprights(spaced(14, 15)), 3));
  spokedDisc(pen, 0, -157, 34, 'blue', 'ruby');
  openings(pen, [-83, -59, 59, 83], -124, 16, 60, {glass: 'blue', pointed: true});
  spaced(3, 68).forEach(x => portal(pen, x, 0, 40, 72, {glass: 'ruby', pointed: true}));
}

export function giraldaTower(pen, {glass = 'tan'}) {
  finial(pen, 0, -424);
  cupola(pen, 0, -400, 18, 26, 'gold');
  masonry(pen, 0, -350, 48, 52, 'cream');
  openings(pen, [0], -358, 18, 34);
  masonry(pen, 0, -280, 96, 70, 'cream');
  openings(pen, spaced(3, 28), -292, 17, 44);
  masonry(pen, 0, 0, 96, 280, glass, 0.4);
  [-356, -286].forEach(y => pen.glass(box(-54, y, 108, 12), 'orange', FINE));
  [-216, -144, -72].forEach(y => openings(pen, spaced(2, 24), y, 17, 44, {pointed: true}));
}

export function brokenColumn(pen, {glass = 'cream', height = 220}) {
  const top = pen.at(0, -height);
  top
    .glass(corners(`-32,0 -14,20 0,12 14,42 32,36 35,${height} -35,${height}`), glass, {
      ...BRIGHT,
      cuts: ['-40,110 40,112'],
    })
    .lines(uprights(spaced(4, 14)), 3.5, undefined, 0.35);
  pen.glass(box(-50, -24, 100, 24), glass, BRIGHT);
  corners('-26,-30 -6,-52 -24,-72 12,-82 28,-108').forEach(([x, y]) => pen.glass(oval(x, y, 15, 12), 'green', FINE));
}
