// Finds and reads recipes. A recipe's file name is its picture's imageKey.
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const FOLDER = 'art/recipes';

export const readRecipe = file => JSON.parse(readFileSync(file, 'utf8'));

export const listRecipes = () =>
  (existsSync(FOLDER) ? readdirSync(FOLDER, {recursive: true}) : [])
    .filter(file => file.endsWith('.json'))
    .sort()
    .map(file => ({key: path.basename(file, '.json'), collection: path.dirname(file), file: path.join(FOLDER, file)}));
