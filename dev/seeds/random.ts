const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
const MODULUS = 2 ** 32;

export interface Random {
  /** From 0, included, to 1, excluded. */
  drawFraction: () => number;
  drawBoolean: (probability: number) => boolean;
  drawItem: <Item>(items: Item[]) => Item | undefined;
}

/** A linear congruential generator. The same `randomSeed` gives the same sequence. */
export function createRandom(randomSeed: number): Random {
  let state = randomSeed;

  function drawFraction(): number {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawFraction,
    drawBoolean: (probability) => drawFraction() < probability,
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
  };
}
