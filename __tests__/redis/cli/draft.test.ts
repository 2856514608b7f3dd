import { findEditEnd } from "redis/cli/draft";

describe("findEditEnd", () => {
  it.each([
    ["typing at the end", "GET a", "GET aa", 6],
    ["typing in the middle", "SET a 1", "SET ab 1", 6],
    ["deleting in the middle", "SET ab 1", "SET a 1", 5],
    ["replacing a word", "SET a 1", "SET key 1", 7],
    ["clearing the input", "PING", "", 0],
  ])("finds the cursor after %s", (_edit, previousText, text, expectedIndex) => {
    expect(findEditEnd(previousText, text)).toBe(expectedIndex);
  });
});
