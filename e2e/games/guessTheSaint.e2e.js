import {expect, test} from '../helpers/app';
import {quizPlayer} from '../helpers/quizzes';

test('clues clear the panes, an answer clears the face, and the saints wait in the results', async ({
  app,
}) => {
  const player = quizPlayer(app, 'es');
  const expectVeil = (name, opacity) =>
    expect(app.get(`guess.veil.${name}`)).toHaveCSS('opacity', opacity);
  await app.open({locale: 'es'});
  await app.tap(
    'today.tile.games',
    'games.guess-the-saint',
    'game.choice.small',
  );

  const names = [];
  for (const outcome of ['right', 'wrong', 'right']) {
    await expectVeil('sapphire', '1');
    await app.tap('guess.clue.story', 'guess.clue.feast');
    await expect(app.get('guess.text')).toHaveText(/^La fiesta es el \d+ de /);
    await expectVeil('sapphire', '0');
    await expectVeil('amber', '0');
    await expectVeil('ruby', '1');
    await expectVeil('face', '1');

    await app.tap('guess.clue.story');
    const choices = await player.read('guess.text');
    await app.get(choices[outcome]).dblclick();
    await expect(app.get('guess.text')).toHaveText(choices.text);
    await expectVeil('ruby', '0');
    await expectVeil('face', '0');
    names.push(choices.text);
    await app.tap('guess.next');
  }

  await expect(app.get('guess.gallery')).toContainText(names[1]);
  await app.tap('guess.finish');
  await expect(app.get('results.summary')).toHaveText(
    'Descubriste 3 vitrales y adivinaste 2 nombres.',
  );
  await expect(app.get(/^results\.saint\..+\.name$/)).toHaveText(names);
});
