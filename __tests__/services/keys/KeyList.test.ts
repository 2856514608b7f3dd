import { createNames } from "__tests__/support/commandLayer/context";
import { asBytes } from "helpers/bytes";
import { GROUPING_BATCH_SIZE } from "services/keys/KeyGroup";
import { KeyList } from "services/keys/KeyList";
import { KEY_PAGE_SIZE } from "services/keys/keyLimits";

const createGroupedList = (names: string[], ...expandedPrefixes: string[]) => {
  const list = new KeyList();
  list.append(names.map(asBytes));
  list.setGrouped(true);
  expandedPrefixes.forEach((prefix) => list.toggleGroup(asBytes(prefix)));
  return list;
};

/** Returns one line per row, indented by depth, with the key count of a group. */
const printRows = (list: KeyList) =>
  list.getView().rows.map((row) => {
    const line = `${" ".repeat(row.depth)}${row.name}`;
    return row.kind === "group" ? `${line} (${row.keyCount})` : line;
  });

describe("a grouped list", () => {
  it("counts the keys under each prefix", () => {
    const list = createGroupedList(["user:1:cart", "user:2", "job:1", "job:2", "job:3", "plain"]);
    expect(printRows(list)).toEqual(["job: (3)", "plain", "user: (2)"]);
  });

  it("groups a long list in batches, without a name that was removed meanwhile", () => {
    const names = Array.from({ length: GROUPING_BATCH_SIZE * 2 }, (_, index) => `job:1:${index}`);
    const list = createGroupedList(names, "job:");
    list.remove(asBytes("job:1:999"));
    while (list.groupNextBatch());
    expect(printRows(list)).toEqual([
      `job: (${names.length - 1})`,
      ` job:1: (${names.length - 1})`,
    ]);
  });

  it("shows a prefix with one key as that key", () => {
    expect(printRows(createGroupedList(["config:checkout"]))).toEqual(["config:checkout"]);
  });

  it("nests expanded groups", () => {
    const list = createGroupedList(["a:1:x", "a:1:y", "a:2"], "a:", "a:1:");
    expect(printRows(list)).toEqual(["a: (3)", " a:1: (2)", "  a:1:x", "  a:1:y", " a:2"]);
  });

  it("collapses a group on the second toggle", () => {
    expect(printRows(createGroupedList(["a:1", "a:2"], "a:", "a:"))).toEqual(["a: (2)"]);
  });

  it("keeps a key that is named like a prefix apart from its group", () => {
    const list = createGroupedList(["a", "a:", "a::", "a:1"], "a:");
    expect(printRows(list)).toEqual(["a", "a: (3)", " a:", " a:1", " a::"]);
  });

  it("adds a later page to an expanded group", () => {
    const list = createGroupedList(["a:1", "a:3"], "a:");
    list.append([asBytes("a:2"), asBytes("a:3")]);
    expect(printRows(list)).toEqual(["a: (3)", " a:1", " a:2", " a:3"]);
  });

  it("moves a renamed key to its new group", () => {
    const list = createGroupedList(["a:1", "a:2", "a:3", "b:1"], "a:");
    list.rename(asBytes("a:1"), asBytes("b:2"));
    expect(printRows(list)).toEqual(["a: (2)", " a:2", " a:3", "b: (2)"]);
  });

  it("drops a group with its last key", () => {
    const list = createGroupedList(["a:1", "a:2", "b"], "a:");
    list.remove(asBytes("a:1"));
    list.remove(asBytes("a:2"));
    expect(printRows(list)).toEqual(["b"]);
  });

  it("reveals a large group one page at a time", () => {
    const list = createGroupedList(createNames("a:", KEY_PAGE_SIZE + 50), "a:");
    expect(list.getView()).toMatchObject({ rows: { length: KEY_PAGE_SIZE }, hasMoreRows: true });
    list.showMoreRows();
    expect(list.getView()).toMatchObject({
      rows: { length: KEY_PAGE_SIZE + 51 },
      hasMoreRows: false,
    });
  });
});
