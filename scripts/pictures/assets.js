// Writes the folders of renders under assets/.
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

/** Leaves an identical file untouched, so that bundlers do not reload. */
export function writeAsset(file, contents) {
  if (existsSync(file) && readFileSync(file).equals(Buffer.from(contents))) {
    return;
  }
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, contents);
}

/** A switch, because a map of loaders would be built whole at the start. */
function writeIndex(folder, files) {
  const lines = files.map(
    file =>
      `    case '${path.parse(file).name}': return require('.${file.slice(folder.length)}');\n`,
  );
  writeAsset(
    `${folder}/index.js`,
    `// Written by \`npm run pictures\`.\nexport default function load(name) {\n  switch (name) {\n${lines.sort().join('')}  }\n}\n`,
  );
}

function removeOthers(folder, files) {
  const kept = new Set(files.map(file => path.normalize(file)));
  readdirSync(folder, {recursive: true})
    .map(file => path.join(folder, file))
    .filter(file => /\.(webp|json)$/.test(file) && !kept.has(file))
    .forEach(file => rmSync(file));
}

/** Indexes the folder's share of the wanted renders, and removes any other. */
export function publish(folder, wanted) {
  const files = wanted.filter(
    file => file.startsWith(`${folder}/`) && existsSync(file),
  );
  writeIndex(folder, files);
  removeOthers(folder, files);
}
