const CHAPTER_HUES = {
  promise: 'ruby',
  'getting-ready': 'sapphire',
  'through-the-mass': 'emerald',
  receiving: 'amber',
  sent: 'violet',
};

/** The five chapters, with their steps and how many of them are `walked`. */
export const chaptersOf = (allSteps, walked = {}) =>
  Object.entries(CHAPTER_HUES).map(([id, hue], index) => {
    const steps = allSteps.filter(({chapter}) => chapter === id);
    const done = steps.filter(step => step.id in walked).length;
    return {
      id,
      hue,
      number: index + 1,
      steps,
      done,
      isWalked: done === steps.length,
    };
  });

/** The step at which a response is first said during Mass. */
export const stepOfResponse = (steps, responseId) =>
  steps.find(
    ({chapter, responseIds}) =>
      chapter !== 'getting-ready' && responseIds.includes(responseId),
  );
