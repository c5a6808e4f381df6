import {expect, test} from '../helpers/placing';

test.use({hasTouch: true});

test('names reach their windows by finger and by mouse', async ({
  app,
  board,
}) => {
  await board.open('saints-match', 'medium');
  const [first] = await board.hand();
  await board.swipe(first, 'touchCancel');
  await expect(app.get(`card.${first}`)).toBeChecked();
  await expect(board.count).toHaveText('0 of 4');
  await app.get(`place.${first}`).tap();
  await expect(board.count).toHaveText('1 of 4');

  await board.finish(board.swipe, board.drag);
  await expect(app.get('results.summary')).toContainText('All 8 windows');
  await expect(app.get(`results.saint.${first}`)).toBeVisible();
});

test('with one card on offer a tap places it, and a double tap acts once', async ({
  app,
  board,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await board.open('saints-match', 'small');
  for (let puzzle = 0; puzzle < 2; puzzle++) {
    await expect(board.count).toHaveText('0 of 3');
    await board.solve(async id => {
      await app.get(`place.${id}`).dblclick();
      await expect(app.get('placing.hint')).toHaveCount(0);
    });
    await app.get('placing.next').dblclick();
  }
  await expect(app.get('results.medal.saints-match-1')).toBeVisible();
});
