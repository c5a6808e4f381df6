import {toLetters} from '../../logic/games/letters';
import {WORD_COUNT} from '../../logic/games/wordScramble';
import {range} from '../../logic/lists';
import {expect, test} from '../helpers/app';
import {recordInPlay} from '../helpers/filling';

test('words are spelt by hint, drag and tap, and a miss shows the right letter', async ({
  app,
}) => {
  await app.open({locale: 'es'});
  await app.tap('today.tile.games', 'games.word-scramble', 'game.choice.small');
  for (const turn of range(WORD_COUNT)) {
    await expect(app.get(/^filling\.puzzle/)).toHaveAccessibleName(
      `Palabra ${turn + 1} de 5`,
    );
    const {term, clue, meaning} = await recordInPlay(app, 'words');
    const letters = [...toLetters(term.es)];
    const last = letters.length - 1;
    await expect(app.get('scramble.clue')).toHaveText(clue.es);

    await app.drag(`tile.${last}`, `gap.${last}`);
    await expect(app.get(/^gap\./)).toHaveCount(last);
    await expect(app.get('filling.arrow')).toHaveCount(0);
    await app.tap(`tile.${letters.findIndex(letter => letter !== letters[0])}`);
    await expect(app.get('filling.note')).toContainText(
      `Aquí va la ${letters[0]}.`,
    );
    await app.tap(
      ...range(last - 1).map(index => `tile.${index}`),
      'filling.hint',
    );

    await expect(app.get('scramble.term')).toHaveText(term.es);
    await expect(app.get('scramble.meaning')).toHaveText(meaning.es);
    await app.tap('filling.next');
  }
  await expect(app.get('results.summary')).toContainText('5 palabras');
});
