// Every part that a recipe may name: `figure`, and each function exported from a file under parts/.
import {readdirSync} from 'node:fs';
import {figure} from './people/figure.js';

const FOLDER = new URL('./parts/', import.meta.url);
const files = readdirSync(FOLDER, {recursive: true}).filter(file => file.endsWith('.js'));

/** Part name to {draw, family}. */
export const PARTS = new Map([['figure', {draw: figure, family: 'people/figure'}]]);

for (const file of files.sort()) {
  const family = file.replace('.js', '').replaceAll('\\', '/');
  for (const [name, draw] of Object.entries(await import(new URL(`${family}.js`, FOLDER)))) {
    if (PARTS.has(name)) throw new Error(`Part "${name}" is in both ${PARTS.get(name).family} and ${family}`);
    PARTS.set(name, {draw, family});
  }
}

export function drawPart(pen, {part, at = [0, 0], scale, turn, flip, ...options}) {
  if (!PARTS.has(part)) throw new Error(`Unknown part "${part}"`);
  PARTS.get(part).draw(pen.at(...at, {scale, turn, flip}), options, drawPart);
}
