// The plain glass that hides a portrait in Guess the Saint: a layer of panes for each clue, and a roundel over the face.
import {range} from '../engine/shapes.js';
import {OPENING} from '../kit/frame.js';
import {HUES} from './colours.js';
import {emblem, placed} from './emblems.js';
import {jewel} from './jewel.js';
import {circle, clipped, drawing, glass, leaded, polygon, sector} from './markup.js';

const LAYERS = ['ruby', 'sapphire', 'amber', 'violet'];
const FACE = [400, 370];
const RINGS = [170, 290, 450, 720];

const veil = body => drawing(800, 1000, body, {pixels: 720});

/** Every fourth pane of each ring, staggered so that no two of a layer touch. */
const panes = (hue, layer) =>
  range(3).map(ring =>
    range(3).map(third => {
      const from = (layer + third * 4 + ring * 2) * 30;
      return glass(sector(...FACE, RINGS[ring], RINGS[ring + 1], from, from + 30), hue.deep, hue.mid);
    }),
  );

export const veils = {
  ...Object.fromEntries(
    LAYERS.map((name, layer) => [
      `veil-${name}`,
      veil(clipped(polygon(OPENING[0]), leaded(9, panes(HUES[name], layer)))),
    ]),
  ),
  'veil-face': veil([
    jewel(circle(...FACE, RINGS[0]), HUES.teal, {centre: FACE, radius: 140, lead: 8, rim: 11}),
    placed(emblem('guess'), FACE[0], FACE[1] - 6, 215),
  ]),
};
