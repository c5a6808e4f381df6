// The arched panes that the app sets an emblem or a letter on.
import {HUES, LEAD} from './colours.js';
import {emblem, placed, recoloured} from './emblems.js';
import {inHues, jewel} from './jewel.js';
import {drawing, roundArch} from './markup.js';

const tile = (width, height, hue, {corners, ...glazing}, ...over) =>
  drawing(width, height, [jewel(roundArch(1.5, 1.5, width - 1.5, height - 1.5, corners), hue, glazing), over]);

const PANE = {corners: {foot: 10}, centre: [52, 56.16], radius: 38.48, beaded: true};
const ARCH = {corners: {foot: 6}, centre: [52, 45], radius: 31};

const GAMES = {
  'colour-a-saint': ['violet', 'palette'],
  'faith-quiz': ['ruby', 'quiz'],
  'trivia-tournament': ['sapphire', 'trophy'],
  'guess-the-saint': ['emerald', 'guess'],
  'saints-match': ['teal', 'pair'],
  'word-search': ['amber', 'search'],
  'word-scramble': ['ruby', 'scramble'],
  'match-game': ['violet', 'cards'],
  'picture-puzzle': ['teal', 'puzzle'],
  'spot-the-difference': ['sapphire', 'spot'],
  'bible-order': ['emerald', 'shelf'],
  'rosary-builder': ['violet', 'rosary'],
  'feast-day-match': ['amber', 'feast'],
  'finish-the-verse': ['ruby', 'scroll'],
};

const games = Object.entries(GAMES).flatMap(([id, [hue, name]]) => [
  [`arch-${id}`, tile(104, 80, HUES[hue], ARCH, placed(emblem(name), 52, 45, 58))],
  [`pane-${id}`, {...tile(104, 104, HUES[hue], PANE, placed(emblem(name), 52, 56, 60)), pixels: 560}],
]);

const saint = emblem('saint');
const uncolouredSaint = recoloured(saint, colour => (colour === LEAD ? LEAD : '#fff'));

export const tiles = {
  ...inHues('pane', hue => tile(104, 104, hue, PANE)),
  ...Object.fromEntries(games),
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
