// Which files ship for a colouring page.
export const COLOURING_FOLDERS = {paths: 'assets/colouring', lineArt: 'assets/lineArt'};

export const colouringFiles = key => ({
  paths: `${COLOURING_FOLDERS.paths}/${key}.json`,
  lineArt: `${COLOURING_FOLDERS.lineArt}/${key}.webp`,
});
