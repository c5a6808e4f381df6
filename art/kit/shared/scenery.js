// Cuts and pieces of building shared by landscapes, buildings, rooms and vehicles.
import {grow, rod, rods} from '../../engine/cut.js';
import {box, curve, mirror, oval, range, spokes, symmetric} from '../../engine/shapes.js';
import {points} from './points.js';

export const WHOLE_WINDOW = box(0, 0, 800, 1000);

export const twinCorners = half => [...points(half), ...mirror(points(half)).reverse()];
export const spaced = (count, gap, middle = 0) => range(count).map(i => middle + (i - (count - 1) / 2) * gap);
export const eachSide = (pen, draw) => [false, true].forEach(flip => draw(pen.at(0, 0, {flip}), flip));
export const levels = heights => heights.map(y => points(`-900,${y} 900,${y}`));
export const uprights = places => places.map(x => points(`${x},-1100 ${x},1100`));
export const inTurn = (list, i) => list[((i % list.length) + list.length) % list.length];

/** Points over the window, every other row shifted by half a step. */
export const staggered = (across, down) =>
  range(Math.ceil(1000 / down) + 1).flatMap(row =>
    range(Math.ceil(800 / across) + 1).map(i => [(i + (row % 2) / 2) * across, row * down, row, i]),
  );

export const brickwork = (x, y, width, height, course) =>
  range(Math.ceil(height / course)).flatMap(row => {
    const top = y + row * course;
    const joints = range(Math.ceil(width / course / 1.7)).map(i => x + (i + (row % 2 ? 0.5 : 1)) * course * 1.7);
    return [...levels([top]), ...joints.map(u => points(`${u},${top} ${u},${top + course}`))];
  });

export const archway = (x, y, width, height, pointed = false) => {
  const half = width / 2;
  const head = pointed
    ? curve(`0,${-height} ${half * 0.72},${half * 0.66 - height} ${half},${half * 1.6 - height}`)
    : range(11).map(i => [half * Math.sin((i * Math.PI) / 20), half * (1 - Math.cos((i * Math.PI) / 20)) - height]);
  return symmetric([...head, [half, 0]]).map(([u, v]) => [x + u, y + v]);
};

/** A stone wall standing on (x, y). */
export const masonry = (pen, x, y, width, height, glass, tone = 0.1) =>
  pen
    .glass(box(x - width / 2, y - height, width, height), glass, {
      cuts: levels(range(Math.floor((height - 20) / 72)).map(i => y - height + 72 * (i + 1))),
      tone,
      vary: 0.35,
      lead: 6,
    })
    .wash(rods(brickwork(x - width / 2, y - height, width, height, 24), 1.8), undefined, 0.25);

export function openings(pen, places, y, width, height, {glass = 'night', pointed = false} = {}) {
  places.forEach(x => pen.glass(archway(x, y, width, height, pointed), glass, {lead: 4, tone: 0.3}));
}

export function casements(pen, places, y, size, glass = 'light') {
  places.forEach(x =>
    pen
      .glass(box(x - size / 2, y - size * 0.65, size, size * 1.3), glass, {lead: 4})
      .wash(rods([...levels([y]), ...uprights([x])], 2.5)),
  );
}

export function portal(pen, x, y, width, height, {glass = 'brown', surround = 'tan', pointed = false} = {}) {
  pen.glass(archway(x, y, width * 1.4, height + width * 0.2, pointed), surround, {
    cuts: spokes(x, y - height + width / 2, 0, height * 2, 10, 0.5),
    lead: 4.5,
    vary: 0.4,
  });
  pen.glass(archway(x, y, width, height, pointed), glass, {lead: 4.5, tone: 0.2}).lines(uprights([x]), 2.5);
}

