// The windows shown when play stops: a sleeping moon for the day's end, a sun and kite for a break.
import {jitter} from '../engine/pen.js';
import {polar, range, star} from '../engine/shapes.js';
import {CREAM, DARK_LEAD, GLOW, GOLD, HUES, LEAD, LEDGE, STONE, WALL} from './colours.js';
import {emblem, placed} from './emblems.js';
import {
  circle,
  clipped,
  drawing,
  filled,
  glass,
  leaded,
  polygon,
  radiance,
  roundArch,
  sector,
  stroked,
} from './markup.js';

const {ruby, sapphire, emerald, violet} = HUES;
const STONEWORK = roundArch(14, 10, 266, 326);
const OPENING = roundArch(25, 21, 255, 325);
const JOINTS = [
  ...range(10).map(i => polygon([[140, 136], polar(140, 136, 130, i * 20 - 90)])),
  ...range(3).map(i => `M0 ${183 + i * 47}H280`),
].join('');
const ORB = [170, 112];

const sky = tones =>
  [
    [52, 99],
    [99, 152],
    [152, 250],
  ].map(([inner, outer], ring) =>
    range(14).map(i => {
      const [from, to] = [i, i + 1].map(step => ((step + ring / 2) * 360) / 14);
      const tone = tones[Math.floor(Math.abs(jitter(i + 1, ring)) * tones.length)];
      return glass(sector(...ORB, inner, outer, from, to), ...tone);
    }),
  );

const hills = (...tone) => [
  glass('M15 276Q70 232 150 280V335H15Z', ...tone),
  glass('M60 335Q130 240 265 256V335Z', ...tone),
];

const face = (colour, eyes) => [
  leaded(2.6, filled(circle(...ORB, 37), colour)),
  [149, 191].map(x => filled(circle(x, 123, 5), '#fbb9a0')),
  stroked('M164 128q6 6 12 0', 2.4),
  eyes,
];

const framed = (...view) =>
  drawing(280, 350, [
    filled(STONEWORK, LEDGE),
    clipped(STONEWORK, stroked(JOINTS, 1.2, STONE.line)),
    clipped(OPENING, view, placed(emblem('church'), 220, 238, 54)),
    stroked(OPENING, 5, DARK_LEAD),
    `<rect x="1" y="325" width="278" height="16" rx="6" fill="${WALL}"/>`,
  ]);

const NIGHT = [
  ['#1c3a8c', '#2f62c8'],
  ['#182f78', '#2852b0'],
  ['#1c3f94', '#3468d0'],
  ['#182f78', '#2a58bc'],
  ['#322a82', '#5644b4'],
];
const STARS = [
  [112, 56, 9],
  [77, 104, 12],
  [61, 173, 10],
  [162, 199, 7.5],
  [232, 185, 10],
];

const rest = framed(
  leaded(2.2, sky(NIGHT), filled(circle(...ORB, 52), '#3265c2'), hills('#0f5a48', '#1f8562')),
  leaded(
    1.8,
    STARS.map(([x, y, size]) => filled(polygon(star(x, y, size, size / 2, 5)), GLOW)),
  ),
  face(CREAM, stroked('M149 110q7 8 14 0M177 110q7 8 14 0', 2.4)),
  radiance(86, 248, 72, GLOW, 0.8),
  placed(emblem('lamp'), 116, 269, 136),
);

const DAY = [
  ['#5aa5f0', '#b9dcff'],
  [sapphire.pale, '#d8ecff'],
  ['#4a97f0', '#9ccbfb'],
];
const KITE = [
  [76, 128],
  [104, 168],
  [66, 214],
  [46, 158],
];
const BOWS = [
  [64, 232, ruby.mid],
  [82, 248, GOLD],
  [104, 244, violet.mid],
];

const stretch = framed(
  leaded(
    2.2,
    sky(DAY),
    filled(circle(...ORB, 52), CREAM),
    filled(polygon(star(...ORB, 64, 41, 14)), GOLD),
    hills(emerald.mid, emerald.pale),
  ),
  face(
    GLOW,
    [157, 183].map(x => filled(circle(x, 110, 3.4), LEAD)),
  ),
  placed(emblem('dove'), 84, 84, 50),
  placed(emblem('cloud'), 156, 208, 62),
  stroked('M66 214Q58 240 82 248Q102 250 120 234', 2),
  leaded(
    2.4,
    [ruby.mid, GOLD, ruby.mid, CREAM].map((colour, i) =>
      filled(polygon([[73, 163], KITE[i], KITE[(i + 1) % 4]]), colour),
    ),
    BOWS.map(([x, y, colour]) => filled(`M${x - 8} ${y - 5}l16 10v-10l-16 10Z`, colour)),
  ),
  [
    [54, 296],
    [146, 302],
    [188, 292],
    [228, 302],
  ].map(at => placed(emblem('flower'), ...at, 42)),
);

export const pauses = {rest, stretch};
