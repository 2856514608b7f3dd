import type { ByteString } from "helpers/bytes";
import { KEY_PAGE_SIZE } from "services/keys/keyLimits";

/**
 * Distinct names in pages, each sorted by itself. A change touches one page, so its cost does not
 * depend on `size`, and the names of earlier pages never move.
 */
export class PagedNames {
  private readonly pages: ByteString[][] = [];
  private readonly pageByName = new Map<ByteString, ByteString[]>();
  private openPage: ByteString[] | undefined;

  get size(): number {
    return this.pageByName.size;
  }

  has(name: ByteString): boolean {
    return this.pageByName.has(name);
  }

  /** Adds those of `names` that are new, and returns them. */
  append(names: readonly ByteString[]): ByteString[] {
    const newNames = [...new Set(names)].filter((name) => !this.has(name)).sort();
    for (const name of newNames) {
      if (!this.openPage || this.openPage.length >= KEY_PAGE_SIZE) {
        this.openPage?.sort();
        this.openPage = [];
        this.pages.push(this.openPage);
      }
      this.openPage.push(name);
      this.pageByName.set(name, this.openPage);
    }
    if (newNames.length > 0) {
      this.openPage?.sort();
    }
    return newNames;
  }

  /** Makes the next `append` start a new page, below every present name. */
  closePage(): void {
    this.openPage = undefined;
  }

  /** Adds `name`, which must be new, before all others. */
  prepend(name: ByteString): void {
    const page = [name];
    this.pages.unshift(page);
    this.pageByName.set(name, page);
  }

  /** Gives the index of `name` to `newName`, which must be new. */
  replace(name: ByteString, newName: ByteString): void {
    const page = this.pageByName.get(name);
    if (page) {
      page[page.indexOf(name)] = newName;
      this.pageByName.delete(name);
      this.pageByName.set(newName, page);
    }
  }

  remove(name: ByteString): void {
    const page = this.pageByName.get(name);
    page?.splice(page.indexOf(name), 1);
    this.pageByName.delete(name);
  }

  /** Iterates the names in no particular order, and reflects later changes. */
  iterateNames(): Iterator<ByteString, undefined> {
    return this.pageByName.keys();
  }

  /** Returns the first `maxCount` names. */
  getNames(maxCount = Infinity): ByteString[] {
    const names: ByteString[] = [];
    for (const page of this.pages) {
      if (names.length >= maxCount) {
        break;
      }
      names.push(...page);
    }
    return names.slice(0, maxCount);
  }
}