export function pitchedRoof(pen, x, y, width, height, glass, ridge = 0) {
  pen
    .at(x, y)
    .glass(twinCorners(`${ridge / 2},${-height} ${width / 2},0`), glass, {
      cuts: [-0.17, 0.17].map(t => `${ridge * t},${-height - 1} ${width * t},1`),
      tone: u => 0.2 - u / width,
      vary: 0.2,
      lead: 5.5,
    })
    .lines(levels([0.25, 0.5, 0.75].map(t => -height * t)), 2, undefined, 0.35);
}

export function gableEnd(pen, x, y, width, height, glass, roof) {
  const slopes = points(`${x - width / 2},${y} ${x},${y - height} ${x + width / 2},${y}`);
  pen.glass(slopes, glass, {lead: 5, tone: 0.4});
  pen.glass(rod(slopes, 13), roof, {lead: 5, tone: 0.2});
}

export function cupola(pen, x, y, radius, height, glass) {
  const rib = t => `0,${-height} ${radius * 0.72 * t},${-height * 0.7} ${radius * t},1`;
  pen.at(x, y).glass(symmetric(rib(1)), glass, {
    cuts: (radius > 45 ? [-0.66, -0.24, 0.24, 0.66] : [-0.36, 0.36]).map(rib),
    tone: u => 0.3 - (u / radius) * 0.7,
    vary: 0.15,
    lead: 5.5,
  });
}

export function finial(pen, x, y, scale = 1) {
  pen.at(x, y, {scale}).glass(rods(['0,0 0,-38', '-12,-26 12,-26'], 9), 'light', {lead: 3.5});
}

export function spokedDisc(pen, x, y, radius, glass, rim) {
  pen.glass(grow(oval(x, y, radius), radius * 0.25), rim, {lead: 4.5, tone: 0.2});
  pen.glass(oval(x, y, radius), glass, {cuts: spokes(x, y, 0, radius + 4, 8), lead: 4, tone: 0.3, vary: 0.4});
  pen.glass(oval(x, y, radius * 0.28), rim, {lead: 3});
}

export function clockDial(pen, x, y, radius) {
  pen
    .at(x, y, {scale: radius / 20})
    .glass(oval(0, 0, 20), 'white', {lead: 4.5})
    .wash(rod('0,-13 0,0! 9,4', 3.5));
}

export function shaft(pen, x, y, width, height, glass, trim = glass) {
  const foot = pen.at(x, y);
  foot
    .glass(twinCorners(`${width * 0.44},${-height} ${width / 2},0`), glass, {lead: 5, tone: 0.3})
    .lines(uprights(spaced(3, width / 4)), 1 + width / 22, undefined, 0.3);
  foot.glass(
    twinCorners(
      `${width * 0.8},${-height} ${width * 0.8},${width * 0.2 - height} ${width * 0.46},${width * 0.6 - height}`,
    ),
    trim,
    {lead: 4.5},
  );
  foot.glass(box(-width * 0.7, -width * 0.4, width * 1.4, width * 0.4), trim, {lead: 4.5});
}

export function battlements(pen, x, y, width, glass) {
  const teeth = Math.max(3, Math.round(width / 38));
  const size = width / (teeth * 1.7 - 0.7);
  const edge = range(teeth).flatMap(i => {
    const left = i * size * 1.7 - width / 2;
    return points(`${left},-18 ${left},-36 ${left + size},-36 ${left + size},-18`);
  });
  pen.at(x, y).glass([...edge, [width / 2 - 4, 2], [4 - width / 2, 2]], glass, {lead: 5, tone: 0.6});
}

export function streamer(pen, x, y, glass) {
  pen.at(x, y).glass('0,-52! 22,-50 52,-38! 24,-28 0,-24!', glass, {lead: 4, tone: 0.4});
  pen.at(x, y).glass(rod('0,0 0,-54', 4), 'brown', {lead: 3});
}

export const ripples = centres =>
  centres.map(([x, y]) => `${x - 30},${y} ${x - 12},${y + 5} ${x},${y - 4}! ${x + 12},${y + 5} ${x + 30},${y}`);
