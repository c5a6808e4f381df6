import {expect, test} from '../helpers/placing';

test('cards turn, wait after a miss and pair up to the results', async ({
  app,
  board,
}) => {
  await board.open('match-game', 'small');
  const count = app.get('windows.count');
  await expect(count).toHaveText('0 of 4');
  const pairs = await app
    .get(/^memory\.card\..*\.1$/)
    .evaluateAll(cards => cards.map(card => card.dataset.testid.slice(0, -2)));
  const [a, b, c] = pairs;
  const faceDown = app
    .get(/^memory\.card\./)
    .and(app.get('game').getByLabel('face down'));

  await app.get(`${a}.1`).dblclick();
  await expect(faceDown).toHaveCount(7);
  await app.tap(`${b}.1`);
  await expect(faceDown).toHaveCount(6);
  await expect(app.get('windows.note')).toContainText('Two different windows');

  await app.tap(`${a}.2`, `${c}.1`, `${a}.2`, `${b}.1`, `${a}.2`);
  await expect(faceDown).toHaveCount(7);
  await expect(app.get(`${a}.1`).getByTestId('windows.hint')).toBeVisible();
  await expect(count).toHaveText('0 of 4');

  await app.tap(...pairs.flatMap(pair => [`${pair}.1`, `${pair}.2`]));
  await expect(faceDown).toHaveCount(0);
  await app.get('windows.next').dblclick();
  await expect(app.get('results.summary')).toContainText('all 4 pairs');
  await expect(app.get('results.medal.match-game-1')).toBeVisible();
});
