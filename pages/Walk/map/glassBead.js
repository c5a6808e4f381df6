import {palette} from '../../../styles/palette';

/** Lights a round view `size` wide: pale glass in a ring of its hue, rimmed with gold. */
export function glassBead(hue, size) {
  const ring = Math.round(size / 15);
  return {
    backgroundColor: palette.white,
    borderColor: palette[hue],
    borderWidth: ring,
    boxShadow: `0px 0px 0px ${ring - 1}px ${palette.glow}, inset 0px 0px ${6 * ring}px ${2 * ring}px ${palette[hue]}88`,
  };
}
