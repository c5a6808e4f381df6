// Skies and water in panes wide enough to colour. The glories spread from the middle of a halo.
import {join, soften} from '../../../engine/cut.js';
import {box, oval, polar, range, spokes, star} from '../../../engine/shapes.js';

const HEAVENS = oval(0, 0, 900);

const ripple = (y, height, length, phase) =>
  range(161).map(i => [i * 10 - 800, y + height * Math.sin((i * 20 * Math.PI) / length + phase)]);

export function broadRings(pen) {
  pen.glass(HEAVENS, 'blue', {cuts: spokes(0, 0, 0, 950, 10)});
  pen.glass(oval(0, 0, 282), 'sky', {cuts: spokes(0, 0, 0, 300, 10, 0.5)});
}

export function broadBands(pen) {
  pen.glass(box(-790, -600, 1580, 1400), 'sky', {cuts: range(6).map(i => ripple(i * 115 - 150, 18, 400, i * 0.7))});
}

export function broadDiamonds(pen) {
  const cuts = range(15).flatMap(i => [1, -1].map(side => [-5, 5].map(k => [(i - 7 + side * k) * 180, k * 250])));
  pen.glass(HEAVENS, 'sky', {cuts});
}

export function petalGlory(pen) {
  pen.glass(HEAVENS, 'blue');
  const petals = range(12).map(i => oval(...polar(0, 0, 226, i * 30), 64));
  pen.glass(join(oval(0, 0, 226), ...petals), 'rose', {cuts: spokes(0, 0, 0, 300, 12, 0.5)});
}

export function starGlory(pen) {
  pen.glass(HEAVENS, 'blue', {cuts: spokes(0, 0, 0, 950, 12)});
  pen.glass(star(0, 0, 350, 196, 12), 'orange', {cuts: spokes(0, 0, 0, 300, 12, 0.5)});
}

/** Left plain, for stars and clouds to be laid on. */
export function openSky(pen) {
  pen.glass(HEAVENS, 'blue');
}

export function plumpStar(pen) {
  pen.glass(soften(star(0, 0, 56, 29, 5), -4), 'light', {lead: 5});
}

export function broadSea(pen) {
  pen.glass(box(-420, 0, 840, 460), 'blue', {cuts: range(4).map(i => ripple(84 + i * 92, 10, 130, i * 2))});
}
