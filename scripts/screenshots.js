// Usage: screenshots.js [word]...
// Saves build/screenshots/<size>-<language>/<screen>.png; words keep only the paths that hold them all.
import {chromium} from '@playwright/test';
import launchOptions from './chromium.cjs';
import {LOCALES} from './content/files.js';
import {buildPreview, SCREENS, serve} from './preview.js';
import {installStopwatch} from './stopwatch.cjs';

const SIZES = {
  small: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  tablet: {width: 1024, height: 768},
  'large-text': {width: 390, height: 844, textScale: 2},
};
const isWanted = file =>
  process.argv.slice(2).every(word => file.includes(word));

buildPreview('./dev/index.js', 'build/web');
const url = await serve('build/web');
const browser = await chromium.launch(launchOptions);

async function capture(
  path,
  {textScale = 1, ...viewport},
  locale,
  {taps, scenario = 'month-of-use'},
) {
  const page = await browser.newPage({
    viewport,
    locale,
    reducedMotion: 'reduce',
  });
  await page.addInitScript(installStopwatch);
  await page.goto(
    `${url}?${new URLSearchParams({scenario, locale, textScale, date: '2027-10-04', seed: 1})}`,
  );
  for (const id of taps) {
    await page.evaluate(testId => window.stopwatch.time(testId), id);
  }
  await page.waitForTimeout(900);
  await page.screenshot({path});
  await page.close();
}

await Promise.all(
  LOCALES.map(async locale => {
    for (const [sizeName, size] of Object.entries(SIZES)) {
      for (const [name, screen] of Object.entries(SCREENS)) {
        const path = `build/screenshots/${sizeName}-${locale}/${name}.png`;
        if (isWanted(path)) {
          await capture(path, size, locale, screen);
        }
      }
    }
  }),
);
await browser.close();
