// The arched panes that the app sets an emblem or a letter on.
import {HUES, LEAD} from './colours.js';
import {emblem, placed, recoloured} from './emblems.js';
import {inHues, jewel} from './jewel.js';
import {drawing, roundArch} from './markup.js';

const tile = (width, height, hue, {corners, ...glazing}, ...over) =>
  drawing(width, height, [jewel(roundArch(1.5, 1.5, width - 1.5, height - 1.5, corners), hue, glazing), over]);

const saint = emblem('saint');
const uncolouredSaint = recoloured(saint, colour => (colour === LEAD ? LEAD : '#fff'));

export const tiles = {
  ...inHues('pane', hue =>
    tile(104, 104, hue, {corners: {foot: 10}, centre: [52, 56.16], radius: 38.48, beaded: true}),
  ),
  ...inHues('arch', hue => tile(104, 80, hue, {corners: {foot: 6}, centre: [52, 45], radius: 31})),
  ...inHues('initial', hue =>
    tile(100, 120, hue, {corners: {foot: 6}, centre: [50, 60], radius: 32, beaded: true, plain: true}),
  ),
  'arch-wide': tile(
    228,
    80,
    HUES.violet,
    {corners: {head: 44, foot: 6}, centre: [114, 45], radius: 31},
    placed(uncolouredSaint, 49, 54, 58),
    placed(emblem('palette'), 114, 45, 58),
    placed(saint, 179, 54, 58),
  ),
};
