import manifest from '../../art/differencesManifest.json';
import {recipeHash, sourcesHash} from '../../art/hashes';
import {listRecipes, readRecipe} from '../../art/recipes';
import {library} from '../../data/Library';
import {changedSource} from '../../data/Library/images';
import {isForPlay} from '../../logic/games/storyWindows';

const recipes = listRecipes().filter(({file}) => readRecipe(file).differences);

test('at least 24 windows fit for play have a twin with five differences', () => {
  const playable = library
    .all('stories')
    .filter(story => isForPlay(story, library))
    .map(({imageKey}) => imageKey)
    .filter(
      key => changedSource(key) && library.differencesIn(key).length === 5,
    );
  expect(playable.length).toBeGreaterThanOrEqual(24);
  expect(playable.sort()).toEqual(recipes.map(({key}) => key).sort());
});

test('no twin is stale (npm run pictures)', () => {
  const isStale = ({key, file}) =>
    manifest.pages[key]?.recipe !== recipeHash(file);
  expect(recipes.filter(isStale)).toEqual([]);
  expect(manifest.sources).toBe(sourcesHash());
});
