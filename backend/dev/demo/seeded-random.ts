const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park–Miller generator, so that every run produces the same records. */
export class SeededRandom {
  constructor(private state: number) {}

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawNumber(minimum: number, maximum: number): number {
    return minimum + this.drawFraction() * (maximum - minimum);
  }

  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number {
    return Math.floor(this.drawNumber(minimum, maximum + 1));
  }

  drawItem<Item>(items: readonly [Item, ...Item[]]): Item {
    return items[this.drawInteger(0, items.length - 1)] ?? items[0];
  }

  private drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }
}
