// The colours that the fixed drawings share.
export const LEAD = '#12292c';
export const DARK_LEAD = '#071c1f';
export const WALL = '#c8dad3';
export const LEDGE = '#93b5b3';
export const LINEN = '#f2f6f5';
export const NAVE = '#0d3f41';
export const VIGIL = '#0a2629';
export const CREAM = '#fff6dc';
export const GOLD = '#f7bb33';
export const GLOW = '#ffe08a';
export const TEAL_LIGHT = '#2fc4ad';

export const STONE = {line: '#66847f', dark: '#cfded8', hollow: '#dbe7e2', mid: '#e6eeea', light: '#f7faf8'};

export const HUES = {
  ruby: {deep: '#961c3f', base: '#b8274b', mid: '#d84563', bright: '#ff6b7d', pale: '#f08592'},
  sapphire: {deep: '#1c3f94', base: '#2455b8', mid: '#3b78d8', bright: '#4fa8ff', pale: '#7fb2f0'},
  violet: {deep: '#542f8a', base: '#6b3fa8', mid: '#8a5cc8', bright: '#b67df7', pale: '#b997e6'},
  emerald: {deep: '#11603c', base: '#17794b', mid: '#2d9f62', bright: '#54cf74', pale: '#7ccf8f'},
  amber: {deep: '#dc8f1c', base: '#f0a323', mid: GOLD, bright: '#ffdb5e', pale: GLOW},
  teal: {deep: '#095650', base: '#0f7a72', mid: '#1f9c90', bright: TEAL_LIGHT, pale: '#72d0c2'},
};

export const channels = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

/** Mixes a six-digit hex colour with white. */
export const tint = (hex, amount) =>
  `#${Buffer.from(channels(hex).map(value => Math.round(value + (255 - value) * amount))).toString('hex')}`;
