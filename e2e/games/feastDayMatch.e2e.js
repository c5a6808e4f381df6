import {library} from '../../data/Library';
import {expect, test} from '../helpers/placing';

test('a peek and a miss both tell the date, and every saint finds a leaf', async ({
  app,
  board,
}) => {
  await board.open('feast-day-match', 'large', {locale: 'es'});
  const [id, otherId] = await board.hand();
  const date = app.get(`feast.date.${id}`);
  await expect(date).toHaveCount(0);
  await app.tap('placing.peek');
  await expect(date).toContainText(`${library.get('saints', id).day} de `);

  await board.drag(id, otherId);
  await expect(board.note).toContainText(await date.textContent());
  await expect(board.count).toHaveText('0 de 6');

  await board.finish(board.drag, board.tap);
  await expect(app.get('results.summary')).toContainText('12 fiestas');
  await expect(app.get(`results.saint.${id}`)).toBeVisible();
});
