/** A stored question, in one language. */
export const questionIn = (
  locale,
  {id, prompt, choices, correctIndex, explanation},
) => ({
  id,
  correctIndex,
  prompt: prompt[locale],
  choices: choices.map(choice => choice[locale]),
  explanation: explanation[locale],
});

export const answerTo = ({choices, correctIndex}) => choices[correctIndex];

/** Counts a true or false for each question. */
export const scoreOf = results => ({
  correct: results.filter(Boolean).length,
  total: results.length,
});
