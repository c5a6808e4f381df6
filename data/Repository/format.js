// Each key is stored as JSON: {"version": n, "data": …}.
import {KEYS} from './keys';

/**
 * UPGRADES[0] turns version 1 into 2, and so on. Each maps a key's name to a
 * pure function of its data; keys that it does not name are unchanged.
 */
const UPGRADES = [];

export const encode = data =>
  JSON.stringify({version: UPGRADES.length + 1, data});

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The data in today's format, or undefined if the text is damaged.
 * Throws on a newer format, which must be left as it is.
 */
export function decode(key, text, upgrades = UPGRADES) {
  const {version, data} = parse(text) ?? {};
  if (!Number.isInteger(version) || version < 1) {
    return undefined;
  }
  if (version > upgrades.length + 1) {
    throw new Error(`"${key}" was stored by a newer release`);
  }
  const upgraded = upgrades
    .slice(version - 1)
    .reduce((value, upgrade) => upgrade[key]?.(value) ?? value, data);
  return KEYS[key].fits(upgraded) ? upgraded : undefined;
}
