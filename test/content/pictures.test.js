import {readdirSync, statSync} from 'node:fs';
import {recipeHash, sourcesHash} from '../../art/hashes';
import manifest from '../../art/manifest.json';
import {FOLDERS, rendersOf} from '../../art/outputs/renders';
import {listRecipes, readRecipe} from '../../art/recipes';
import {library} from '../../data/Library';
import {drawingSource, pictureSource} from '../../data/Library/images';
import {MYSTERIES} from '../../logic/games/mysteries';
import {sum} from '../../logic/lists';
import {repeatsIn} from '../helpers/texts';

const recipes = listRecipes();
const content = JSON.stringify(Object.keys(library.ids).map(library.all));
const valuesOf = fields =>
  [...content.matchAll(new RegExp(`"(?:${fields})":"([^"]+)"`, 'g'))].map(
    ([, value]) => value,
  );
const shipped = folder =>
  readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.webp'))
    .map(file => `${folder}/${file}`);

test('no picture is stale (npm run pictures)', () => {
  expect(
    recipes.filter(
      ({key, file}) => manifest.pictures[key]?.recipe !== recipeHash(file),
    ),
  ).toEqual([]);
  expect(manifest.sources).toBe(sourcesHash());
});

test('the shipped files are exactly the recipes’ renders', () => {
  const renders = recipes.flatMap(rendersOf).map(({file}) => file);
  expect(
    [FOLDERS.pictures, FOLDERS.thumbnails].flatMap(shipped).sort(),
  ).toEqual(renders.sort());
});

test('no picture or emblem is missing, and no picture is unused', () => {
  const used = valuesOf('imageKey|window|picture|scene');
  const named = content + JSON.stringify(MYSTERIES);
  expect(used.filter(key => !pictureSource(key))).toEqual([]);
  expect(recipes.filter(({key}) => !named.includes(`"${key}"`))).toEqual([]);
  expect(
    valuesOf('emblem').filter(name => !drawingSource(`emblem-${name}`)),
  ).toEqual([]);
  expect(repeatsIn(valuesOf('imageKey'))).toEqual([]);
});

test('all pictures fit in 70 MB', () => {
  expect(sum(shipped('assets').map(file => statSync(file).size))).toBeLessThan(
    70e6,
  );
});

describe('portraits', () => {
  const portraits = library.ids.saints.map(id => ({
    id,
    ...readRecipe(`art/recipes/saints/${id}.json`),
  }));

  test('no two share dress, emblem and setting', () => {
    const makeUp = ({layers}) =>
      Object.entries(layers)
        .flatMap(([name, {part = name, outfit, holds = []}]) => [
          outfit?.split(' ')[0] ?? part,
          ...[holds].flat().map(thing => thing.part),
        ])
        .sort()
        .join();
    expect(repeatsIn(portraits.map(makeUp))).toEqual([]);
  });

  test('neighbouring days differ in colour', () => {
    const skyOf = ({layers}) =>
      String(Object.values(layers)[0].glass ?? Object.values(layers)[0].part);
    expect(
      portraits
        .filter((portrait, i) => skyOf(portrait) === skyOf(portraits.at(i - 1)))
        .map(({id}) => id),
    ).toEqual([]);
  });
});
