// Plays the question games as a child who knows the content would.
import {recordsOf} from '../../scripts/content/files';
import {expect} from './app';

const answersIn = locale =>
  new Map([
    ...recordsOf('words').map(({clue, term}) => [clue[locale], term[locale]]),
    ...recordsOf('saints').map(({clue, name}) => [clue[locale], name[locale]]),
    ...recordsOf('questions').map(({prompt, choices, correctIndex}) => [
      prompt[locale],
      choices[correctIndex][locale],
    ]),
  ]);

export function quizPlayer(app, locale = 'en') {
  const answers = answersIn(locale);

  /** The answer to the prompt on show, with the test ids of the right choice and of a wrong one. */
  async function read(promptId = 'question.prompt') {
    const text = answers.get(await app.get(promptId).textContent());
    const labels = await app
      .get(/^answer\.\d$/)
      .evaluateAll(choices => choices.map(choice => choice.ariaLabel));
    expect(labels).toContain(text);
    const index = labels.indexOf(text);
    return {
      text,
      right: `answer.${index}`,
      wrong: `answer.${(index + 1) % labels.length}`,
    };
  }

  /** Answers a question for each of `plan`, which says 'right' or 'wrong'. */
  async function answer(plan) {
    for (const outcome of plan) {
      await app.tap((await read())[outcome], 'question.next');
    }
  }

  return {read, answer};
}
