// Which files ship for a recipe or a fixed drawing.
export const FOLDERS = {pictures: 'assets/pictures', thumbnails: 'assets/thumbnails', drawings: 'assets/drawings'};

export const drawingFile = name => `${FOLDERS.drawings}/${name}.webp`;

export function rendersOf({collection, key}) {
  const file = `${FOLDERS.pictures}/${collection}/${key}.webp`;
  if (collection === 'cards') return [{file, width: 288, quality: 50}];
  return [
    {file, width: 720, quality: 50},
    {file: `${FOLDERS.thumbnails}/${key}.webp`, width: 224, quality: 36},
  ];
}
