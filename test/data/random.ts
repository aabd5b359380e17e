/** Returns a number from 0 inclusive to 1 exclusive. */
export type Random = () => number;

/** A Weyl sequence passed through the MurmurHash3 finalizer. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c9277b5);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Both bounds are inclusive. */
export function drawInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[drawInteger(random, 0, items.length - 1)] as Item;
}

/** A standard normal value, by the Box–Muller transform. */
export function drawNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}
