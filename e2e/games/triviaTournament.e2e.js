import {expect, test} from '../helpers/app';
import {quizPlayer} from '../helpers/quizzes';

const CLIMB = [
  ['old', 'Old Testament', ['wrong', 'wrong'], '0 of 2'],
  ['new', 'New Testament', ['right', 'wrong'], '1 of 2'],
  ['saints', 'The saints', ['right', 'right'], '2 of 2'],
  ['faith', 'Our faith', ['right', 'right'], '2 of 2'],
  ['final', 'The final', ['right', 'right', 'wrong', 'right'], '3 of 4'],
];

test('a child who misses a whole round still climbs to the trophy', async ({
  app,
}) => {
  const player = quizPlayer(app);
  await app.open();
  await app.tap(
    'today.tile.games',
    'games.trivia-tournament',
    'game.choice.small',
  );

  for (const [id, name, plan, score] of CLIMB) {
    await app.tap('tournament.onward');
    await expect(app.get('tournament.stage')).toHaveText(name);
    await player.answer(plan);
    await expect(app.get(`tournament.leg.${id}`)).toHaveAccessibleName(
      `${name}, ${score}`,
    );
  }
  const top = await app.centreOf('tournament.leg.final');
  await expect
    .poll(async () => (await app.centreOf('tournament.lamp')).y)
    .toBeLessThan(top.y);

  await app.tap('tournament.onward');
  await expect(app.get('results.summary')).toHaveText(
    'You climbed all 12 steps, with 8 right answers on the way.',
  );
  await expect(app.get(/^results\.saint\.[^.]+$/)).toHaveCount(3);
});
