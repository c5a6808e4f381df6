// Reads the words that recipes use to describe a person.

/** The table's entry for a name, or an error that lists the names it has. */
export function lookUp(table, name, what) {
  if (Object.hasOwn(table, name)) return table[name];
  throw new Error(`Unknown ${what} "${name}". Use one of: ${Object.keys(table).join(', ')}`);
}

/** Reads "robe ruby gold stars": kind, glass, then optional trim ("-" for none) and motif. */
export function parse(text) {
  const [kind, glass, trim, motif] = text ? text.split(' ').map(word => (word === '-' ? undefined : word)) : [];
  return {kind, glass, trim, motif};
}

/** An outfit: its usual colours, then garments and sleeves in which $1, $2 and $3 stand for those colours. */
export const outfit = (colours, wears, sleeves, extras) => ({colours, wears, sleeves, ...extras});
