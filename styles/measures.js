export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32};
export const radius = {inset: 12, card: 20, sheet: 28, round: 999};
export const target = {least: 48, main: 56, key: 72};
export const widths = {column: 620, tablet: 700, wide: 900, most: 1120};

export const shadow = {
  rest: {boxShadow: '2px 4px 8px rgba(15, 122, 114, 0.2)'},
  lift: {boxShadow: '4px 8px 16px rgba(15, 122, 114, 0.26)'},
};
