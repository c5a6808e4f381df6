import {expect, test} from '../helpers/app';
import {quizPlayer} from '../helpers/quizzes';

test('a quiz with one miss lights its window and reaches the results', async ({
  app,
}) => {
  const player = quizPlayer(app);
  await app.open();
  await app.tap(
    'today.tile.games',
    'games.faith-quiz',
    'game.choice.sacraments',
  );

  const missed = await player.read();
  await app.tap(missed.wrong, missed.right);
  await expect(app.get('question.explanation')).toContainText('Good try.');
  await expect(app.get(missed.right)).toHaveAccessibleName(
    `Right answer: ${missed.text}`,
  );
  await app.get('question.next').dblclick();
  await expect(app.get('question.place')).toHaveText('Question 2 of 10');
  await expect(app.get('question.explanation')).toBeHidden();

  const known = await player.read();
  await player.answer(Array(9).fill('right'));
  await expect(app.get('quiz.answer')).toHaveText(missed.text);
  await app.tap('quiz.pane.1');
  await expect(app.get('quiz.answer')).toHaveText(known.text);

  await app.get('quiz.finish').dblclick();
  await expect(app.get('results.summary')).toHaveText(
    'You lit all 10 panes, and you already knew 9 answers.',
  );
  await expect(app.get('results.medal.faith-quiz-1')).toBeVisible();
  await app.tap('results.again');
  await expect(app.get('question.place')).toHaveText('Question 1 of 10');
});
