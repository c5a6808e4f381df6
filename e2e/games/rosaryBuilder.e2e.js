import {expect, test} from '../helpers/placing';

test('the opening and a decade are built, with any Hail Mary on any small bead', async ({
  app,
  board,
}) => {
  await board.open('rosary-builder', 'luminous', {locale: 'fr'});
  await board.drag('hail-mary-1', 'our-father');
  await expect(board.note).toContainText('les petits grains');
  await board.drag('hail-mary-1', 'hail-mary-3');
  await expect(board.note).toContainText('pleine de grâce');
  await board.solve(id => board.drag(id, id.replace('-3', '-1')));
  await app.tap('placing.next');

  await board.solve();
  await expect(board.count).toHaveText('5 sur 5');
  await expect(board.note).toContainText('mystère lumineux');
  await app.tap('placing.next');
  await expect(app.get('results.medal.rosary-builder-1')).toBeVisible();
});
