import {expect, test} from '../helpers/placing';

test('check 10: placing all 73 books brings the results and the medal, once', async ({
  app,
  board,
}) => {
  const medal = app.get('results.medal.bible-order-whole-bible');
  await board.open('bible-order', 'pentateuch');
  await board.finish(board.drag);
  await expect(app.get('results.medal.bible-order-1')).toBeVisible();
  await expect(medal).toHaveCount(0);

  await app.tap('results.choose', 'game.choice.whole-bible');
  await board.finish(...Array(7).fill(board.drag));
  await expect(app.get('results.summary')).toContainText('73 books');
  await expect(medal).toHaveCount(1);

  await app.tap('results.again');
  await board.finish(...Array(7).fill(board.tap));
  await expect(medal).toHaveCount(0);
});

test('a miss keeps the book in hand and shows where it goes', async ({
  app,
  board,
}) => {
  await board.open('bible-order', 'pentateuch');
  await board.drag('GEN');
  await board.drag('LEV', 'EXO');
  await expect(board.note).toHaveText(
    'Good try. This is number 3, after Exodus.',
  );
  await expect(app.get('place.LEV').getByTestId('placing.hint')).toBeVisible();
  await expect(board.count).toHaveText('1 of 5');

  await app.tap('place.LEV', 'placing.peek');
  await expect(board.count).toHaveText('2 of 5');
  await expect(app.get('place.DEU')).toContainText('Deuteronomy');

  await app.get('card.DEU').press('Enter');
  await app.get('place.DEU').press('Enter');
  await expect(board.count).toHaveText('3 of 5');
});

test('a long section scrolls under a book held at its edge', async ({
  app,
  board,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await board.open('bible-order', 'prophets');
  const {y, height} = await app.get('placing.stage').boundingBox();
  await expect(app.get('place.MAL')).not.toBeInViewport();

  await board.pickUp('ISA');
  await page.mouse.move(160, y + height - 4, {steps: 4});
  await expect(app.get('place.MAL')).toBeInViewport({ratio: 0.9});
  await page.mouse.move(160, y + 4, {steps: 4});
  await expect(app.get('placing.stage')).toHaveJSProperty('scrollTop', 0);

  await board.carryTo('ISA');
  await page.mouse.up();
  await expect(board.count).toHaveText('1 of 18');
});

test('a shelved book stands upright', async ({app, board}) => {
  await board.open('bible-order', 'prophets');
  await app.tap('card.ISA', 'place.ISA');
  const title = await app.get('place.ISA').getByText('Isaiah').boundingBox();
  expect(title.height).toBeGreaterThan(title.width);
});
