export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  drawInteger: (min: number, max: number) => number;
  drawItem: <Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same positive `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('Cannot draw from an empty items array');
    return items[drawInteger(0, items.length - 1)] as Item;
  }

  return { drawInteger, drawItem };
}
