// Seeded random taps: nothing may crash, and there is always a way back to Today.
import {GAME_IDS} from '../logic/games/record';
import {range} from '../logic/lists';
import {seededRandom} from '../test/standIns/random';
import {expect, test} from './helpers/app';

const STARTS = [
  ['today.word'],
  ['today.parentLock'],
  ...['saints', 'bible', 'prayers', 'lessons', 'medals'].map(tile => [
    `today.tile.${tile}`,
  ]),
  ['today.tile.mary', 'mary.walk'],
  ...GAME_IDS.map(id => ['today.tile.games', `games.${id}`]),
];

/** Runs in the page. Each chance picks a control to tap; then it heads home. Returns what it tapped. */
async function wander(chances) {
  const EXITS =
    '[data-testid="header.back"], [data-testid$=".close"], [data-testid="largePicture"]';
  const reachable = selector =>
    [...document.querySelectorAll(selector)].filter(
      element => !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
  const trail = [];
  function press(element) {
    trail.push(element.dataset.testid);
    element.dispatchEvent(
      new MouseEvent('click', {
        bubbles: true,
        clientX: (trail.length % 2) * 100,
      }),
    );
    return new Promise(resolve => setTimeout(resolve, 15));
  }
  for (const chance of chances) {
    const controls = reachable('[role=button], [role=radio], [role=switch]');
    await press(controls[Math.floor(chance * controls.length)]);
  }
  for (let tries = 0; tries < 30 && reachable(EXITS).length; tries++) {
    await press(reachable(EXITS)[0]);
  }
  return trail;
}

STARTS.forEach((taps, seed) => {
  test(`random taps from ${taps.at(-1)} end safely on Today`, async ({
    app,
    page,
  }) => {
    await app.open({scenario: 'month-of-use', seed});
    await app.tap(...taps);
    // The square root leans away from Back, the first control, so that the taps go deep.
    const trail = await page.evaluate(
      wander,
      range(120).map(seededRandom(seed)).map(Math.sqrt),
    );
    await expect(app.get('today.saint'), trail.join(' ')).toBeVisible();
  });
});
