// The lamp in its niche. The flame is a drawing of its own, so that the app can make it flicker.
import {GLOW, LINEN, NAVE, TEAL_LIGHT} from './colours.js';
import {emblem, placed} from './emblems.js';
import {clipped, drawing, filled, leaded, radiance, roundArch} from './markup.js';

const HOLLOW = roundArch(6, 4, 58, 76);
const lamp = emblem('lamp');
const [flame] = lamp.match(/<g id="flame".*?<\/g>/s);
const onTheSill = markup => placed(markup, 31, 52.16, 51.2);

export const niche = {
  niche: drawing(64, 80, [
    filled(roundArch(2, 0, 62, 76), LINEN),
    filled(HOLLOW, NAVE),
    clipped(HOLLOW, radiance(32, 41.6, 27, TEAL_LIGHT, 0.75), radiance(21.1, 46.1, 12.8, GLOW, 0.9)),
    onTheSill(lamp.replace(flame, '')),
    `<rect y="73" width="64" height="7" rx="3" fill="${LINEN}"/>`,
  ]),
  'niche-flame': drawing(64, 80, onTheSill(leaded(3.2, flame))),
};
