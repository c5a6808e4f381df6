import AxeBuilder from '@axe-core/playwright';
import agnes from '../../assets/colouring/agnes-of-rome.json';
import {PAPER, paints} from '../../styles/paints';
import {expect, test} from '../helpers/app';

const GALLERY = ['today.tile.games', 'games.colour-a-saint'];
const AGNES = 'colouring.page.agnes-of-rome';
const [FACE, HALO] = ['saint.face-1', 'saint.halo-1'];
const TOTAL = agnes.regions.length;

/** Waits out the double-tap guard, since a region may lie just where the tile was. */
async function openAgnes(app, page) {
  await app.tap(...GALLERY, AGNES);
  await page.waitForTimeout(330);
}

async function spotOf(app, regionId) {
  const {x, y, width} = await app.get('colouring.canvas').boundingBox();
  const {at} = agnes.regions.find(({id}) => id === regionId);
  const [across, down] = at.map(value => (value * width) / agnes.width);
  return [x + across, y + down];
}

async function fill(app, page, regionId, paint) {
  await app.tap(`colouring.paint.${paint}`);
  await page.mouse.click(...(await spotOf(app, regionId)));
}

async function expectFills(app, fills) {
  for (const [id, paint] of Object.entries(fills)) {
    await expect(app.get(`colouring.region.${id}`)).toHaveAttribute(
      'fill',
      paints[paint] ?? PAPER,
    );
  }
}

test('a partly coloured picture is restored after a relaunch, without what was undone', async ({
  app,
  page,
}) => {
  await app.open();
  await openAgnes(app, page);
  await fill(app, page, FACE, 'tanSkin');
  await fill(app, page, HALO, 'yellow');
  await fill(app, page, 'frame-1', 'red');
  await app.tap('colouring.undo');
  await app.relaunch();
  await app.tap(...GALLERY);
  await expect(app.get(/^colouring\.page/).first()).toContainText(
    `2 of ${TOTAL}`,
  );
  await expect(app.get('colouring.gallery').locator('path')).toHaveCount(3);
  await app.tap(AGNES);
  await expectFills(app, {
    [FACE]: 'tanSkin',
    [HALO]: 'yellow',
    'frame-1': null,
  });
});

test('every region fills by tapping, and saving shows the picture, on a small phone in French', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.open({locale: 'fr'});
  await openAgnes(app, page);
  await expect(app.get('colouring.save')).toBeDisabled();
  for (const [index, {id}] of agnes.regions.entries()) {
    const paint = index % 2 ? 'red' : 'lime';
    await expect(app.get(`colouring.dot.${id}`)).toHaveCount(
      TOTAL - index > 5 ? 0 : 1,
    );
    await fill(app, page, id, paint);
    await expectFills(app, {[id]: paint});
  }
  await expect(app.get('colouring.note')).toContainText('Ton vitrail brille');
  await app.get('colouring.save').dblclick();
  await expect(app.get('results.summary')).toContainText(`${TOTAL} morceaux`);
  await expect(
    app.get('colouring.keepsake').locator(`[fill="${paints.red}"]`),
  ).toBeVisible();
});

test('a double tap acts once, and starting again can be undone', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(...GALLERY);
  await page.waitForTimeout(330);
  await app.get(AGNES).dblclick({delay: 40});
  await expect(app.get('colouring.count')).toHaveText(`0 of ${TOTAL}`);
  await fill(app, page, FACE, 'pink');
  await page.mouse.dblclick(...(await spotOf(app, HALO)));
  await app.tap('colouring.startAgain');
  await expectFills(app, {[FACE]: null, [HALO]: null});
  await app.tap('colouring.undo');
  await expectFills(app, {[FACE]: 'pink', [HALO]: 'pink'});
  await app.tap('colouring.undo');
  await expectFills(app, {[FACE]: 'pink', [HALO]: null});
});

test('ink lets a tap through to the region beneath', async ({app, page}) => {
  await app.open();
  await openAgnes(app, page);
  const caught = await app.get(`colouring.region.${FACE}`).evaluate(face => {
    const {left, right, top, bottom} = face.getBoundingClientRect();
    const ids = new Set();
    for (let x = left; x < right; x += 2) {
      for (let y = top; y < bottom; y += 2) {
        ids.add(document.elementFromPoint(x, y).dataset.testid ?? 'ink');
      }
    }
    return [...ids];
  });
  expect(caught).toContain(`colouring.region.${FACE}`);
  expect(caught).not.toContain('ink');
});

test('enlarged, the picture moves by dragging or by arrows, and a drag fills nothing', async ({
  app,
  page,
}) => {
  await app.open();
  await openAgnes(app, page);
  const box = () => app.get('colouring.canvas').boundingBox();
  const whole = await box();
  await app.tap('colouring.zoom');
  const enlarged = await box();
  expect(enlarged.width).toBeGreaterThan(2 * whole.width);
  const {violations} = await new AxeBuilder({page})
    .include('[data-testid="game"]')
    .analyze();
  expect(violations).toEqual([]);

  await app.drag('colouring.easel', 'colouring.note');
  await expect
    .poll(async () => (await box()).y)
    .toBeGreaterThan(enlarged.y + 150);
  await expect(app.get('colouring.count')).toHaveText(`0 of ${TOTAL}`);
  await fill(app, page, FACE, 'deepSkin');
  await expectFills(app, {[FACE]: 'deepSkin'});

  await app.tap('colouring.look.left', 'colouring.look.left');
  await expect(app.get('colouring.look.left')).toBeHidden();
  await expect.poll(async () => (await box()).x).toBeGreaterThan(0);
  await app.tap('colouring.zoom');
  await expect.poll(box).toEqual(whole);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('spreading two fingers enlarges the picture and pinching shrinks it', async ({
    app,
    page,
  }) => {
    await app.open();
    await openAgnes(app, page);
    const {x, y} = await app.centreOf('colouring.easel');
    const screen = await page.context().newCDPSession(page);
    const touch = (type, gap) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: gap
          ? [-gap, gap].map((side, id) => ({id, x: x + side, y}))
          : [],
      });
    async function pinch([start, ...gaps]) {
      await touch('touchStart', start);
      for (const gap of gaps) {
        await touch('touchMove', gap);
      }
      await touch('touchEnd');
    }
    await pinch([20, 35, 50, 65, 80, 100]);
    await expect(app.get(/^colouring\.look/)).toHaveCount(4);
    await pinch([100, 80, 65, 50, 35, 20]);
    await expect(app.get(/^colouring\.look/)).toHaveCount(0);
    await expect(app.get('colouring.count')).toHaveText(`0 of ${TOTAL}`);
  });
});

test('a full gallery draws only the rows near the screen', async ({app}) => {
  await app.open({scenario: 'ten-years'});
  await app.tap(...GALLERY);
  const tiles = app.get(/^colouring\.page/);
  await expect(tiles.first()).toContainText('Finished');
  expect(await tiles.count()).toBeLessThan(20);
  expect(await tiles.first().locator('path').count()).toBeLessThanOrEqual(
    Object.keys(paints).length,
  );
});
