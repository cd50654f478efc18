/** Pairs items of two lists off, by ever looser keys. What found no partner stays in `left` and `right`. */
export class Pairing<Left, Right> {
  readonly pairs: [Left, Right][] = [];

  constructor(
    public left: Left[],
    public right: Right[],
  ) {}

  by(...keys: ((item: Left | Right) => string)[]): this {
    for (const keyOf of keys) {
      if (this.left.length === 0 || this.right.length === 0) break;
      const waiting = new Map<string, Left[]>();
      for (const item of this.left.toReversed()) {
        const key = keyOf(item);
        if (!waiting.get(key)?.push(item)) waiting.set(key, [item]);
      }
      const taken = new Set<Left>();
      this.right = this.right.filter((item) => {
        const partner = waiting.get(keyOf(item))?.pop();
        if (partner === undefined) return true;
        taken.add(partner);
        this.pairs.push([partner, item]);
        return false;
      });
      this.left = this.left.filter((item) => !taken.has(item));
    }
    return this;
  }
}
