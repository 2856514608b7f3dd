import { type ByteString, asBytes } from "helpers/bytes";
import { PagedNames } from "services/keys/PagedNames";

export const KEY_DELIMITER = ":";

/** Names that are grouped in one task. */
export const GROUPING_BATCH_SIZE = 4000;

export type TreeRow =
  | { kind: "key"; name: ByteString; depth: number }
  | { kind: "group"; name: ByteString; depth: number; keyCount: number; isExpanded: boolean };

/**
 * The keys that share a prefix of `prefixLength` bytes, split at their next delimiter. An entry is
 * a longer prefix or a whole name. Only an expanded entry has a `KeyGroup` of its own.
 */
export class KeyGroup {
  private readonly entries = new PagedNames();
  private readonly namesByEntry = new Map<ByteString, Set<ByteString>>();
  private readonly subgroups = new Map<ByteString, KeyGroup>();

  /** `ungroupedNames` iterates a live collection, so it skips a name that has been removed. */
  constructor(
    private readonly ungroupedNames: Iterator<ByteString, undefined>,
    private readonly prefixLength = 0,
  ) {
    this.groupNextBatch();
  }

  /** Adds the next batch of ungrouped names, at any depth. Returns false when none is left. */
  groupNextBatch(): boolean {
    const names: ByteString[] = [];
    while (names.length < GROUPING_BATCH_SIZE) {
      const { done, value } = this.ungroupedNames.next();
      if (done) {
        break;
      }
      names.push(value);
    }
    this.add(names);
    return names.length > 0 || [...this.subgroups.values()].some((group) => group.groupNextBatch());
  }

  add(names: readonly ByteString[]): void {
    const newEntries: ByteString[] = [];
    const namesBySubgroup = new Map<KeyGroup, ByteString[]>();
    for (const name of names) {
      const entry = this.getEntry(name);
      const entryNames = this.namesByEntry.get(entry) ?? new Set();
      if (entryNames.size === 0) {
        newEntries.push(entry);
        this.namesByEntry.set(entry, entryNames);
      }
      entryNames.add(name);

      const subgroup = this.subgroups.get(entry);
      if (subgroup) {
        const subgroupNames = namesBySubgroup.get(subgroup) ?? [];
        subgroupNames.push(name);
        namesBySubgroup.set(subgroup, subgroupNames);
      }
    }
    this.entries.append(newEntries);
    namesBySubgroup.forEach((subgroupNames, subgroup) => subgroup.add(subgroupNames));
  }

  remove(name: ByteString): void {
    const entry = this.getEntry(name);
    const entryNames = this.namesByEntry.get(entry);
    entryNames?.delete(name);
    this.subgroups.get(entry)?.remove(name);
    if (entryNames?.size === 0) {
      this.entries.remove(entry);
      this.namesByEntry.delete(entry);
      this.subgroups.delete(entry);
    }
  }

  /** Expands or collapses the group `prefix`, at any depth. */
  toggleGroup(prefix: ByteString): void {
    const entry = this.getEntry(prefix);
    if (entry !== prefix) {
      this.subgroups.get(entry)?.toggleGroup(prefix);
    } else if (!this.subgroups.delete(entry)) {
      const names = this.namesByEntry.get(entry) ?? new Set();
      this.subgroups.set(entry, new KeyGroup(names.values(), entry.length));
    }
  }

  /** Returns the first `maxRowCount` rows. A prefix with one key is shown as that key. */
  getRows(maxRowCount: number, depth = 0): TreeRow[] {
    let rows: TreeRow[] = [];
    for (const entry of this.entries.getNames(maxRowCount)) {
      if (rows.length >= maxRowCount) {
        break;
      }
      const names = this.namesByEntry.get(entry) ?? new Set();
      if (names.size === 1) {
        names.forEach((name) => rows.push({ kind: "key", name, depth }));
        continue;
      }
      const subgroup = this.subgroups.get(entry);
      const isExpanded = subgroup !== undefined;
      rows.push({ kind: "group", name: entry, depth, keyCount: names.size, isExpanded });
      if (subgroup) {
        rows = rows.concat(subgroup.getRows(maxRowCount - rows.length, depth + 1));
      }
    }
    return rows;
  }

  private getEntry(name: ByteString): ByteString {
    const delimiterIndex = name.indexOf(KEY_DELIMITER, this.prefixLength);
    return delimiterIndex === -1 ? name : asBytes(name.slice(0, delimiterIndex + 1));
  }
}
