export const range = length => Array.from({length}, (_, index) => index);

/** An index brought into 0…length-1, from either side. */
export const wrap = (index, length) => ((index % length) + length) % length;

export const sum = numbers => numbers.reduce((total, n) => total + n, 0);

export const unique = items => [...new Set(items)];

export const inRowsOf = (size, items) =>
  range(Math.ceil(items.length / size)).map(row =>
    items.slice(row * size, (row + 1) * size),
  );

/** Joins two maps; `resolve` settles a key that both hold. */
export function mergeWith(first, second, resolve) {
  const merged = {...first};
  for (const [key, value] of Object.entries(second)) {
    merged[key] = key in first ? resolve(first[key], value) : value;
  }
  return merged;
}
