const EMBLEMS = {small: 'seed', medium: 'flower', large: 'tree'};

/** The three sizes of a game. `describe(size)` words what each holds. */
export const sizeChoices = (t, describe) =>
  Object.entries(EMBLEMS).map(([id, emblem]) => ({
    id,
    emblem,
    text: t(`games.sizes.${id}`),
    caption: describe(id),
  }));
