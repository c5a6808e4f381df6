// The window that the Eucharist walk's five chapters form.
import {box, range} from '../engine/shapes.js';
import {arch} from '../kit/frame.js';
import {CREAM, DARK_LEAD, HUES} from './colours.js';
import {clipped, drawing, filled, glass, group, leaded, polygon, stroked} from './markup.js';

/** From the sill upwards, the way a church window is read. */
const CHAPTER_HUES = ['ruby', 'sapphire', 'emerald', 'amber', 'violet'];
const TIER = 200;
const OUTLINE = polygon(arch(8)[0]);

function tier(name, index) {
  const {deep, base, mid, bright} = HUES[name];
  const top = 1000 - (index + 1) * TIER;
  const band = polygon(box(0, top, 800, TIER));
  const quarries = range(20).map(i =>
    glass(`M${40 + (i % 10) * 80} ${top + Math.floor(i / 10) * 100}l40 50l-40 50l-40-50Z`, i % 2 ? base : mid, bright),
  );
  return [filled(band, deep), leaded(4, quarries)];
}

const beaded = d => [stroked(d, 16, DARK_LEAD), group('stroke-dasharray="0.1 16"', stroked(d, 7, CREAM))];

export const walk = {
  'five-tiers': drawing(
    800,
    1000,
    [
      clipped(
        OUTLINE,
        CHAPTER_HUES.map(tier),
        range(4).map(i => beaded(`M0 ${(i + 1) * TIER}H800`)),
      ),
      beaded(OUTLINE),
    ],
    {pixels: 900},
  ),
};
