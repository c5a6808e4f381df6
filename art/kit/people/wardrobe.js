// Gathers every family of dress, and turns an outfit's name into a figure's options.
// A garment draws on up to three layers: `back` behind the figure, `body` under the sleeves and `over` above them.
// `long` hides the legs, `covers` is how far down it hides the arms, and `closed` hides them in front as well.
import * as armour from './dress/armour.js';
import * as basics from './dress/basics.js';
import * as bible from './dress/bible.js';
import * as court from './dress/court.js';
import * as everyday from './dress/everyday.js';
import * as habits from './dress/habits.js';
import * as nations from './dress/nations.js';
import * as vestments from './dress/vestments.js';
import {lookUp} from './options.js';

const FAMILIES = [basics, habits, vestments, court, everyday, armour, nations, bible];
const OUTFITS = Object.assign({}, ...FAMILIES.map(family => family.OUTFITS));
export const GARMENTS = Object.assign({}, ...FAMILIES.map(family => family.GARMENTS));

/** Reads "priest ruby gold": an outfit, then colours in place of its own ("-" keeps one). */
export function readOutfit(text) {
  if (!text) return {};
  const [name, ...chosen] = text.split(' ');
  const {colours, ...preset} = lookUp(OUTFITS, name, 'outfit');
  const glasses = colours.split(' ').map((usual, i) => (chosen[i] && chosen[i] !== '-' ? chosen[i] : usual));
  const dye = value => (typeof value === 'string' ? value.replace(/\$(\d)/g, (_, n) => glasses[n - 1]) : value);
  const look = Object.fromEntries(Object.entries(preset).map(([key, value]) => [key, dye(value)]));
  return {...look, wears: look.wears.split(', ')};
}
