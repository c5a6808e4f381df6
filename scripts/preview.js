// Builds a production preview and serves it on this computer, for the benchmark and screenshots.
import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';

export const SCREENS = JSON.parse(await readFile('dev/screens.json'));

export function buildPreview(entry, output, flags = []) {
  const settings = [
    '--mode=production',
    `--env=entry=${entry}`,
    `--env=output=${output}`,
    ...flags.map(flag => `--env=${flag}`),
  ];
  execFileSync(
    process.execPath,
    ['node_modules/webpack/bin/webpack.js', ...settings],
    {stdio: 'inherit'},
  );
}

/** Resolves to the folder's address. The server ends with the script. */
export async function serve(folder) {
  const server = createServer((request, response) => {
    const name = path.basename(request.url.split('?')[0]) || 'index.html';
    readFile(path.join(folder, name)).then(
      body => response.setHeader('Cache-Control', 'max-age=3600').end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${server.address().port}/`;
}
