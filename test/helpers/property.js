import fc from 'fast-check';

const SEED = 1226;

/** A seeded property test: `forAll(arbitrary, …, check)`. */
export const forAll = (...parts) =>
  fc.assert(fc.property(...parts), {seed: SEED, numRuns: 200});

export const forAllAsync = (numRuns, ...parts) =>
  fc.assert(fc.asyncProperty(...parts), {seed: SEED, numRuns});
