import {
  type HistoryEntry,
  MAX_HISTORY_LENGTH,
  addHistoryEntry,
  searchHistory,
} from "services/terminal/history";

const createEntry = (command: string, ok = true): HistoryEntry => ({
  id: "id",
  connectionId: "connection",
  command,
  ok,
  durationMs: 1,
  executedAt: "2027-01-01T00:00:00.000Z",
});

const addCommands = (commands: string[], historyLimit = 500) =>
  commands
    .reduce<HistoryEntry[]>(
      (entries, command) => addHistoryEntry(entries, createEntry(command), historyLimit),
      [],
    )
    .map((entry) => entry.command);

describe("addHistoryEntry", () => {
  /** The length of a command that, after the command "a", makes the record exactly 1 MB. */
  const fillingLength =
    MAX_HISTORY_LENGTH - JSON.stringify([createEntry(""), createEntry("a")]).length;

  it("stores identical consecutive commands once", () => {
    expect(addCommands(["a", "a", "b", "a"])).toEqual(["a", "b", "a"]);
  });

  it("keeps the outcome of the latest repetition", () => {
    expect(addHistoryEntry([createEntry("a")], createEntry("a", false), 5)).toEqual([
      createEntry("a", false),
    ]);
  });

  it("keeps historyLimit commands", () => {
    expect(addCommands(["a", "b"], 2)).toEqual(["b", "a"]);
  });

  it("drops the oldest command past historyLimit", () => {
    expect(addCommands(["a", "b", "c"], 2)).toEqual(["c", "b"]);
  });

  it("stores nothing when historyLimit is 0", () => {
    expect(addCommands(["a"], 0)).toEqual([]);
  });

  it("keeps exactly 1 MB", () => {
    expect(addCommands(["a", "x".repeat(fillingLength)])).toHaveLength(2);
  });

  it("drops the oldest command one byte past 1 MB", () => {
    const command = `${"x".repeat(fillingLength - 1)}é`;
    expect(addCommands(["a", command])).toEqual([command]);
  });

  it("skips a command that cannot be stored whole", () => {
    expect(addCommands(["a", "x".repeat(MAX_HISTORY_LENGTH)])).toEqual(["a"]);
  });
});

describe("searchHistory", () => {
  it("finds the commands that contain every word, in any case", () => {
    const entries = ["HGET cart:1 qty", "HGET user:1 name", "DEL cart:1"].map((command) =>
      createEntry(command),
    );
    expect(searchHistory(entries, "Cart hget ")).toEqual([entries[0]]);
  });
});
