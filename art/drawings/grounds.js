// What lies behind a screen: walls, and the light that falls on them.
import {jitter} from '../engine/pen.js';
import {range} from '../engine/shapes.js';
import {CREAM, GLOW, NAVE, TEAL_LIGHT, VIGIL, WALL} from './colours.js';
import {drawing, filled, radiance, roundArch, sector} from './markup.js';

function beams(x, y, radius, colour, strength) {
  const d = range(24)
    .map(i => sector(x, y, 0, radius, i * 15 - 3.5, i * 15 + 3.5))
    .join('');
  return radiance(x, y, radius, colour, strength, d);
}

function stone(column, row) {
  const chance = jitter(column, row);
  if (Math.abs(chance) < 0.55) return '';
  const [x, y] = [column * 100 - (row % 2) * 50 + 2, row * 50 + 2];
  return `<rect x="${x}" y="${y}" width="96" height="46" rx="7" fill="${chance > 0 ? '#ccddd7' : '#c4d7d0'}"/>`;
}

const DUSK = `<linearGradient id="dusk" x2="0" y2="1"><stop offset=".2" stop-color="${NAVE}"/><stop offset=".9" stop-color="${VIGIL}"/></linearGradient>`;

export const grounds = {
  arcade: drawing(
    1404,
    110,
    range(18).map(i => filled(roundArch(5 + i * 78, 44, 73 + i * 78, 110), '#9fbebb')),
    {smooth: true},
  ),
  wall: drawing(
    800,
    1200,
    [filled('M0 0H800V1200H0Z', WALL), range(24).map(row => range(9).map(column => stone(column, row)))],
    {pixels: 800, smooth: true},
  ),
  sunburst: drawing(400, 400, [radiance(200, 200, 200, '#fff3cc', 1), beams(200, 200, 200, CREAM, 1)], {smooth: true}),
  nave: drawing(
    1000,
    1400,
    [
      DUSK,
      filled('M0 0H1000V1400H0Z', 'url(#dusk)'),
      radiance(500, 467, 720, TEAL_LIGHT, 0.36),
      beams(500, 467, 820, '#9fe8d6', 0.07),
    ],
    {pixels: 1000, smooth: true},
  ),
  glow: drawing(160, 160, radiance(80, 80, 80, GLOW, 0.9), {smooth: true}),
};
