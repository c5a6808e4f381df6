import SPOTS from '../../assets/differenceSpots.json';
import {CANVAS_WIDTH, mirrored} from '../../logic/games/spotTheDifference';
import {expect, test} from '../helpers/placing';

test.use({hasTouch: true});

const CORNER = {x: 0, y: 0, width: 20, height: 20};

const windowsOf = app => [
  app.get(/^spot\.first\./),
  app.get(/^spot\.second\./),
];

const spotsIn = async picture =>
  SPOTS[(await picture.getAttribute('data-testid')).split('.').at(-1)];

const waitOutDoubleTap = picture => picture.page().waitForTimeout(330);

async function point(picture, {x, y, width, height}, action = 'tap') {
  await waitOutDoubleTap(picture);
  const scale = (await picture.boundingBox()).width / CANVAS_WIDTH;
  await picture[action]({
    position: {x: (x + width / 2) * scale, y: (y + height / 2) * scale},
  });
}

test('either window takes a tap, and a hint can be had by keyboard', async ({
  app,
  board,
}) => {
  await board.open('spot-the-difference', 'small');
  const [first, second] = windowsOf(app);
  const spots = await spotsIn(first);
  const count = app.get('windows.count');

  await point(first, CORNER);
  await expect(app.get('windows.note')).toContainText('the same in both');
  await point(first, spots[0]);
  await point(second, spots[0]);
  await expect(count).toHaveText('1 of 5');
  await point(second, spots[1], 'dblclick');
  await point(second, spots[2], 'click');
  await expect(count).toHaveText('3 of 5');

  await app.tap('spot.hint');
  await expect(app.get('spot.ring')).toHaveCount(2);
  await app.get('spot.ring').last().tap();
  await expect(count).toHaveText('4 of 5');
  await second.press('Enter');
  await waitOutDoubleTap(second);
  await app.get('spot.ring').first().press('Enter');

  await expect(app.get('windows.title')).toBeVisible();
  await app.tap('windows.next');
  await expect(app.get('results.medal.spot-the-difference-1')).toBeVisible();
});

test('the big game has three pairs, in a mirror', async ({
  app,
  board,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await board.open('spot-the-difference', 'large');
  const [, second] = windowsOf(app);
  for (let pair = 0; pair < 3; pair++) {
    await expect(app.get('windows.count')).toHaveText('0 of 5');
    for (const spot of await spotsIn(second)) {
      await point(second, mirrored(spot));
    }
    await app.get('windows.next').dblclick();
    await expect(app.get('spot.ring')).toHaveCount(0);
  }
  await expect(app.get('results.summary')).toContainText('all 15 differences');
});
