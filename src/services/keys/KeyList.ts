import type { ByteString } from "helpers/bytes";
import type { KeySummary } from "redis/commands/keyScan";
import { KeyGroup, type TreeRow } from "services/keys/KeyGroup";
import { PagedNames } from "services/keys/PagedNames";
import { KEY_PAGE_SIZE } from "services/keys/keyLimits";

/** A key's `summary` is undefined until its type and TTL have arrived. */
export type KeyListRow = TreeRow & { summary?: KeySummary | undefined };

export interface KeyListView {
  rows: readonly KeyListRow[];
  /** True when loaded keys lie beyond `rows`, which `showMoreRows` reveals. */
  hasMoreRows: boolean;
  keyCount: number;
}

/**
 * The loaded keys. Only the rows that the user has scrolled to are built and summarised, so the
 * cost of a change does not depend on how many keys are loaded.
 */
export class KeyList {
  private readonly names = new PagedNames();
  private readonly summaries = new Map<ByteString, KeySummary>();
  /** The names whose summary is current. An outdated summary stays on display until replaced. */
  private readonly checkedNames = new Set<ByteString>();
  /** The names that the current pass of SCAN has not returned yet. */
  private unconfirmedNames = new Set<ByteString>();
  private rootGroup: KeyGroup | undefined;
  private maxRowCount = KEY_PAGE_SIZE;
  private cachedView: KeyListView | undefined;
  private cachedNames: readonly ByteString[] | undefined;

  get size(): number {
    return this.names.size;
  }

  get confirmedCount(): number {
    return this.size - this.unconfirmedNames.size;
  }

  get isGrouped(): boolean {
    return this.rootGroup !== undefined;
  }

  has(name: ByteString): boolean {
    return this.names.has(name);
  }

  getNames(): readonly ByteString[] {
    this.cachedNames ??= this.names.getNames();
    return this.cachedNames;
  }

  getView(): KeyListView {
    this.cachedView ??= this.buildView();
    return this.cachedView;
  }

  /** Returns at most one page of the revealed keys that need a summary. */
  getUncheckedNames(): ByteString[] {
    return this.getView()
      .rows.filter(({ kind, name }) => kind === "key" && !this.checkedNames.has(name))
      .slice(0, KEY_PAGE_SIZE)
      .map(({ name }) => name);
  }

  append(names: readonly ByteString[]): void {
    names.forEach((name) => this.unconfirmedNames.delete(name));
    const newNames = this.names.append(names);
    if (newNames.length > 0) {
      this.rootGroup?.add(newNames);
      this.clearCaches();
    }
  }

  closePage(): void {
    this.names.closePage();
  }

  /** Adds `name` before all others. A name that is already loaded keeps its index. */
  prepend(name: ByteString): void {
    this.unconfirmedNames.delete(name);
    if (!this.has(name)) {
      this.names.prepend(name);
      this.rootGroup?.add([name]);
      this.clearCaches();
    }
  }

  /** Gives the row of `name`, which must be loaded, to a different `newName`. */
  rename(name: ByteString, newName: ByteString): void {
    const summary = this.summaries.get(name);
    this.remove(newName);
    this.names.replace(name, newName);
    this.rootGroup?.add([newName]);
    this.remove(name);
    if (summary) {
      this.setSummary(newName, summary);
    }
  }

  remove(name: ByteString): void {
    this.names.remove(name);
    this.rootGroup?.remove(name);
    this.summaries.delete(name);
    this.checkedNames.delete(name);
    this.unconfirmedNames.delete(name);
    this.clearCaches();
  }

  /** Marks every name as unconfirmed until it is added again, and every summary as outdated. */
  startRevalidation(): void {
    this.unconfirmedNames = new Set(this.getNames());
    this.checkedNames.clear();
  }

  removeUnconfirmed(): void {
    this.unconfirmedNames.forEach((name) => this.remove(name));
  }

  setSummary(name: ByteString, summary: KeySummary): void {
    if (this.has(name)) {
      this.summaries.set(name, summary);
      this.checkedNames.add(name);
      this.cachedView = undefined;
    }
  }

  invalidateSummary(name: ByteString): void {
    this.checkedNames.delete(name);
  }

  setGrouped(isGrouped: boolean): void {
    this.rootGroup = isGrouped ? new KeyGroup(this.names.iterateNames()) : undefined;
    this.maxRowCount = KEY_PAGE_SIZE;
    this.cachedView = undefined;
  }

  toggleGroup(prefix: ByteString): void {
    this.rootGroup?.toggleGroup(prefix);
    this.cachedView = undefined;
  }

  /** Continues what `setGrouped` or `toggleGroup` began. Returns false when that is complete. */
  groupNextBatch(): boolean {
    const hasGrouped = this.rootGroup?.groupNextBatch() ?? false;
    if (hasGrouped) {
      this.cachedView = undefined;
    }
    return hasGrouped;
  }

  showMoreRows(): void {
    const { rows, hasMoreRows } = this.getView();
    this.maxRowCount = Math.max(this.maxRowCount, rows.length + KEY_PAGE_SIZE);
    if (hasMoreRows) {
      this.cachedView = undefined;
    }
  }

  private buildView(): KeyListView {
    const rows =
      this.rootGroup?.getRows(this.maxRowCount + 1) ??
      this.names
        .getNames(this.maxRowCount + 1)
        .map((name): TreeRow => ({ kind: "key", name, depth: 0 }));
    return {
      rows: rows
        .slice(0, this.maxRowCount)
        .map((row) =>
          row.kind === "key" ? { ...row, summary: this.summaries.get(row.name) } : row,
        ),
      hasMoreRows: rows.length > this.maxRowCount,
      keyCount: this.size,
    };
  }

  private clearCaches(): void {
    this.cachedView = undefined;
    this.cachedNames = undefined;
  }
}
