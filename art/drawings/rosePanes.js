// Cuts the rose window: a pane for each day of a leap year, and a ring of 15 for saints who share a day.
import {area, minus} from '../engine/cut.js';
import {bounds, mirror, polar, range, star} from '../engine/shapes.js';
import {pathData} from '../outputs/svg.js';
import {CREAM, GLOW, GOLD, HUES, tint} from './colours.js';
import {polygon} from './markup.js';

export const PETAL = 'M-10.84 -58L-33.36 -142A34.5 34.5 0 1 1 33.36 -142L10.84 -58Q0 -60 -10.84 -58Z';
export const PETAL_HUES = ['ruby', 'sapphire', 'emerald', 'violet'];

const DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const HEAD = [0, -151];
/** Where each course of a petal's stem meets its right edge. */
const COURSES = [
  [10.84, -58],
  [15.67, -76],
  [21.03, -96],
  [26.39, -116],
  [33.36, -142],
];

const arc = (centre, radius, from, to) => range(25).map(i => polar(...centre, radius, from + ((to - from) * i) / 24));
const wedge = (centre, inner, outer, from, to) => [...arc(centre, outer, from, to), ...arc(centre, inner, to, from)];
const deepPane = (outline, hue, i) => ({outline, edge: i % 2 ? hue.mid : hue.base, centre: hue.bright});
const palePane = (outline, edge) => ({outline, edge, centre: tint(edge, 0.55)});

const stem = hue =>
  range(4).flatMap(row => {
    const [[near, bottom], [far, top]] = COURSES.slice(row);
    const right = [
      [0, bottom],
      [near, bottom],
      [far, top],
      [0, top],
    ];
    const halves = [deepPane(mirror(right), hue, row), deepPane(right, hue, row + 1)];
    const [reach, middle] = [(near + far) * 0.28, (bottom + top) / 2];
    const diamond = [
      [0, bottom],
      [reach, middle],
      [0, top],
      [-reach, middle],
    ];
    return row < 3 ? [...halves, palePane(diamond, row % 2 ? CREAM : GOLD)] : halves;
  });

const ring = (hue, count) =>
  range(count).map(i =>
    deepPane(wedge(HEAD, 12, 34.5, 180 + (i * 360) / count, 180 + ((i + 1) * 360) / count), hue, i),
  );

const flower = hue => [
  ...range(8).map(i => {
    const angle = 180 + i * 45;
    const lobe = arc(polar(...HEAD, 15.78, angle), 7.2, angle - 79.5, angle + 79.5);
    return palePane([HEAD, ...lobe], i % 2 ? hue.pale : tint(hue.pale, 0.62));
  }),
  palePane(arc(HEAD, 8, 0, 360), GOLD),
];

/** Trims each pane by those laid over it, so that dimming one never dims its neighbour. */
const fitted = panes =>
  panes.map((pane, i) => {
    const pieces = panes.slice(i + 1).reduce((shape, over) => minus(shape, [over.outline]), [pane.outline]);
    const [largest] = pieces.sort((a, b) => area([b]) - area([a]));
    return {...pane, outline: largest};
  });

function rotated(points, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map(f => f((degrees * Math.PI) / 180));
  return points.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** Each month's panes, from the heart outwards. */
export const MONTHS = DAYS.map((days, month) => {
  const hue = HUES[PETAL_HUES[month % PETAL_HUES.length]];
  const [below, above] = [stem(hue), flower(hue)];
  const panes = fitted([...below, ...ring(hue, days - below.length - above.length), ...above]);
  return panes.map(pane => ({...pane, outline: rotated(pane.outline, month * 30)}));
});

export const HEART = range(15).map(i => {
  const edge = [GLOW, GOLD, HUES.amber.base][i % 3];
  return {outline: wedge([0, 0], 34, 51, i * 24, (i + 1) * 24), edge, centre: edge};
});

function clockwise(points) {
  const turning = points.reduce((sum, [x, y], i) => sum + points.at(i - 1)[0] * y - x * points.at(i - 1)[1], 0);
  return turning > 0 ? points : [...points].reverse();
}

function traced({outline}) {
  const [x, y] = bounds([outline]).centre.map(value => Math.round(value * 10) / 10);
  return {d: pathData([clockwise(outline)], {tolerance: 0.25}), x, y};
}

/** The star beside each petal, which lights when its month is full. */
export const MONTH_STARS = range(12).map(month => polygon(star(...polar(0, 0, 188, month * 30 + 15), 10, 5, 5)));

/** What the app needs to dim unlit panes, to fly a star to one and to mark a full month. */
export const rosePanes = {
  petal: PETAL,
  months: MONTHS.map(panes => panes.map(traced)),
  heart: HEART.map(traced),
  monthStars: MONTH_STARS,
};
