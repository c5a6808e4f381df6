export const PAPER = '#ffffff';

/** The paint box of Colour a Saint. Pictures are stored by these names, so a name is never changed. */
export const paints = {
  red: '#e5303f',
  orange: '#f67e1b',
  gold: '#ffbe26',
  yellow: '#ffe86b',
  lime: '#9bd544',
  green: '#1c9e4c',
  turquoise: '#22bdb2',
  sky: '#7ccbf7',
  blue: '#2b68e0',
  purple: '#8a4bd1',
  pink: '#f78fb3',
  // Warmer than the paper and lighter than the ink, so that both still show.
  white: '#fdf6e3',
  grey: '#aeb2c4',
  black: '#46466b',
  brown: '#a3531f',
  deepSkin: '#70432b',
  brownSkin: '#9a6340',
  tanSkin: '#c68b59',
  goldenSkin: '#e3b37c',
  lightSkin: '#f5cba7',
  fairSkin: '#fde0d0',
};
