import {expect, test} from '../helpers/placing';

/** The loose pieces' test ids, in the order of their cells. */
const loosePieces = app =>
  app
    .get(/^puzzle\.piece\./)
    .evaluateAll(pieces => pieces.map(piece => piece.dataset.testid));

/** The piece that belongs in the first loose cell, and the one lying there. */
async function nextSwap(app) {
  const ids = await loosePieces(app);
  const numberOf = id => Number(id.split('.').at(-1));
  return [`puzzle.piece.${Math.min(...ids.map(numberOf))}`, ids[0]];
}

async function solve(app, swap) {
  while ((await loosePieces(app)).length) {
    const [piece, other] = await nextSwap(app);
    await swap(piece, other);
    await expect(app.get(piece)).toHaveCount(0);
  }
  await expect(app.get('windows.title')).toBeVisible();
}

test('pieces are dragged home, after a peek', async ({app, board}) => {
  await board.open('picture-puzzle', 'medium');
  await app.tap('puzzle.peek', 'puzzle.whole');
  await expect(app.get('windows.count')).toHaveText('0 of 16');
  await solve(app, app.drag);
  await expect(app.get(/^puzzle\.set\./)).toHaveCount(16);
  await app.get('windows.next').dblclick();
  await expect(app.get('results.medal.picture-puzzle-1')).toBeVisible();
});

test('two taps swap two pieces, even when the finger wobbles', async ({
  app,
  board,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await board.open('picture-puzzle', 'small');
  await expect(app.get('windows.count')).toHaveText('0 of 9');
  const [piece, other] = await nextSwap(app);

  await app.get(other).dblclick();
  await expect(app.get(other)).toBeChecked();
  await page.waitForTimeout(350);
  await app.tap(other);
  await expect(app.get(other)).not.toBeChecked();

  await app.tap(piece);
  const {x, y} = await app.centreOf(other);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 9, y, {steps: 3});
  await page.mouse.up();
  await expect(app.get('puzzle.set.0')).toBeVisible();

  await solve(app, app.tap);
  await app.tap('windows.next');
  await expect(app.get('results.summary')).toContainText('all 9 pieces');
});

test('a piece follows the finger, stays held if dropped outside, and stays put once set', async ({
  app,
  board,
  page,
}) => {
  await board.open('picture-puzzle', 'small');
  await expect(app.get('windows.count')).toHaveText('0 of 9');
  const [piece, other] = await nextSwap(app);
  const {x, y} = await app.centreOf(piece);
  const liftedY = async () => (await app.centreOf('puzzle.lifted')).y;

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, 100, {steps: 8});
  await expect.poll(liftedY).toBeCloseTo(100, -1);
  await page.mouse.up();
  await expect.poll(liftedY).toBeCloseTo(y, -1);
  await app.tap(other);
  await expect(app.get('puzzle.set.0')).toBeVisible();

  const loose = await loosePieces(app);
  await app.drag('puzzle.set.0', loose.at(-1));
  await expect(app.get('puzzle.lifted')).toHaveCount(0);
  expect(await loosePieces(app)).toEqual(loose);
});
