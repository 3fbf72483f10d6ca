/** The 32-bit FNV-1a hash of `text`. */
export function hashText(text: string): number {
  let hash = 2166136261;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 16777619);
  }
  return hash >>> 0;
}

/** Returns a number in [min, max). */
export type Random = (min: number, max: number) => number;

/** A linear congruential generator: one `seed` always yields the same sequence. */
export function createRandom(seed: string): Random {
  let state = hashText(seed);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}
