import files from '../../content/index/files';
import {launch} from '../helpers/app';

test('reaching Today opens one file of each collection it needs, and no other', async () => {
  const opened = new Set();
  for (const [collection, loaders] of Object.entries(files)) {
    files[collection] = loaders.map((load, index) => () => {
      opened.add(`${collection} ${index}`);
      return load();
    });
  }
  await launch();
  expect([...opened].map(file => file.split(' ')[0]).sort()).toEqual([
    'books',
    'medals',
    'saints',
    'verses',
    'words',
  ]);
});
