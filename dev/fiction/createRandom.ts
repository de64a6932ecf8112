// The Park-Miller generator. Its products stay below 2^53, so every engine agrees.
const MODULUS = 2147483647;
const MULTIPLIER = 48271;

export interface Random {
  /** Returns a number in `[min, max)`. */
  nextFloat(min: number, max: number): number;
  /** Returns an integer in `[min, max]`. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a generator whose sequence depends only on `seed`. */
export const createRandom = (seed: string | number): Random => {
  let state = [...`${seed}:seed`].reduce(
    (hash, character) =>
      ((hash * MULTIPLIER + character.charCodeAt(0)) % (MODULUS - 1)) + 1,
    1,
  );
  const nextFloat = (min: number, max: number): number => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  const nextInteger = (min: number, max: number): number =>
    Math.floor(nextFloat(min, max + 1));
  return {
    nextFloat,
    nextInteger,
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
};
