const MODULUS = 2147483647;

/** A repeatable stand-in for Math.random. */
export function seededRandom(seed) {
  // The sine scatters neighbouring seeds, whose sequences would otherwise run in step.
  let state =
    1 + Math.floor((Math.abs(Math.sin(seed + 1) * 1e5) % 1) * (MODULUS - 1));
  return () => {
    state = (state * 48271) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  };
}
