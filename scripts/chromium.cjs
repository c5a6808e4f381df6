const {existsSync} = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM ??
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

if (!executablePath) {
  throw new Error('Install Chromium, or set CHROMIUM to its path.');
}

/** Playwright's options for launching the system's Chromium. */
module.exports = {executablePath, args: ['--disable-background-networking']};
