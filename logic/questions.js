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
