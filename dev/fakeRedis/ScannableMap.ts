import { matchesPattern } from "redis/keyPattern";

const DEFAULT_SCAN_COUNT = 10;

/** A map whose scan cursors stay valid while entries are added and deleted. */
export class ScannableMap<Value> {
  private readonly slots = new Map<string, { value: Value; position: number }>();
  private nextPosition = 1;

  get size(): number {
    return this.slots.size;
  }

  get(name: string): Value | undefined {
    return this.slots.get(name)?.value;
  }

  has(name: string): boolean {
    return this.slots.has(name);
  }

  /** Returns whether `name` is new. */
  set(name: string, value: Value): boolean {
    const slot = this.slots.get(name);
    this.slots.set(name, { value, position: slot?.position ?? this.nextPosition++ });
    return slot === undefined;
  }

  delete(name: string): boolean {
    return this.slots.delete(name);
  }

  clear(): void {
    this.slots.clear();
  }

  getEntries(): [string, Value][] {
    return Array.from(this.slots, ([name, { value }]) => [name, value]);
  }

  /** Examines COUNT entries from `cursor`, and returns the next cursor and those that MATCH. */
  scan(cursor: string, options: Map<string, string>): [string, [string, Value][]] {
    const pattern = options.get("MATCH") ?? "*";
    const startPosition = Number(cursor);
    const entries: [string, Value][] = [];
    let remainingCount = Number(options.get("COUNT") ?? DEFAULT_SCAN_COUNT);
    for (const [name, { value, position }] of this.slots) {
      if (position < startPosition) {
        continue;
      }
      if (remainingCount <= 0) {
        return [String(position), entries];
      }
      remainingCount -= 1;
      if (matchesPattern(pattern, name)) {
        entries.push([name, value]);
      }
    }
    return ["0", entries];
  }
}
