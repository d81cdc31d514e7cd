// The Park–Miller generator. Every product stays below 2^53, so all JavaScript engines give the same sequence.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(minimum: number, maximum: number): number;
  /** Returns `true` with the given `probability`. */
  pickBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a string in the format of a UUID. */
  createId(): string;
}

/** Equal values of the integer `seed` give equal sequences. */
export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function pickFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function pickInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(pickFraction() * (maximum - minimum + 1));
  }

  function pickHexDigits(digitCount: number): string {
    return pickInteger(0, 16 ** digitCount - 1)
      .toString(16)
      .padStart(digitCount, '0');
  }

  return {
    pickInteger,
    pickBoolean: (probability) => pickFraction() < probability,
    pickItem(items) {
      const item = items[pickInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new Error('pickItem requires a non-empty items array');
      }
      return item;
    },
    createId: () => [8, 4, 4, 4, 12].map(pickHexDigits).join('-'),
  };
}
