import { createHash } from 'node:crypto';

export class SeededRandom {
  private readonly seed: number;
  private drawCount = 0;

  constructor(seed: number) {
    this.seed = seed;
  }

  /** Returns an integer in [0, `limit`). */
  drawInteger(limit: number) {
    this.drawCount += 1;
    return (
      createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest().readUInt32BE() % limit
    );
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)];
  }

  pickWeighted<Item>(entries: [weight: number, item: Item][]): Item {
    return this.pickItem(entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
  }

  shuffleItems<Item>(items: readonly Item[]): Item[] {
    const remainingItems = [...items];
    return items.flatMap(() => remainingItems.splice(this.drawInteger(remainingItems.length), 1));
  }
}
