// Finishes, outlines and small ornaments that emblems and animals share.
import {grow, minus} from '../../engine/cut.js';
import {box, oval, symmetric} from '../../engine/shapes.js';

export const FINE = {lead: 4, tone: 0.5};
export const BRIGHT = {lead: 5.5, tone: 0.5};
export const DEEP = {lead: 5.5, tone: -0.4};

export const FLARED_CROSS = symmetric('0,-44 11,-44! 6,-6! 40,-11! 40,11! 6,6! 11,44! 0,44');
export const HEART = symmetric('0,-44 40,-76 84,-42 62,30 0,88');

export const paned = (...cuts) => ({lead: 5.5, tone: 0.3, vary: 0.45, cuts});
export const slab = (x, y, w, h, radius = 8) =>
  grow(box(x + radius, y + radius, w - 2 * radius, h - 2 * radius), radius);
export const hoop = (x, y, radius, width) => minus(oval(x, y, radius), oval(x, y, radius - width));

export function beads(pen, centres, radius, ...glasses) {
  centres.forEach(([x, y], i) => pen.glass(oval(x, y, radius), glasses[i % glasses.length], {lead: 3.5, tone: 0.6}));
}

export function crosslet(pen, x, y, scale, glass = 'gold') {
  pen.at(x, y, {scale}).glass(FLARED_CROSS, glass, FINE);
}

export function flicker(pen, x, y, scale = 1) {
  const wick = pen.at(x, y, {scale});
  wick.glass('0,4 -24,-18 -16,-50 4,-88! 12,-56 25,-22', 'orange', FINE);
  wick.glass('0,0 -11,-16 1,-48! 12,-16', 'light', {lead: 2.5, tone: 0.6});
}
