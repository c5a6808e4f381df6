// Counting the years and measuring the earth.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, hoop, points, slab} from '../../shared/ornaments.js';
import {globe} from './learning.js';

/** Saint Willibrord's page of days, headed with the year he crossed the sea. */
export function crossingCalendar(pen, {glass = 'brown'}) {
  pen.glass(slab(-112, -134, 224, 268), glass, BRIGHT);
  const page = pen.glass(box(-96, -118, 192, 236), 'cream', FINE);
  const figures = [
    hoop(-54, -54, 22, 10),
    hoop(0, -76, 22, 10),
    rods(['-44,-94 -64,-80 -71,-54', '17,-76 10,-50 -10,-36', '54,-94 70,-80 70,-50 54,-36 38,-50 38,-80 54,-94'], 10),
  ];
  figures.forEach(stroke => page.feature(stroke, shade('ruby', -0.3)));
  range(12).forEach(day => {
    const square = box((day % 4) * 42 - 79, Math.floor(day / 4) * 40 - 12, 32, 30);
    page.wash(square, shade(day === 6 ? 'ruby' : 'blue', 0.5));
  });
}

/** The round world, with people standing hand in hand on it. */
export function peopledGlobe(pen, {glass = ['ruby', 'gold', 'rose', 'orange']}) {
  const skins = ['skinFair', 'skinBrown', 'skinHoney', 'skinCopper'];
  glass.forEach((tunic, i) => {
    const person = pen.at(0, 0, {turn: (i - (glass.length - 1) / 2) * 27}).at(0, -90);
    const skin = skins[i % skins.length];
    person.glass(rods(['-9,-24 -10,0', '9,-24 10,0', '-8,-44 -30,-58', '8,-44 30,-58'], 12), skin, {lead: 3});
    person.glass(points('-12,-54 12,-54 21,-16 -21,-16'), tunic, {lead: 3.5, tone: 0.4});
    person
      .glass(oval(0, -68, 17), skin, {lead: 3.5})
      .wash(oval(0, -86, 20, 10), shade('chestnut'))
      .dots(points('-6,-69 6,-69'), 2.2)
      .lines(['-6,-61 0,-58 6,-61'], 2.2);
  });
  globe(pen, {});
}
