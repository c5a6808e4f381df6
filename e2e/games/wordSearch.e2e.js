import {library} from '../../data/Library';
import {searchFor} from '../../logic/games/letterGrid';
import {expect, test} from '../helpers/app';

/** Starts a grid and gives each word of its list, with the ids of its cells. */
async function startHunt(app, size) {
  await app.tap('today.tile.games', 'games.word-search', `game.choice.${size}`);
  await expect(app.get('search.note')).toBeVisible();
  const letters = await app.get(/^search\.cell/).allTextContents();
  const chips = await app
    .get(/^search\.word/)
    .evaluateAll(all =>
      all.map(chip => [chip.dataset.testid, chip.textContent]),
    );
  return chips.map(([testId, spelling]) => {
    const [run] = searchFor([spelling])(letters, Math.sqrt(letters.length));
    return {
      ...library.get('words', testId.split('.').at(-1)),
      cells: run.map(cell => `search.cell.${cell}`),
    };
  });
}

test('dragging finds words in every direction, and each shows its meaning', async ({
  app,
  page,
}) => {
  await app.open();
  const words = await startHunt(app, 'large');
  await app.drag(words[0].cells[0], words[0].cells[2]);
  await expect(app.get('search.note')).toContainText('Good try.');
  await expect(app.get(words[0].cells[0])).toHaveAccessibleName(/golden ring/);
  for (const {cells, meaning} of words) {
    await app.drag(cells[0], cells.at(-1));
    await expect(app.get('search.meaning')).toHaveText(meaning.en);
    await expect(page.getByRole('button', {name: /, chosen$/})).toHaveCount(0);
  }
  await expect(app.get('search.count')).toHaveText('8 of 8');
  await app.get('search.finish').dblclick();
  await expect(app.get('results.summary')).toContainText('all 8 hidden words');
});

test('tapping both ends does as well, on a small phone in French', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.open({locale: 'fr'});
  for (const {id, cells} of await startHunt(app, 'small')) {
    await app.tap(`search.word.${id}`);
    await expect(app.get(cells[0])).toHaveAccessibleName(/rond doré/);
    await app.tap(cells.at(-1));
    await expect(app.get(cells.at(-1))).toHaveAccessibleName(
      /^., ligne \d, colonne \d, lettre choisie$/,
    );
    await app.tap(cells[0]);
    await expect(app.get(`search.found.${id}`)).toBeVisible();
  }
  await app.tap('search.finish');
  await expect(app.get('results.summary')).toContainText('4 mots');
});

test('a letter lights up while it is pressed', async ({app, page}) => {
  await app.open();
  await startHunt(app, 'small');
  const letter = app.get('search.cell.8');
  await letter.hover();
  await page.mouse.down();
  await expect(letter).toHaveCSS('background-color', 'rgb(255, 224, 138)');
  await page.mouse.up();
  await expect(letter).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await expect(letter).toHaveAccessibleName(/, chosen$/);
});
