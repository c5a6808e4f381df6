// Every emblem, in glass and in carved stone.
import {LEAD, STONE, channels} from './colours.js';
import {listSvgs, readSvg} from './files.js';
import {drawing, group} from './markup.js';

/** An emblem's markup, on its 100 x 100 canvas. */
export const emblem = name => readSvg(`emblems/${name}`).replace(/<\/?svg[^>]*>/g, '');

/** Centres an emblem's markup on a point. */
export const placed = (markup, x, y, size) =>
  group(`transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 100})"`, markup);

/** `choose` is given each six-digit colour and whether it is a `fill` or a `stroke`. */
export const recoloured = (markup, choose) =>
  markup
    .replaceAll('"#fff"', '"#ffffff"')
    .replace(/(fill|stroke)="(#\w{6})"/g, (_, use, colour) => `${use}="${choose(colour, use)}"`);

function stoneTone(colour, use) {
  const [red, green, blue] = channels(colour);
  const brightness = 0.3 * red + 0.59 * green + 0.11 * blue;
  if (brightness > 225) return STONE.light;
  if (brightness > 165) return STONE.mid;
  return colour === LEAD || use === 'stroke' ? STONE.line : STONE.dark;
}

/** A handle or staff is a coloured stroke laid over a wider lead one, and stays pale when carved. */
const CORE_OF_A_ROD = /( d="([^"]+)"[^>]*>\s*<path d="\2"[^>]* stroke=")#\w+/g;

const carved = markup =>
  recoloured(markup.replace(CORE_OF_A_ROD, `$1${STONE.mid}`), stoneTone).replace(
    'stroke-width="3.2"',
    'stroke-width="4.2"',
  );

export const emblems = Object.fromEntries(
  listSvgs('emblems').flatMap(name => [
    [`emblem-${name}`, drawing(100, 100, emblem(name), {pixels: 240})],
    [`stone-${name}`, drawing(100, 100, carved(emblem(name)), {pixels: 138})],
  ]),
);
