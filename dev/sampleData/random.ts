export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  nextFraction(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` gives the same sequence on every engine. */
export function createRandom(seed: string): Random {
  let state = 1;
  for (const character of seed) state = (state * MULTIPLIER + character.charCodeAt(0)) % MODULUS;
  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return { nextFraction, pickItem: (items) => items[Math.floor(nextFraction() * items.length)]! };
}
