import {SIZES} from '../../logic/games/finishTheVerse';
import {range} from '../../logic/lists';
import {expect, test} from '../helpers/app';
import {recordInPlay} from '../helpers/filling';

const start = (app, size) =>
  app.tap('today.tile.games', 'games.finish-the-verse', `game.choice.${size}`);

test('dragged words finish each verse, which is then shown whole', async ({
  app,
}) => {
  await app.open({locale: 'fr'});
  await start(app, 'large');
  for (const turn of range(SIZES.large.count)) {
    await expect(app.get(/^filling\.puzzle/)).toHaveAccessibleName(
      `Verset ${turn + 1} sur 5`,
    );
    const {text, gaps} = await recordInPlay(app, 'verses');
    await app.tap('tile.decoy.0.0');
    await expect(
      app.get(/^tile\.answer/).getByTestId('filling.arrow'),
    ).toBeVisible();
    for (const gap of range(gaps.length)) {
      await app.drag(`tile.answer.${gap}`, `gap.answer.${gap}`);
      await expect(app.get(`gap.answer.${gap}`)).toHaveCount(0);
    }
    await expect(app.get('verse.whole')).toHaveText(text.fr);
    await app.tap('filling.next');
  }
  await expect(app.get('results.summary')).toContainText('5 versets');
});

test('a tile let go elsewhere is no try, and a double tap does not skip the verse', async ({
  app,
}) => {
  await app.open();
  await start(app, 'small');
  const {text} = await recordInPlay(app, 'verses');
  await app.drag(/^tile\.decoy\.\d\.0/, 'header.title');
  await expect(app.get('filling.arrow')).toHaveCount(0);
  await app.get(/^tile\.answer/).dblclick();
  await expect(app.get('verse.whole')).toHaveText(text.en);
});
