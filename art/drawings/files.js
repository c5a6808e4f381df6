// Reads the drawings that are kept as SVG files.
import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

const FOLDER = 'art/drawings';

export const readSvg = name => readFileSync(`${FOLDER}/${name}.svg`, 'utf8');

export const listSvgs = folder =>
  readdirSync(`${FOLDER}/${folder}`)
    .filter(file => file.endsWith('.svg'))
    .map(file => path.basename(file, '.svg'));
