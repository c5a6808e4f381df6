// The SVG fragments that the fixed drawings are written with.
import {polar} from '../engine/shapes.js';
import {LEAD, tint} from './colours.js';

/** A drawing, `pixels` wide once rendered. A `smooth` one is kept lossless, so its gradients do not band. */
export const drawing = (width, height, body, {pixels = width * 3, origin = '0 0', smooth = false} = {}) => ({
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${width} ${height}" stroke-linejoin="round" stroke-linecap="round">${join(body)}</svg>`,
  pixels,
  smooth,
});

const join = body => [body].flat(Infinity).join('');
const idOf = (...values) => `id${values.join('_').replace(/\W/g, '')}`;

export const group = (attributes, ...body) => `<g ${attributes}>${join(body)}</g>`;
export const leaded = (width, ...body) => group(`stroke="${LEAD}" stroke-width="${width}"`, body);
export const turned = (degrees, ...body) => group(`transform="rotate(${degrees})"`, body);
export const filled = (d, fill) => `<path d="${d}" fill="${fill}"/>`;
export const stroked = (d, width, colour = LEAD) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

export const clipped = (d, ...body) =>
  `<clipPath id="${idOf(d)}"><path d="${d}"/></clipPath>${group(`clip-path="url(#${idOf(d)})"`, body)}`;

/** A pane that is brighter at its centre than at its edge. */
export function glass(d, edge, centre = tint(edge, 0.6)) {
  const id = idOf(edge, centre);
  return `<radialGradient id="${id}" r=".66"><stop stop-color="${centre}"/><stop offset="1" stop-color="${edge}"/></radialGradient>${filled(d, `url(#${id})`)}`;
}

/** Light that fades to nothing at `radius`. It fills its whole circle unless `d` gives it a shape. */
export function radiance(x, y, radius, colour, strength, d = circle(x, y, radius)) {
  const id = idOf(x, y, radius, colour, strength);
  const stops = [1, 0.74, 0.42, 0.15, 0].map(
    (share, i) => `<stop offset="${i / 4}" stop-color="${colour}" stop-opacity="${share * strength}"/>`,
  );
  return `<radialGradient id="${id}" gradientUnits="userSpaceOnUse" cx="${x}" cy="${y}" r="${radius}">${join(stops)}</radialGradient>${filled(d, `url(#${id})`)}`;
}

const point = pair => pair.map(value => Number(value.toFixed(2))).join(' ');

export const polygon = points => `M${points.map(point).join('L')}Z`;
export const circle = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;

/** Part of a ring, between two angles measured clockwise from the top. */
export function sector(x, y, inner, outer, from, to) {
  const at = (radius, angle) => point(polar(x, y, radius, angle));
  return `M${at(inner, from)}L${at(outer, from)}A${outer} ${outer} 0 0 1 ${at(outer, to)}L${at(inner, to)}A${inner} ${inner} 0 0 0 ${at(inner, from)}Z`;
}

/** A round-headed arch. `head` and `foot` are the radii of its upper and lower corners. */
export const roundArch = (left, top, right, bottom, {head = (right - left) / 2, foot = 0} = {}) =>
  `M${left} ${bottom - foot}V${top + head}a${head} ${head} 0 0 1 ${head} ${-head}H${right - head}a${head} ${head} 0 0 1 ${head} ${head}V${bottom - foot}q0 ${foot} ${-foot} ${foot}H${left + foot}q${-foot} 0 ${-foot} ${-foot}Z`;
