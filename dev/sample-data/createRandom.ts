/** Returns a number from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

/** A linear congruential generator, so that sample data is the same on every load. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
