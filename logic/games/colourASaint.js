// Colour a Saint. `fills` maps region ids to paint names; in a `change` to them, null blanks a region.
const LAST_FEW = 5;

/** The child picks the page, so nothing is left to chance. */
export function deal({library, choice}) {
  const page = library.get('colouring', choice);
  return {page, saintIds: [page.saintId]};
}

export const fillsOf = (colouring, page) => colouring[page.id]?.fills ?? {};

export const applyChange = (fills, change) =>
  Object.fromEntries(
    Object.entries({...fills, ...change}).filter(([, paint]) => paint),
  );

/** The change that takes this one back, or null if it would alter nothing. */
export function undoingOf(fills, change) {
  const before = Object.keys(change)
    .map(id => [id, fills[id] ?? null])
    .filter(([id, paint]) => paint !== change[id]);
  return before.length ? Object.fromEntries(before) : null;
}

export const blanking = page =>
  Object.fromEntries(page.regionIds.map(id => [id, null]));

/** `lastFew` lists the blank regions once they are few enough to be hard to find. */
export function progressOn(page, fills) {
  const blank = page.regionIds.filter(id => !fills[id]);
  const total = page.regionIds.length;
  return {
    done: total - blank.length,
    total,
    isComplete: !blank.length,
    lastFew: blank.length > LAST_FEW ? [] : blank,
  };
}

/** The child's own pages, the latest first, and those still blank. */
export function sortGallery(pages, colouring) {
  const isOwn = page => {
    const fills = fillsOf(colouring, page);
    return page.regionIds.some(id => fills[id]);
  };
  const timeOf = page => colouring[page.id].updatedAt;
  return {
    own: pages.filter(isOwn).sort((a, b) => timeOf(b) - timeOf(a)),
    blank: pages.filter(page => !isOwn(page)),
  };
}
